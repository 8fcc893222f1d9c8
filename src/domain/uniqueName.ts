import { normalizeSearchText } from './searchText';
import { createRequiredTextSchema } from './validation';

const MAX_NAME_LENGTH = 20;

export interface UniqueNameRule {
  existingNames: readonly string[];
  /** The translated error for a name that is in `existingNames`. */
  duplicateMessage: string;
}

/** Validates the name of a tag or schedule type. Names that differ only in case or spacing are duplicates. */
export function createUniqueNameSchema({ existingNames, duplicateMessage }: UniqueNameRule) {
  const existingKeys = existingNames.map(normalizeSearchText);
  return createRequiredTextSchema(MAX_NAME_LENGTH).refine(
    (name) => !existingKeys.includes(normalizeSearchText(name)),
    duplicateMessage,
  );
}
