import { SECOND } from '@/constants/time';
import { unsubscribeAll } from '../../Signal';
import { noSiblings, type Duty, type Rota, type SiblingTabs } from './SiblingTabs';

// A browser may freeze a hidden tab, locks and all, so no tab waits for another without end.
const TASK_PATIENCE_MS = 8 * SECOND;
const DUTY_PATIENCE_MS = SECOND;

const channel = new BroadcastChannel('madang');

const tell: SiblingTabs['tell'] = (topic, detail) => channel.postMessage({ topic, detail });

const listen: SiblingTabs['listen'] = (topic, listener) => {
  const hear = ({ data }: MessageEvent<{ topic: string; detail?: string }>) => {
    if (data.topic === topic) listener(data.detail);
  };
  channel.addEventListener('message', hear);
  return () => channel.removeEventListener('message', hear);
};

async function exclusive<Result>(name: string, task: () => Promise<Result>) {
  let running: Promise<Result> | undefined;
  const run = () => (running ??= task());
  // A request is rejected when its wait is over, and also when its lock is taken from it.
  return navigator.locks
    .request(name, { signal: AbortSignal.timeout(TASK_PATIENCE_MS) }, run)
    .catch(() => running ?? navigator.locks.request(name, { steal: true }, run).catch(run));
}

function joinRota(name: string, duty: Duty): Rota {
  const topics = { question: `${name}?`, answer: `${name}!` };
  let claim = new AbortController();
  let isOnDuty = false;
  let takeover: ReturnType<typeof setTimeout> | undefined;

  function cancelTakeover() {
    clearTimeout(takeover);
    takeover = undefined;
  }

  /** Gives up the duty, or this tab's place in the line for it. */
  function withdraw() {
    cancelTakeover();
    claim.abort();
    if (isOnDuty) duty.end();
    isOnDuty = false;
  }

  function apply({ steal }: { steal: boolean }) {
    withdraw();
    claim = new AbortController();
    const { signal } = claim;

    async function serve() {
      if (signal.aborted) return;
      cancelTakeover();
      isOnDuty = true;
      duty.begin();
      await new Promise((release) => signal.addEventListener('abort', release));
    }

    const lineUpAgain = () => signal.aborted || apply({ steal: false });
    navigator.locks.request(name, steal ? { steal } : { signal }, serve).catch(lineUpAgain);
  }

  apply({ steal: false });
  return {
    urge() {
      if (isOnDuty || takeover) return;
      takeover = setTimeout(() => apply({ steal: true }), DUTY_PATIENCE_MS);
      tell(topics.question);
    },
    leave: unsubscribeAll(
      listen(topics.question, () => isOnDuty && duty.isAble() && tell(topics.answer)),
      listen(topics.answer, cancelTakeover),
      withdraw,
    ),
  };
}

// A site on plain http has no Web Locks. Its tabs then all send and refresh, which the server takes in its stride.
export const browserTabs: SiblingTabs = {
  ...(window.isSecureContext ? { exclusive, joinRota } : noSiblings),
  tell,
  listen,
};
