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
