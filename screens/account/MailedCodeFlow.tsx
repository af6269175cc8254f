import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/design-system/Button';
import { useServices } from '@/contexts/ServicesContext';
import { showFailure } from '@/hooks/showFailure';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/stores/overlays';
import type { CodeRequest } from '@/types/account';
import { emailSchema } from '@/types/fields';
import { AddressStep } from './AddressStep';
import { EntranceFrame } from './EntranceFrame';
import { FooterLink } from './FooterLink';

type MailedCodeFlowProps = {
  purpose: CodeRequest['purpose'];
  /** The form that takes the code, once it is on its way to this address. */
  children(email: string): ReactNode;
};

/** The two steps that sign-up and password reset share: give an address, then prove it. */
export function MailedCodeFlow({ purpose, children }: MailedCodeFlowProps) {
  const t = useTranslate();
  const router = useRouter();
  const { trpc } = useServices();
  // The step is kept in the address, because a phone may reload the page while its owner reads the mail.
  const params = useLocalSearchParams<{ email?: string; step?: string }>();
  const email = emailSchema.safeParse(params.email).data ?? '';
  const resend = useMutation(
    trpc.account.requestCode.mutationOptions({
      onSuccess: () => showToast({ tone: 'good', message: t('account.code.resent') }),
      onError: showFailure,
    }),
  );

  const footer = (
    <FooterLink
      question={t(`account.${purpose}.wayBack`)}
      label={t('account.signIn.action')}
      onPress={() => router.dismissTo('/')}
    />
  );

  if (!email || params.step !== 'code') {
    return (
      <EntranceFrame title={t(`account.${purpose}.title`)} message={t(`account.${purpose}.message`)} footer={footer}>
        <AddressStep
          purpose={purpose}
          email={email}
          onMailed={(address) => router.setParams({ email: address, step: 'code' })}
        />
      </EntranceFrame>
    );
  }

  return (
    <EntranceFrame title={t('account.code.title')} message={t('account.code.sentTo', { email })} footer={footer}>
      {children(email)}
      <View className="-mx-2 flex-row flex-wrap justify-between">
        <Button
          kind="link"
          label={t('account.code.resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate({ email, purpose, language: t.language })}
        />
        <Button
          kind="link"
          label={t('account.code.changeAddress')}
          onPress={() => router.setParams({ step: undefined })}
        />
      </View>
    </EntranceFrame>
  );
}
