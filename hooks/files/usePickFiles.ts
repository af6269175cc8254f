import { MAX_FILE_BYTES } from '@/constants/files';
import { useServices } from '@/contexts/ServicesContext';
import type { FileSource, LocalFile } from '@/lib/device/files/DeviceFiles';
import type { Translate } from '@/lib/i18n';
import { showToast } from '@/stores/overlays';
import { useTranslate } from '../useTranslate';

/** The files that are small enough to upload. The user is told of the others, by name if there was a choice. */
export function refuseOversized(t: Translate, files: LocalFile[]) {
  const oversized = files.filter(({ sizeBytes }) => sizeBytes > MAX_FILE_BYTES);
  if (oversized.length > 0) {
    const names = files.length > 1 ? `: ${oversized.map(({ name }) => name).join(', ')}` : '';
    showToast({ tone: 'bad', message: t('errors.file_too_large') + names });
  }
  return files.filter((file) => !oversized.includes(file));
}

/** Opens one of the device's pickers. It never rejects: where nothing usable was picked, the result is empty. */
export function usePickFiles() {
  const t = useTranslate();
  const { files } = useServices().device;
  return async (source: FileSource, { multiple = false } = {}) => {
    try {
      return refuseOversized(t, await files.pick(source, { multiple }));
    } catch {
      showToast({ tone: 'bad', message: t(source === 'camera' ? 'files.camera.failed' : 'errors.file_unreadable') });
      return [];
    }
  };
}
