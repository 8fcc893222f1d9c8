/** With an extension, 60 code points stay within the 255 bytes that a file system allows. */
const MAX_STEM_LENGTH = 60;
const DEFAULT_STEM = 'file';

const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;
const RESERVED_CHARACTER_PATTERN = /[\u0000-\u001f\u007f/\\:*?"<>|]/g;
const STORED_FILE_NAME_PATTERN = /^[\w-]{1,64}(\.[a-z0-9]{1,10})?$/;

/** Returns the lowercase extension with its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[0].toLowerCase() ?? '';
}

/** Converts `text` to one path segment that iOS, Android and Windows accept. */
export function sanitizeFileName(text: string): string {
  const extension = getFileExtension(text);
  const stem = text
    .slice(0, text.length - extension.length)
    .normalize('NFC')
    .replace(RESERVED_CHARACTER_PATTERN, '_')
    .replace(/^[.\s]+/, '');
  return ([...stem].slice(0, MAX_STEM_LENGTH).join('').trim() || DEFAULT_STEM) + extension;
}

/** A stored file keeps only the extension of `originalFileName`, so that user text never enters its path. */
export function createStoredFileName(id: string, originalFileName: string): string {
  return id + getFileExtension(originalFileName);
}

export function isStoredFileName(text: string): boolean {
  return STORED_FILE_NAME_PATTERN.test(text);
}
