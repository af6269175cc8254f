import { readCalendarFile } from '@/backend/services/calendar/ics/read';
import { serveTasks } from '@/backend/services/heavyWork';

const EVENTS_PER_BATCH = 500;

const tasks = {
  /** Answers in batches of JSON, which the server takes in one at a time and so never stalls. */
  read(source: Parameters<typeof readCalendarFile>[0]) {
    const { found, problems } = readCalendarFile(source);
    const batches: string[] = [];
    for (let start = 0; start < found.length; start += EVENTS_PER_BATCH) {
      batches.push(JSON.stringify(found.slice(start, start + EVENTS_PER_BATCH)));
    }
    return { batches, problems };
  },
};

export type CalendarFileTasks = typeof tasks;

void serveTasks(tasks);
