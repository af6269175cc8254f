import { useEffect, useRef, useState } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { reasonOf } from '@/lib/api/failures';
import type { LocalFile } from '@/lib/device/files/DeviceFiles';
import type { Attachment, Transfer } from '@/types/files';

/** Fits `FileRow`'s props. */
type Upload = { file: LocalFile; transfer: Transfer; onCancel(): void; onRetry(): void };

/** A form's uploads. Each is listed until it arrives or is cancelled, and leaving the screen cancels them all. */
export function useUploads(onUploaded: (attachment: Attachment) => void) {
  const { files } = useWorkspace();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const [underWay] = useState(() => new Set<AbortController>());
  const latestOnUploaded = useRef(onUploaded);

  useEffect(() => {
    latestOnUploaded.current = onUploaded;
  });
  useEffect(() => () => underWay.forEach((abort) => abort.abort()), [underWay]);

  function begin(file: LocalFile) {
    const abort = new AbortController();
    const show = (transfer: Transfer) =>
      setUploads((all) => all.map((upload) => (upload.file === file ? { ...upload, transfer } : upload)));

    function end() {
      abort.abort();
      underWay.delete(abort);
      setUploads((all) => all.filter((upload) => upload.file !== file));
    }

    function attempt() {
      show({ progress: 0 });
      files.upload(file, { signal: abort.signal, onProgress: (progress) => show({ progress }) }).then(
        (attachment) => {
          if (!abort.signal.aborted) latestOnUploaded.current(attachment);
          end();
        },
        (error: unknown) => show({ failure: reasonOf(error) }),
      );
    }

    underWay.add(abort);
    setUploads((all) => [...all, { file, transfer: { progress: 0 }, onCancel: end, onRetry: attempt }]);
    attempt();
  }

  return { uploads, add: (picked: LocalFile[]) => picked.forEach(begin) };
}
