import { Hono, type Context } from 'hono';
import {
  approveQrSession,
  createQrSession,
  readQrRequest,
  redeemQrSession,
  rejectQrSession,
} from '@/backend/services/account/qrLogin';
import { authenticate } from '@/backend/services/account/signIns';
import { notFound, Refusal } from '@/backend/services/refusal';
import { idSchema } from '@/types/fields';
import { qrApprovalSchema, qrRedemptionSchema } from '@/types/qrLogin';
import { moveTokenToCookie } from './refreshCookie';
import { bearerTokenOf, callerOf, limitJsonBody, readBody } from './requests';

function sessionIdOf(c: Context) {
  const id = idSchema.safeParse(c.req.param('id'));
  if (!id.success) throw notFound('qr_unknown');
  return id.data;
}

const actorOf = (c: Context) => authenticate(c.var.services, bearerTokenOf(c));

export const qrLoginRoutes = new Hono()
  .use(limitJsonBody)
  .post('/', async (c) => c.json(await createQrSession(c.var.services, callerOf(c))))
  .get('/:id', async (c) => {
    await actorOf(c);
    return c.json(await readQrRequest(c.var.services, callerOf(c), sessionIdOf(c)));
  })
  .post('/:id/approve', async (c) => {
    await approveQrSession(c.var.services, await actorOf(c), sessionIdOf(c), await readBody(c, qrApprovalSchema));
    return c.json({ state: 'approved' });
  })
  .post('/:id/reject', async (c) => {
    await actorOf(c);
    await rejectQrSession(c.var.services, sessionIdOf(c));
    return c.json({ state: 'rejected' });
  })
  .post('/:id/redeem', async (c) => {
    const { webNonce, cookie } = await readBody(c, qrRedemptionSchema);
    const reply = await redeemQrSession(c.var.services, sessionIdOf(c), webNonce);
    if (!reply) return c.json({ state: 'pending' }, 202);
    return c.json(cookie ? moveTokenToCookie(c, c.var.services.settings, reply) : reply);
  })
  .onError((error, c) => {
    // Refusals are named as tRPC names them, and it has no name for this status.
    if (error instanceof Refusal && error.reason === 'qr_expired') return c.json({ error: error.reason }, 410);
    throw error;
  });
