import { finished } from 'node:stream';
import { ReadableStream } from 'node:stream/web';
import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { authenticate } from '@/backend/services/account/signIns';
import { openAttachment } from '@/backend/services/files/gate';
import { storeUpload } from '@/backend/services/files/storing';
import type { Allowance } from '@/backend/services/limiter';
import { notFound } from '@/backend/services/refusal';
import { UNKNOWN_MIME } from '@/constants/files';
import { HOUR } from '@/constants/time';
import { idSchema } from '@/types/fields';
import { renditionSchema, type Attachment, type Rendition } from '@/types/files';
import { hearOut, receiveFile } from './multipart';
import { bearerTokenOf } from './requests';

const UPLOADS: Allowance = { name: 'uploads', points: 600, perMs: HOUR };

// RFC 8187 leaves fewer characters bare than `encodeURIComponent` does.
const encodeName = (name: string) =>
  encodeURIComponent(name).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`);

/** Only what we have drawn ourselves is given a type that a browser would display or run. */
function servedTypeOf({ kind, mime }: Attachment, rendition: Rendition) {
  if (kind !== 'image') return UNKNOWN_MIME;
  return rendition === 'thumbnail' ? 'image/webp' : mime;
}

export const attachmentRoutes = new Hono<{ Bindings: HttpBindings }>()
  .post('/', async (c) => {
    const actor = await authenticate(c.var.services, bearerTokenOf(c));
    try {
      await c.var.services.limiter.spend(UPLOADS, actor.id);
      const file = await receiveFile(c.env.incoming);
      // A phone's uploader names the part after its own copy of the file, so the app gives the name apart.
      const details = new URLSearchParams(c.req.header('x-file'));
      const name = details.get('name') ?? file.name;
      return c.json(
        await storeUpload(c.var.services, actor, { ...file, name, isPhoto: details.get('as') === 'photo' }),
      );
    } catch (error) {
      await hearOut(c.env.incoming);
      throw error;
    }
  })
  .get('/:id', async (c) => {
    const actor = await authenticate(c.var.services, bearerTokenOf(c));
    const id = idSchema.safeParse(c.req.param('id')).data;
    const rendition = renditionSchema.safeParse(c.req.query('size') ?? 'full').data;
    if (!id || !rendition) throw notFound('attachment_not_found');

    const { attachment, sizeBytes, chunks } = await openAttachment(c.var.services, actor, id, rendition);
    c.header('Content-Type', servedTypeOf(attachment, rendition));
    c.header('Content-Length', String(sizeBytes));
    c.header('Content-Disposition', `attachment; filename*=UTF-8''${encodeName(attachment.name)}`);
    c.header('Content-Security-Policy', "sandbox; default-src 'none'");
    finished(c.env.outgoing, () => void chunks.return());
    return c.body(ReadableStream.from(chunks) as globalThis.ReadableStream);
  });
