import { usePathname, useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Shield from 'lucide-react-native/icons/shield';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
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
import { useNotificationSettings } from '@/hooks/notifications/useNotificationSettings';
import { useIsWide } from '@/hooks/useIsWide';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useTranslate } from '@/hooks/useTranslate';
import { usePreferences } from '@/stores/preferences';
import { PermissionList } from './PermissionList';

export function MoreMenu() {
  const t = useTranslate();
  const router = useRouter();
  const user = useUser();
  const canAdminister = useCanAdminister();
  const signOut = useSignOut();
  const appearance = usePreferences((preferences) => preferences.appearance);
  const quietHours = useNotificationSettings().settings?.quietHours;
  const isWide = useIsWide();
  const pathname = usePathname();
  const openDetail = useOpenDetail('/more');

  const washIfOpen = (path: string) => (isWide && pathname === path ? 'bg-wash' : undefined);
  const leadingTo = (page: string) => ({ className: washIfOpen(`/more/${page}`), onPress: () => openDetail(page) });

  return (
    <Screen>
      <LargeHeader title={t('common.tabs.more')} />
      {!isWide && <OfflineBanner />}
      <ScreenBody>
        <RowGroup>
          <Row
            label={user.displayName}
            detail={[user.title, user.companyName].filter(Boolean).join(' · ')}
            leading={<PersonAvatar person={user} size={56} />}
            {...leadingTo('profile')}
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
            detail={quietHours ? t('notifications.quiet.summary', quietHours) : t('notifications.summary')}
            leading={<IconDisc icon={Bell} tone="caution" />}
            {...leadingTo('notifications')}
          />
          <Row
            label={t('security.title')}
            detail={t('security.summary')}
            leading={<IconDisc icon={KeyRound} tone="help" />}
            {...leadingTo('security')}
          />
          <Row label={t('chat.blocking.title')} leading={<IconDisc icon={Ban} />} {...leadingTo('blocked')} />
          <Row
            label={t('settings.display.title')}
            detail={[
              t(`settings.display.languages.${t.language}`),
              t(`settings.display.appearances.${appearance}`),
            ].join(' · ')}
            leading={<IconDisc icon={Languages} tone="good" />}
            {...leadingTo('display')}
          />
          {isWide && (
            <Row
              label={t('settings.permissions.title')}
              leading={<IconDisc icon={ToggleRight} />}
              className={washIfOpen('/more')}
              onPress={() => router.dismissTo('/more')}
            />
          )}
        </RowGroup>
        {canAdminister && !isWide && (
          <RowGroup label={t('company.section')}>
            <Row
              label={t('admin.title')}
              detail={t('admin.summary')}
              leading={<IconDisc icon={Shield} />}
              onPress={() => router.navigate('/admin')}
            />
          </RowGroup>
        )}
        {!isWide && <PermissionList label={t('settings.permissions.title')} />}
        <RowGroup>
          <Row
            label={t('settings.about.title')}
            leading={<IconDisc icon={Info} tone="secondary" />}
            {...leadingTo('about')}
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
