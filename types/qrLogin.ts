import * as z from 'zod';
import { deviceNameSchema, loginReplySchema } from './account';
import { instantSchema, typedText } from './fields';
import { coordinatesSchema } from './weather';

export const newQrSessionSchema = z.object({ id: z.string(), webNonce: z.string(), expiresAt: instantSchema });
export type NewQrSession = z.infer<typeof newQrSessionSchema>;

/** What the phone is told of the browser that is asking. */
export const qrRequestSchema = deviceNameSchema.extend({
  id: z.string(),
  state: z.literal('pending'),
  expiresAt: instantSchema,
  ageSeconds: z.number(),
  sameNetwork: z.boolean(),
});
export type QrRequest = z.infer<typeof qrRequestSchema>;

export const qrApprovalSchema = coordinatesSchema.extend({ deviceId: typedText(200, 'bad_request') }).partial();
export type QrApproval = z.infer<typeof qrApprovalSchema>;

export const qrRedemptionSchema = z.object({ webNonce: z.string().max(200), cookie: z.boolean().default(false) });
export const qrLoginReplySchema = loginReplySchema.extend({ lowerTrust: z.boolean() });
