import type { Publisher, ServiceContext } from './context';

/** Runs several services as one transaction. What they publish meanwhile is held back until it has committed. */
export async function atomically<Result>(context: ServiceContext, work: (inside: ServiceContext) => Promise<Result>) {
  const { publisher } = context;
  const held: (() => unknown)[] = [];
  const holdingPublisher: Publisher = {
    processId: publisher.processId,
    publish: async (...parts) => void held.push(() => publisher.publish(...parts)),
    deliverHere: (deliveries) => void held.push(() => publisher.deliverHere(deliveries)),
    disconnect: async (signInIds) => void held.push(() => publisher.disconnect(signInIds)),
  };

  const result = await context.db.transaction((db) => work({ ...context, db, publisher: holdingPublisher }));
  for (const announce of held) await announce();
  return result;
}
