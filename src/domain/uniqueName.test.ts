import { createUniqueNameSchema } from './uniqueName';

const nameSchema = createUniqueNameSchema({
  existingNames: ['Lumi Lab', '오름커피'],
  duplicateMessage: 'duplicate',
});

test.each([
  ['the same name', 'Lumi Lab', 'duplicate'],
  ['another letter case and spacing', ' lumilab ', 'duplicate'],
  ['decomposed Hangul', '오름커피'.normalize('NFD'), 'duplicate'],
  ['only spaces', '  ', 'required'],
  ['21 characters', '가'.repeat(21), 'tooLong:20'],
])('refuses %s', (_description, name, expectedMessage) => {
  expect(nameSchema.safeParse(name).error?.issues[0]?.message).toBe(expectedMessage);
});

test('trims a new name', () => {
  expect(nameSchema.parse(' Lumi Lab 2 ')).toBe('Lumi Lab 2');
});
