import { useRouter } from 'expo-router';
import { CompactBar } from '@/components/design-system/CompactBar';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useUser } from '@/contexts/WorkspaceContext';
import { useCanAdminister } from '@/hooks/account/useCanAdminister';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import { MissingPageScreen } from '../shell/MissingPageScreen';
import { Invitations } from './Invitations';

export function AdminScreen() {
  const t = useTranslate();
  const router = useRouter();
  const { companyName } = useUser();
  const isWide = useIsWide();
  const canAdminister = useCanAdminister();

  if (!canAdminister) return <MissingPageScreen />;
  return (
    <Screen>
      <CompactBar
        title={t('company.admin.title')}
        subtitle={companyName}
        onBack={isWide ? undefined : () => router.navigate('/more')}
      />
      <OfflineBanner />
      <ScreenBody>
        <Invitations />
      </ScreenBody>
    </Screen>
  );
}
