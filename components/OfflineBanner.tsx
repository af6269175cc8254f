import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import { Banner } from './design-system/Banner';

type OfflineBannerProps = { message?: string };

export function OfflineBanner({ message }: OfflineBannerProps) {
  const t = useTranslate();
  const isOffline = useIsOffline();
  return isOffline && <Banner flush icon={CloudOff} message={message ?? t('common.offline')} />;
}

/** For a screen that a wide window shows beside its list or calendar, which has the banner already. */
export function PaneOfflineBanner(props: OfflineBannerProps) {
  const isWide = useIsWide();
  return !isWide && <OfflineBanner {...props} />;
}
