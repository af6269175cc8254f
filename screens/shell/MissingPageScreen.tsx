import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { EmptyState } from '@/components/design-system/EmptyState';
import { Screen } from '@/components/design-system/Screen';
import { useTranslate } from '@/hooks/useTranslate';

export function MissingPageScreen() {
  const t = useTranslate();
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title={t('common.missingPage.title')}
        message={t('common.missingPage.message')}
        action={{ label: t('common.missingPage.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
