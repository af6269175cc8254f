import { createStore } from 'zustand/vanilla';
import { Failure } from '@/lib/api/failures';
import type { DeviceFiles } from '@/lib/device/files/DeviceFiles';
import type { Attachment, Transfer } from '@/types/files';
import type { TransferOptions } from './transfers';

export type Destination = 'save' | 'share';

type Download = Transfer & { destination: Destination; cancel(): void };

/** Saving and sharing attachments. The state is here, by attachment id, so a download outlives the row that began it. */
export function createDownloads(files: DeviceFiles, obtain: (id: string, options: TransferOptions) => Promise<string>) {
  const store = createStore<Record<string, Download | undefined>>(() => ({}));

  /** Resolves with whether a copy was saved. It never rejects: a failure stays in the store until retried or cancelled. */
  async function deliver({ id, name, mime, sizeBytes }: Attachment, destination: Destination) {
    store.getState()[id]?.cancel();
    const abort = new AbortController();
    const { signal } = abort;

    function show(transfer?: Transfer) {
      if (!signal.aborted) store.setState({ [id]: transfer && { ...transfer, destination, cancel } });
    }

    function cancel() {
      show();
      abort.abort();
    }

    show({ progress: 0 });
    try {
      const uri = await obtain(id, { signal, onProgress: (progress) => show({ progress }) });
      if (signal.aborted) return false;
      show();
      const file = { uri, name, mime, sizeBytes };
      if (destination === 'save') return await files.save(file);
      await files.share?.(file);
    } catch (error) {
      show({ failure: error instanceof Failure ? error.reason : 'storage_failed' });
    }
    return false;
  }

  return { store, deliver };
}
