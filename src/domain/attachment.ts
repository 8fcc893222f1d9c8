import { z } from 'zod';

export const ATTACHMENT_KINDS = ['photo', 'file', 'link'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export interface Attachment {
  id: string;
  kind: AttachmentKind;
  /** A link's URL, or a stored file's name relative to the attachment directory, whose path can change. */
  uri: string;
  /** The name that the user sees. `null` for a link. */
  fileName: string | null;
  sizeBytes: number | null;
  /** Milliseconds since the Unix epoch. */
  addedAt: number;
}

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_ATTACHMENT_BYTES = 50 * BYTES_PER_MEGABYTE;

const MAX_LINK_LENGTH = 2000;

/** Trims the text and lowercases its scheme, which Android matches case-sensitively. */
export const linkUrlSchema = z
  .string()
  .trim()
  .max(MAX_LINK_LENGTH)
  .regex(/^https?:\/\/[^\s/]\S*$/i)
  .pipe(z.url())
  .transform((url) => url.replace(/^https?/i, (scheme) => scheme.toLowerCase()));

export function createLinkAttachment(id: string, url: string, addedAt: number): Attachment {
  return { id, kind: 'link', uri: url, fileName: null, sizeBytes: null, addedAt };
}

export function hasInvalidLink(attachments: Attachment[]): boolean {
  return attachments.some(({ kind, uri }) => kind === 'link' && !linkUrlSchema.safeParse(uri).success);
}

/** Splits `url` for display: `https://www.example.com/a?b` gives `example.com` and `/a?b`. */
export function splitLinkUrl(url: string): { host: string; path: string } {
  const [, host = url, path = ''] = /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#]+)(.*)$/.exec(url) ?? [];
  return { host, path: path === '/' ? '' : path };
}

export function listStoredFileNames(attachments: Attachment[]): string[] {
  return attachments.filter((attachment) => attachment.kind !== 'link').map((attachment) => attachment.uri);
}

export function getAttachmentName(attachment: Attachment): string {
  return attachment.fileName ?? splitLinkUrl(attachment.uri).host;
}
