// Combines drizzle-kit's journal and SQL files into one JSON module, which Metro and Jest both import.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const MIGRATION_DIRECTORY = 'src/database/migrations';

function readMigrationFile(relativePath: string): string {
  return readFileSync(path.join(MIGRATION_DIRECTORY, relativePath), 'utf8');
}

const journal: { entries: { idx: number; tag: string }[] } = JSON.parse(
  readMigrationFile('meta/_journal.json'),
);
const migrations = Object.fromEntries(
  journal.entries.map(({ idx, tag }) => [
    `m${String(idx).padStart(4, '0')}`,
    readMigrationFile(`${tag}.sql`),
  ]),
);

writeFileSync(
  path.join(MIGRATION_DIRECTORY, 'bundle.json'),
  `${JSON.stringify({ journal, migrations }, null, 2)}\n`,
);
