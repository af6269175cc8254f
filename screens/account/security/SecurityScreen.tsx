import { useRouter } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { CompactBar } from '@/components/design-system/CompactBar';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/stores/overlays';
import { DeletionSheet } from './DeletionSheet';
import { EmailSheet } from './EmailSheet';
import { PasswordSheet } from './PasswordSheet';
import { SignedInDevices } from './SignedInDevices';

export function SecurityScreen() {
  const t = useTranslate();
  const user = useUser();
  const router = useRouter();
  const goBack = useGoBack('/more');
  const { api, account } = useServices();
  const [sheet, setSheet] = useState<'password' | 'email' | 'deletion' | null>(null);
  const closeSheet = () => setSheet(null);

  async function deleteAccount(password: string) {
    await api.account.delete.mutate({ password });
    router.navigate('/');
    await account.forget(user.id);
    showToast({ message: t('security.deletion.done') });
  }

  return (
    <Screen>
      <CompactBar title={t('security.title')} onBack={goBack} />
      <OfflineBanner />
      <ScreenBody>
        <RowGroup>
          <Row
            label={t('security.password.change')}
            leading={<IconDisc icon={KeyRound} />}
            onPress={() => setSheet('password')}
          />
          <Row
            label={t('security.email.change')}
            detail={user.email}
            leading={<IconDisc icon={Mail} />}
            onPress={() => setSheet('email')}
          />
        </RowGroup>
        <SignedInDevices />
        <RowGroup>
          <Row
            label={t('security.deletion.title')}
            tone="bad"
            leading={<IconDisc icon={UserX} tone="bad" />}
            trailing={null}
            onPress={() => setSheet('deletion')}
          />
        </RowGroup>
      </ScreenBody>
      {sheet === 'password' && <PasswordSheet onClose={closeSheet} />}
      {sheet === 'email' && <EmailSheet onClose={closeSheet} />}
      {sheet === 'deletion' && (
        <DeletionSheet
          label={t('security.deletion.action')}
          effect={t('security.deletion.effect', { company: user.companyName })}
          onDelete={deleteAccount}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
