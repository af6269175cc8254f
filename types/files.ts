import * as z from 'zod';

export const attachmentSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  /** `image` only for what the server has re-encoded, which alone is ever displayed. */
  kind: z.enum(['file', 'image']),
  name: z.string(),
  sizeBytes: z.number(),
  mime: z.string(),
  /** A path on the server, which answers only to a bearer token. */
  url: z.string(),
  width: z.number().nullable(),
  height: z.number().nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** What an attachment can belong to. */
export type AttachmentUse = 'message' | 'event' | 'profile';

/** Only images have a thumbnail. */
export const renditionSchema = z.enum(['full', 'thumbnail']);
export type Rendition = z.infer<typeof renditionSchema>;

export const attachmentPath = (id: string) => `/attachments/${id}`;
