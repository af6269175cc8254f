import { tryLock } from '@/backend/db/locks';
import type { ServiceContext } from '@/backend/services/context';

export type Job = { name: string; everyMs: number; run(context: ServiceContext): Promise<void> };

/** Runs the job unless another process is running it. The lock lasts as long as the transaction around it. */
export function runJob(context: ServiceContext, job: Job) {
  return context.db.transaction(async (tx) => {
    if (await tryLock(tx, `job.${job.name}`)) await job.run(context);
  });
}

/** Runs each job now and then at its interval. The returned function stops them and waits for those under way. */
export function scheduleJobs(context: ServiceContext, jobs: Job[]) {
  const running = new Map<Job, Promise<unknown>>();

  function start(job: Job) {
    if (running.has(job)) return;
    const run = runJob(context, job)
      .catch((error: unknown) => context.log.error({ err: error, job: job.name }, 'A timed job failed'))
      .finally(() => running.delete(job));
    running.set(job, run);
  }

  jobs.forEach(start);
  const timers = jobs.map((job) => setInterval(start, job.everyMs, job));
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
