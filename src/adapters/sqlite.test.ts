import { openDatabaseAsync } from 'expo-sqlite';

import { sqlite } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection(executeForRawResultSync) {
  const statement = { executeForRawResultSync, getColumnNamesSync: () => ['title'], finalizeSync: jest.fn() };
  openDatabaseAsync.mockResolvedValue({ prepareSync: () => statement });
  return { connection: await sqlite.openDatabase(), statement };
}

test('returns the column names and the raw rows for the bound parameters', async () => {
  const { connection } = await openConnection((parameters) => ({ getAllSync: () => [parameters] }));

  expect(connection.executeStatement('select ?', ['Logo'])).toEqual({
    columnNames: ['title'],
    rows: [['Logo']],
  });
});

test('finalises a statement that fails', async () => {
  const { connection, statement } = await openConnection(() => {
    throw new Error('database or disk is full');
  });

  expect(() => connection.executeStatement('commit', [])).toThrow('database or disk is full');
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});
