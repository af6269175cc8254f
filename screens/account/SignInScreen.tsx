import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { Suspense, useState } from 'react';
import { Platform } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Banner } from '@/components/design-system/Banner';
import { Button } from '@/components/design-system/Button';
import { Touchable } from '@/components/design-system/Touchable';
import { EmailField } from '@/components/form/EmailField';
import { FormFailure } from '@/components/form/FormFailure';
import { PasswordField } from '@/components/form/PasswordField';
import { useServices } from '@/contexts/ServicesContext';
import { useSignInState } from '@/hooks/account/useSignInState';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { Failure } from '@/lib/api/failures';
import { usePendingSetup } from '@/stores/pendingSetup';
import { credentialsSchema, type Credentials } from '@/types/account';
import { EntranceFrame } from './EntranceFrame';
import { FooterLink } from './FooterLink';
import { QrOfferPart } from './pages';
import { ServerSheet } from './ServerSheet';

const IS_SITE = Platform.OS === 'web';

export function SignInScreen() {
  const t = useTranslate();
  const router = useRouter();
  const { account, device } = useServices();
  const { serverUrl, wasEnded } = useSignInState();
  const [isChoosingServer, setIsChoosingServer] = useState(serverUrl === '');

  function openSitePage(path: string) {
    if (IS_SITE) router.push(path);
    else if (serverUrl) void device.openInBrowser(serverUrl + path);
    else setIsChoosingServer(true);
  }

  async function signIn(credentials: Credentials) {
    if (!serverUrl) return setIsChoosingServer(true);
    try {
      await account.signIn(credentials);
    } catch (error) {
      const setupToken = error instanceof Failure && error.reply?.body.setupToken;
      if (IS_SITE && typeof setupToken === 'string') usePendingSetup.setState({ setup: { setupToken, credentials } });
      throw error;
    }
  }

  const form = useSchemaForm({
    schema: credentialsSchema,
    initialValues: { email: '', password: '' },
    onSubmit: signIn,
  });

  const footer = (
    <>
      <FooterLink
        question={t('account.signIn.newHere')}
        label={t(IS_SITE ? 'account.signIn.createAccount' : 'account.signIn.createAccountOnWeb')}
        onPress={() => openSitePage('/sign-up')}
      />
      {!IS_SITE && (
        <Touchable
          label={t('account.server.change')}
          onPress={() => setIsChoosingServer(true)}
          className="min-h-11 justify-center px-2"
        >
          <AppText variant="detail" tone="secondary">
            {t('account.server.change')}
          </AppText>
        </Touchable>
      )}
    </>
  );

  return (
    <EntranceFrame
      title={t('account.signIn.title')}
      message={t('account.signIn.tagline')}
      footer={footer}
      aside={
        IS_SITE && (
          <Suspense>
            <QrOfferPart />
          </Suspense>
        )
      }
    >
      {wasEnded && !form.status && <Banner icon={Info} tone="link" message={t('account.signIn.ended')} />}
      <EmailField form={form} name="email" autoComplete="username" />
      <PasswordField
        form={form}
        name="password"
        label={t('account.password')}
        autoComplete="current-password"
        enterKeyHint="go"
      />
      <FormFailure form={form} />
      {form.status === 'no_company' && (
        <Button kind="outlined" label={t('account.signIn.continueSetup')} onPress={() => openSitePage('/set-up')} />
      )}
      <Button label={t('account.signIn.action')} busy={form.isSubmitting} onPress={form.submitForm} />
      <Button
        kind="link"
        role="link"
        label={t('account.signIn.forgot')}
        onPress={() => openSitePage(`/reset-password?email=${encodeURIComponent(form.values.email)}`)}
        className="self-center"
      />
      {isChoosingServer && <ServerSheet onClose={() => setIsChoosingServer(false)} />}
    </EntranceFrame>
  );
}
