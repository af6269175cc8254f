import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import ScanLine from 'lucide-react-native/icons/scan-line';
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
import { usePreferences } from '@/stores/preferences';
import { PermissionList } from './PermissionList';

export function MoreScreen() {
  const t = useTranslate();
  const router = useRouter();
  const user = useUser();
  const canAdminister = useCanAdminister();
  const signOut = useSignOut();
  const appearance = usePreferences((preferences) => preferences.appearance);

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
        <RowGroup label={t('settings.account')}>
          <Row
            label={t('qrLogin.title')}
            detail={t('qrLogin.purpose')}
            leading={<IconDisc icon={ScanLine} />}
            onPress={() => router.navigate('/qr-login')}
          />
          <Row
            label={t('notifications.title')}
            detail={t('notifications.summary')}
            leading={<IconDisc icon={Bell} tone="caution" />}
            onPress={() => router.navigate('/more/notifications')}
          />
          <Row
            label={t('security.title')}
            detail={t('security.summary')}
            leading={<IconDisc icon={KeyRound} tone="help" />}
            onPress={() => router.navigate('/more/security')}
          />
          <Row
            label={t('chat.blocking.title')}
            leading={<IconDisc icon={Ban} />}
            onPress={() => router.navigate('/more/blocked')}
          />
          <Row
            label={t('settings.display.title')}
            detail={[
              t(`settings.display.languages.${t.language}`),
              t(`settings.display.appearances.${appearance}`),
            ].join(' · ')}
            leading={<IconDisc icon={Languages} tone="good" />}
            onPress={() => router.navigate('/more/display')}
          />
        </RowGroup>
        {canAdminister && (
          <RowGroup label={t('company.section')}>
            <Row
              label={t('admin.title')}
              detail={t('admin.summary')}
              leading={<IconDisc icon={Shield} />}
              onPress={() => router.navigate('/admin')}
            />
          </RowGroup>
        )}
        <PermissionList />
        <RowGroup>
          <Row
            label={t('settings.about.title')}
            leading={<IconDisc icon={Info} tone="secondary" />}
            onPress={() => router.navigate('/more/about')}
          />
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
