import * as z from 'zod';
import type { ErrorCode } from '@/constants/translations/errors';

export const fileDetailsSchema = z.object({
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  /** It was picked as a photo, so it must lose its location or else not be sent. */
  isPhoto: z.boolean().optional(),
});
export type FileDetails = z.infer<typeof fileDetailsSchema>;

export const attachmentSchema = fileDetailsSchema.omit({ isPhoto: true }).extend({
  id: z.string(),
  ownerId: z.string(),
  /** `image` only for what the server has re-encoded, which alone is ever displayed. */
  kind: z.enum(['file', 'image']),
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

/** An upload or a download as it is shown: under way, from 0 to 1, or failed. */
export type Transfer = { progress?: number; failure?: ErrorCode };

export const attachmentPath = (id: string) => `/attachments/${id}`;
