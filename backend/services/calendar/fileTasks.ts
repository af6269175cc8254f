import { inBatches } from '@/domain/lists';
import { readCalendarFile } from './ics/read';

const EVENTS_PER_BATCH = 500;

/** What runs off the event loop. */
export const fileTasks = {
  /** Answers in batches of JSON, which the server takes in one at a time and so never stalls. */
  read(source: Parameters<typeof readCalendarFile>[0]) {
    const { found, problems } = readCalendarFile(source);
    return { batches: inBatches(found, EVENTS_PER_BATCH).map((batch) => JSON.stringify(batch)), problems };
  },
};
