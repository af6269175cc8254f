import { useServices } from '@/contexts/ServicesContext';
import { showToast } from '@/stores/overlays';
import { useTranslate } from './useTranslate';

/** Opens the device's settings for the app. A page cannot open a browser's, so there it says where to look. */
export function useOpenSettings() {
  const t = useTranslate();
  const { openSettings } = useServices().device;
  return () => (openSettings ? void openSettings() : showToast({ message: t('common.permission.inBrowser') }));
}
