import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Button } from '@/components/design-system/Button';
import { IconButton } from '@/components/design-system/IconButton';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/lib/dates';

type InvitationRowProps = {
  email: string;
  expiresAt: string;
  hasFailed: boolean;
  isSending: boolean;
  onResend(): void;
  onRevoke(): void;
};

export function InvitationRow({ email, expiresAt, hasFailed, isSending, onResend, onRevoke }: InvitationRowProps) {
  const t = useTranslate();
  const isWide = useIsWide();
  const detail = hasFailed
    ? t('errors.mail_failed')
    : t('company.invite.expires', { date: formatDate(t, expiresAt, 'shortDay') });
  const actions = (
    <View className="-mr-3 flex-row">
      <Button kind="link" label={t('common.resend')} busy={isSending} onPress={onResend} />
      <IconButton icon={X} tone="secondary" label={t('admin.revoke.action')} onPress={onRevoke} />
    </View>
  );

  if (isWide) {
    const disc = hasFailed ? <IconDisc icon={MailX} tone="bad" /> : <IconDisc icon={Mail} />;
    return <Row label={email} detail={detail} leading={disc} trailing={actions} />;
  }
  // An address has no spaces to wrap at, so on a phone it gets the whole line.
  return (
    <View className="px-4 pt-3">
      <AppText variant="label">{email}</AppText>
      <View className="flex-row items-center">
        <AppText variant="detail" tone={hasFailed ? 'bad' : 'secondary'} className="flex-1 py-2">
          {detail}
        </AppText>
        {actions}
      </View>
    </View>
  );
}
