import { fork, type ChildProcess, type Serializable } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { takingTurns } from '@/domain/turns';

const inTurn = takingTurns(2);

export type WorkerLimits = { timeMs: number; memoryMb: number };

/** The work ran out of time or memory, and was stopped. */
export class WorkerLimitError extends Error {}

/** The build puts each of `backend/workers/` beside the server's bundle. Unbuilt, a worker needs a loader of its own. */
function locate(name: string) {
  const [path, loader] = import.meta.url.endsWith('.mjs')
    ? [`workers/${name}.mjs`, []]
    : [`../workers/${name}.ts`, ['--require', 'tsx/cjs']];
  return { file: fileURLToPath(new URL(path, import.meta.url).href), loader };
}

const replyOf = (worker: ChildProcess) =>
  new Promise((resolve, reject) => {
    worker.on('message', resolve).on('error', reject);
    worker.on('close', (code, signal) => {
      // Node aborts when its heap is full.
      const isOverLimit = worker.killed || signal === 'SIGABRT';
      reject(isOverLimit ? new WorkerLimitError() : new Error(`A worker ended with ${signal ?? code}`));
    });
  });

async function runNow(name: string, request: Serializable, { timeMs, memoryMb }: WorkerLimits) {
  const { file, loader } = locate(name);
  const worker = fork(file, {
    execArgv: [...loader, `--max-old-space-size=${memoryMb}`],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: timeMs,
  });
  // If the request cannot be written, the worker has ended, and how it ended is the better reason.
  worker.send(request, () => {});
  return replyOf(worker).finally(() => worker.kill());
}

/**
 * Sends `backend/workers/<name>.ts` one request, and resolves with its reply. It is a process and not a thread, since
 * a thread that crashes takes the server with it, as one can in Node merely by being stopped.
 */
export const askWorker = (name: string, request: Serializable, limits: WorkerLimits) =>
  inTurn(() => runNow(name, request, limits));
