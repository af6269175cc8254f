import { jobs } from '@/backend/jobs';
import { runJob } from '@/backend/jobs/scheduler';
import { HOUR } from '@/constants/time';
import { until } from './client';

/** Runs the mail jobs as the scheduler does, waiting out a run that is under way. */
export async function runMailJobs({ context }) {
  for (const job of jobs.filter(({ name }) => name.startsWith('mail-'))) {
    let hasRun = false;
    const run = () => job.run(context).then(() => void (hasRun = true));
    await until(job.name, () => runJob(context, { ...job, run }).then(() => hasRun));
  }
}

/** Gives the mail that the member has got since the last look. */
export function watchMail(server, { email }) {
  let seen = server.mail.mailTo(email).length;
  return () => {
    const fresh = server.mail.mailTo(email).slice(seen);
    seen += fresh.length;
    return fresh;
  };
}

/** Quiet hours that began an hour ago and end in an hour, in a zone far from the company's whose clocks never change. */
export function quietNow(timeZone = 'Pacific/Marquesas') {
  const clock = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
  return { from: clock.format(Date.now() - HOUR), to: clock.format(Date.now() + HOUR), timeZone };
}

export const choose = (member, changes) => member.api.notifications.changeSettings.mutate(changes);
