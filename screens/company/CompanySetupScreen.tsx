import { useMutation, useQuery } from '@tanstack/react-query';
import { Redirect, useRouter } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import { useState } from 'react';
import { AppText } from '@/components/design-system/AppText';
import { Button } from '@/components/design-system/Button';
import { ErrorState } from '@/components/design-system/ErrorState';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { useServices } from '@/contexts/ServicesContext';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/stores/overlays';
import { usePendingSetup, type PendingSetup } from '@/stores/pendingSetup';
import { EntranceFrame } from '../account/EntranceFrame';
import { FooterLink } from '../account/FooterLink';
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
  const showFailure = (error: unknown) => showToast({ tone: 'bad', message: t.failure(error) });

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
  return (
    <EntranceFrame
      title={t('company.setup.title')}
      message={t(options.data?.canCreate === false ? 'company.setup.joinOnly' : 'company.setup.message', {
        email: credentials.email,
      })}
      footer={footer}
    >
      {options.isPending && <SkeletonRows count={3} />}
      {options.isLoadingError && <ErrorState error={options.error} onRetry={options.refetch} />}
      {options.data?.invitations.map(({ companyId, companyName, inviterEmail }) => (
        <Row
          key={companyId}
          label={companyName}
          detail={t('company.setup.invitedBy', { email: inviterEmail })}
          leading={<IconDisc icon={Building} />}
          trailing={
            <Button
              label={t('company.setup.join')}
              busy={join.isPending && join.variables.companyId === companyId}
              onPress={() => join.mutate({ setupToken, companyId })}
            />
          }
          className="rounded-card border border-link bg-wash"
        />
      ))}
      {options.data?.canCreate && (
        <>
          <AppText role="heading" aria-level={2} variant="heading" className="pt-2">
            {t('company.setup.create')}
          </AppText>
          <NewCompanyForm
            regions={options.data.regions}
            onSubmit={(details) => api.company.create.mutate({ ...details, setupToken }).then(finish)}
          />
        </>
      )}
    </EntranceFrame>
  );
}

export function CompanySetupScreen() {
  const [setup] = useState(usePendingSetup.getState().setup);
  return setup ? <CompanySetup {...setup} /> : <Redirect href="/" />;
}
