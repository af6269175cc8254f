import Mail from 'lucide-react-native/icons/mail';
import { Banner } from '@/components/design-system/Banner';
import { SwitchRow } from '@/components/design-system/ChoiceRows';
import { CompactBar } from '@/components/design-system/CompactBar';
import { ErrorState } from '@/components/design-system/ErrorState';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { useNotificationSettings } from '@/hooks/notifications/useNotificationSettings';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslate } from '@/hooks/useTranslate';
import { MAIL_KINDS, PUSH_KINDS, type NotificationChanges, type NotificationSettings } from '@/types/notifications';
import { QuietHoursRows } from './QuietHoursRows';

type SettingRowsProps = { settings: NotificationSettings; onChange(changes: NotificationChanges): void };

function SettingRows({ settings, onChange }: SettingRowsProps) {
  const t = useTranslate();
  const { email } = useUser();
  const { push } = useServices().device;
  const switchFor = (name: Exclude<keyof NotificationSettings, 'quietHours'>) => ({
    checked: settings[name],
    onChange: (isOn: boolean) => onChange({ [name]: isOn }),
  });

  return (
    <ScreenBody>
      {push ? (
        <RowGroup label={t('notifications.push')}>
          {PUSH_KINDS.map((kind) => (
            <SwitchRow key={kind} label={t(`notifications.kinds.${kind}`)} {...switchFor(`${kind}Push`)} />
          ))}
        </RowGroup>
      ) : (
        <Banner icon={Mail} tone="link" message={t('notifications.byMailOnly', { email })} />
      )}
      <RowGroup label={t('notifications.mail')}>
        {MAIL_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            label={t(`notifications.kinds.${kind}`)}
            detail={kind === 'direct' || kind === 'mention' ? t('notifications.whenUnread') : null}
            {...switchFor(`${kind}Mail`)}
          />
        ))}
      </RowGroup>
      <QuietHoursRows hours={settings.quietHours} onChange={(quietHours) => onChange({ quietHours })} />
      <RowGroup label={t('notifications.privacy')}>
        <SwitchRow
          label={t('notifications.showText')}
          detail={t(settings.showText ? 'notifications.textShown' : 'notifications.textHidden')}
          {...switchFor('showText')}
        />
      </RowGroup>
    </ScreenBody>
  );
}

export function NotificationsScreen() {
  const t = useTranslate();
  const goBack = useGoBack('/more');
  const { settings, error, refetch, change } = useNotificationSettings();
  const waiting = error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows className="p-4" />;

  return (
    <Screen>
      <CompactBar title={t('notifications.title')} onBack={goBack} />
      <OfflineBanner />
      {settings ? <SettingRows settings={settings} onChange={change} /> : waiting}
    </Screen>
  );
}
