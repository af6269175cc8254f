import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Destination } from '@/services/files/downloads';
import { showToast } from '@/stores/overlays';
import type { Attachment } from '@/types/files';
import { useTranslate } from '../useTranslate';

export function useDownload(attachment: Attachment) {
  const t = useTranslate();
  const canShare = useServices().device.files.share !== undefined;
  const { downloads } = useWorkspace().files;
  const transfer = useStore(downloads.store, (byId) => byId[attachment.id]);

  async function deliver(destination: Destination) {
    const wasSaved = await downloads.deliver(attachment, destination);
    if (wasSaved) showToast({ tone: 'good', message: t('files.saved', { name: attachment.name }) });
  }

  return {
    transfer,
    save: () => void deliver('save'),
    share: canShare ? () => void deliver('share') : undefined,
    retry: () => void deliver(transfer?.destination ?? 'save'),
    cancel: () => transfer?.cancel(),
  };
}
