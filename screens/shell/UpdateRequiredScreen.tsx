import { reloadAppAsync } from 'expo';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { Platform } from 'react-native';
import { EmptyState } from '@/components/design-system/EmptyState';
import { Screen } from '@/components/design-system/Screen';
import { useKeptAddress } from '@/hooks/useKeptAddress';
import { useTranslate } from '@/hooks/useTranslate';

export function UpdateRequiredScreen() {
  const t = useTranslate();
  const isSite = Platform.OS === 'web';
  useKeptAddress();
  return (
    <Screen>
      <EmptyState
        icon={CircleArrowUp}
        title={t('errors.app_outdated')}
        message={t(isSite ? 'common.update.onSite' : 'common.update.onPhone')}
        action={isSite ? { label: t('common.update.reload'), onPress: () => reloadAppAsync() } : undefined}
      />
    </Screen>
  );
}
