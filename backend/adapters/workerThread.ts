import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';
import { takingTurns } from '@/domain/turns';

const inTurn = takingTurns(2);

export type WorkerLimits = { timeMs: number; memoryMb: number };

/** The work ran out of time or memory, and was stopped. */
export class WorkerLimitError extends Error {}

/** The build puts each of `backend/workers/` beside the server's bundle. Unbuilt, a thread needs a loader of its own. */
function locate(name: string) {
  const [path, execArgv] = import.meta.url.endsWith('.mjs')
    ? [`workers/${name}.mjs`, []]
    : [`../workers/${name}.ts`, ['--require', 'tsx/cjs']];
  return { file: fileURLToPath(new URL(path, import.meta.url).href), execArgv };
}

async function runNow(name: string, workerData: unknown, limits: WorkerLimits): Promise<unknown> {
  const { file, execArgv } = locate(name);
  let worker: Worker | undefined;
  try {
    worker = new Worker(file, { execArgv, workerData, resourceLimits: { maxOldGenerationSizeMb: limits.memoryMb } });
    const [reply] = await once(worker, 'message', { signal: AbortSignal.timeout(limits.timeMs) });
    return reply;
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw code === 'ABORT_ERR' || code === 'ERR_WORKER_OUT_OF_MEMORY' ? new WorkerLimitError(name, { cause }) : cause;
  } finally {
    void worker?.terminate();
  }
}

/** Runs `backend/workers/<name>.ts` in a thread of its own, and resolves with the one message that it posts. */
export const runInThread = (name: string, workerData: unknown, limits: WorkerLimits) =>
  inTurn(() => runNow(name, workerData, limits));
