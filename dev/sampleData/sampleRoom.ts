import type { CommandContext } from '../../src/database/database';

export function insertSampleRoom(_context: CommandContext): void {
  return undefined;
}
