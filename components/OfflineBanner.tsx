import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslate } from '@/hooks/useTranslate';
import { Banner } from './design-system/Banner';

type OfflineBannerProps = { message?: string };

export function OfflineBanner({ message }: OfflineBannerProps) {
  const t = useTranslate();
  const isOffline = useIsOffline();
  return isOffline && <Banner flush icon={CloudOff} message={message ?? t('common.offline')} />;
}
