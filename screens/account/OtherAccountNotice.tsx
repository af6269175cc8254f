import { useRouter } from 'expo-router';
import { Button } from '@/components/design-system/Button';
import { useUser } from '@/contexts/WorkspaceContext';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useTranslate } from '@/hooks/useTranslate';
import { EntranceFrame } from './EntranceFrame';

type OtherAccountNoticeProps = { invitedEmail: string };

/** An invitation was opened in a browser where someone else is signed in. */
export function OtherAccountNotice({ invitedEmail }: OtherAccountNoticeProps) {
  const t = useTranslate();
  const router = useRouter();
  const { email } = useUser();
  const signOut = useSignOut({ staysOnPage: true });

  return (
    <EntranceFrame
      title={t('account.otherAccount.title')}
      message={t('account.otherAccount.message', { email, invitedEmail })}
    >
      <Button label={t('account.otherAccount.action')} onPress={signOut} />
      <Button kind="outlined" label={t('common.missingPage.action')} onPress={() => router.replace('/')} />
    </EntranceFrame>
  );
}
