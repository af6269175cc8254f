import { once } from 'node:events';
import { askWorker, WorkerLimitError, type WorkerLimits } from '@/backend/adapters/workerProcess';
import { MINUTE } from '@/constants/time';
import { badRequest, Refusal } from './refusal';

const USUAL_LIMITS: WorkerLimits = { timeMs: MINUTE, memoryMb: 768 };

/** Functions of one argument. It and the result are copied between processes. */
type Tasks = Record<string, (input: never) => unknown>;

type Reply = { result: unknown } | { refusal: Pick<Refusal, 'kind' | 'reason' | 'details'> } | { fault: unknown };

/** The last line of a file in `backend/workers/`. */
export async function serveTasks(tasks: Tasks) {
  const [{ task, input }] = (await once(process, 'message')) as [{ task: string; input: never }];
  // The server ends this process once it has the whole reply.
  process.channel?.ref();
  const reply = (message: Reply) => process.send?.(message);
  try {
    reply({ result: await tasks[task]?.(input) });
  } catch (error) {
    if (error instanceof Refusal)
      reply({ refusal: { kind: error.kind, reason: error.reason, details: error.details } });
    else reply({ fault: error });
  }
}

/** Calls the tasks of `backend/workers/<name>.ts` off the event loop. A task may throw a `Refusal`. */
export function heavyWork<Served extends Tasks>(name: string, limits = USUAL_LIMITS) {
  return async <Task extends keyof Served>(task: Task, input: Parameters<Served[Task]>[0]) => {
    const reply = (await askWorker(name, { task, input }, limits).catch((error: unknown) => {
      throw error instanceof WorkerLimitError ? badRequest('too_heavy') : error;
    })) as Reply;
    if ('fault' in reply) throw reply.fault;
    if ('refusal' in reply) throw new Refusal(reply.refusal.kind, reply.refusal.reason, reply.refusal.details);
    return reply.result as Awaited<ReturnType<Served[Task]>>;
  };
}
