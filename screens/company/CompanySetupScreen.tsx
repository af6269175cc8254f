import { useMutation, useQuery } from '@tanstack/react-query';
import { Redirect, useRouter } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import { View } from 'react-native';
import { Button } from '@/components/design-system/Button';
import { ErrorState } from '@/components/design-system/ErrorState';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { FormFailure } from '@/components/form/FormFailure';
import { useServices } from '@/contexts/ServicesContext';
import { useSignInState } from '@/hooks/account/useSignInState';
import { showFailure } from '@/hooks/showFailure';
import { useLastPresent } from '@/hooks/useLastPresent';
import { useTranslate } from '@/hooks/useTranslate';
import { reasonOf } from '@/lib/api/failures';
import { usePendingSetup, type PendingSetup } from '@/stores/pendingSetup';
import { EntranceFrame } from '../account/EntranceFrame';
import { FooterLink } from '../account/FooterLink';
import { SignInScreen } from '../account/SignInScreen';
import { NewCompanyForm } from './NewCompanyForm';

// An admin may be sending the invitation while this page is open.
const LOOK_FOR_INVITATIONS_MS = 10_000;

function CompanySetup({ setupToken, credentials }: PendingSetup) {
  const t = useTranslate();
  const router = useRouter();
  const { api, trpc, account } = useServices();
  const options = useQuery(
    trpc.company.setupOptions.queryOptions({ setupToken }, { refetchInterval: LOOK_FOR_INVITATIONS_MS }),
  );

  function leave() {
    usePendingSetup.setState({ setup: null });
    router.dismissTo('/');
  }

  // The company exists by now, so if signing in fails, the sign-in screen is the way on.
  const finish = () => account.signIn(credentials).catch(showFailure).then(leave);
  const join = useMutation(trpc.company.join.mutationOptions({ onSuccess: finish, onError: showFailure }));

  const footer = (
    <FooterLink question={t('company.setup.later')} label={t('company.setup.backToSignIn')} onPress={leave} />
  );
  const invitations = options.data?.invitations ?? [];
  const isInvited = invitations.length > 0;
  const uninvited = options.data?.canCreate === false ? 'waiting' : 'founding';
  const standing = isInvited ? 'invited' : uninvited;

  return (
    <EntranceFrame
      title={t(`company.setup.${standing}.title`)}
      message={t(`company.setup.${standing}.message`, { email: credentials.email })}
      footer={footer}
    >
      {options.isPending && <SkeletonRows count={3} />}
      {options.isLoadingError && <ErrorState error={options.error} onRetry={options.refetch} />}
      {options.isRefetchError && <FormFailure form={{ status: reasonOf(options.error) }} />}
      {invitations.map(({ companyId, companyName, inviterEmail }) => (
        <View
          key={companyId}
          role="group"
          aria-label={companyName}
          className="rounded-card border border-outline bg-card"
        >
          <Row
            label={companyName}
            detail={t('company.setup.invitedBy', { email: inviterEmail })}
            leading={<IconDisc icon={Building} />}
          />
          <Button
            label={t('company.setup.join')}
            busy={join.isPending && join.variables.companyId === companyId}
            onPress={() => join.mutate({ setupToken, companyId })}
            className="mx-4 mb-4"
          />
        </View>
      ))}
      {options.data?.canCreate && (
        <NewCompanyForm
          isSecondChoice={isInvited}
          regions={options.data.regions}
          onSubmit={(details) => api.company.create.mutate({ ...details, setupToken }).then(finish)}
        />
      )}
    </EntranceFrame>
  );
}

/** Opened from the phone app, or reloaded, it asks for the password and then goes straight on. */
export function CompanySetupScreen() {
  const { user } = useSignInState();
  const setup = useLastPresent(usePendingSetup((pending) => pending.setup));
  if (setup) return <CompanySetup {...setup} />;
  return user ? <Redirect href="/" /> : <SignInScreen />;
}
