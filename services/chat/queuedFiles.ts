import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { parseJsonAs } from '@/domain/json';
import type { SiblingTabs } from '@/lib/device/tabs/SiblingTabs';
import type { FileDetails } from '@/types/files';
import type { Files } from '../files/openFiles';

const TOPIC = 'upload-progress';

const progressSchema = z.record(z.string(), z.number());

/** The files of unsent messages, by `clientId`. One tab uploads, and all of them show how far it has got. */
export function queuedFiles(files: Files, tabs: SiblingTabs) {
  const progress = createStore<z.infer<typeof progressSchema>>(() => ({}));

  function report(clientId: string, share: number) {
    progress.setState({ [clientId]: share });
    tabs.tell(TOPIC, JSON.stringify({ [clientId]: share }));
  }

  return {
    progress,
    keep: files.keep,
    discard: files.discardKept,
    upload(clientId: string, file: FileDetails, signal: AbortSignal) {
      report(clientId, 0);
      return files.uploadKept(clientId, file, { signal, onProgress: (share) => report(clientId, share) });
    },
    start: () => tabs.listen(TOPIC, (detail = '') => progress.setState(parseJsonAs(progressSchema, detail) ?? {})),
  };
}

export type QueuedFiles = ReturnType<typeof queuedFiles>;
