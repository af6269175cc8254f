import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { LocalFile } from '@/lib/device/files/DeviceFiles';
import { askToConfirm } from '@/stores/overlays';
import { useAttempt } from '../useAttempt';
import { useTranslate } from '../useTranslate';

/** Queues each file as a message of its own. */
export function useSendFiles(roomId: string) {
  const t = useTranslate();
  const { queue, drafts } = useWorkspace().chat;
  const attempt = useAttempt();

  function send(files: LocalFile[]) {
    const draft = drafts.store.getState()[roomId];
    // With nothing typed under a quote, the files are the reply.
    const replyToId = draft?.text ? undefined : draft?.replyToId;
    if (replyToId) drafts.clear(roomId);
    for (const file of files) void attempt(queue.enqueue({ roomId, extras: { replyToId } }, file));
  }

  /** For a drop or a paste, which is easily made by mistake. */
  async function sendAfterAsking(files: LocalFile[]) {
    const confirmed = await askToConfirm({
      title: t('chat.composer.sendFiles', { count: files.length }),
      message: files.map(({ name }) => name).join(', '),
      confirmLabel: t('chat.composer.send'),
    });
    if (confirmed) send(files);
  }

  return { send, sendAfterAsking };
}
