import { useRouter } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Shield from 'lucide-react-native/icons/shield';
import { IconDisc } from '@/components/design-system/IconDisc';
import { LargeHeader } from '@/components/design-system/LargeHeader';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PersonAvatar } from '@/components/PersonAvatar';
import { useUser } from '@/contexts/WorkspaceContext';
import { useCanAdminister } from '@/hooks/account/useCanAdminister';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useTranslate } from '@/hooks/useTranslate';

export function MoreScreen() {
  const t = useTranslate();
  const router = useRouter();
  const user = useUser();
  const canAdminister = useCanAdminister();
  const signOut = useSignOut();

  return (
    <Screen>
      <LargeHeader title={t('common.tabs.more')} />
      <OfflineBanner />
      <ScreenBody>
        <RowGroup>
          <Row
            label={user.displayName}
            detail={[user.title, user.companyName].filter(Boolean).join(' · ')}
            leading={<PersonAvatar person={user} size={56} />}
            onPress={() => router.navigate('/more/profile')}
          />
        </RowGroup>
        {canAdminister && (
          <RowGroup label={t('company.section')}>
            <Row
              label={t('company.admin.title')}
              detail={t('company.invite.title')}
              leading={<IconDisc icon={Shield} />}
              onPress={() => router.navigate('/admin')}
            />
          </RowGroup>
        )}
        <RowGroup>
          <Row
            label={t('account.signOut.action')}
            tone="bad"
            leading={<IconDisc icon={LogOut} tone="bad" />}
            trailing={null}
            onPress={signOut}
          />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
