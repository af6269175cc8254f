import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { ErrorState } from '@/components/design-system/ErrorState';
import { RowGroup } from '@/components/design-system/RowGroup';
import { ScreenBody } from '@/components/design-system/Screen';
import { SectionLabel } from '@/components/design-system/SectionLabel';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { useServices } from '@/contexts/ServicesContext';
import { showFailure } from '@/hooks/showFailure';
import { useTranslate } from '@/hooks/useTranslate';
import type { Translate } from '@/lib/i18n';
import { askToConfirm, showToast } from '@/stores/overlays';
import type { InvitationOutcome } from '@/types/company';
import { InvitationRow } from './InvitationRow';
import { InviteForm } from './InviteForm';

const summarize = (t: Translate, outcome: InvitationOutcome) =>
  (['mailed', 'unmailed', 'alreadyMembers'] as const)
    .filter((part) => outcome[part].length > 0)
    .map((part) => t(`company.invite.outcome.${part}`, { count: outcome[part].length }))
    .join(' ');

export function Invitations() {
  const t = useTranslate();
  const { api, trpc } = useServices();
  const invitations = useQuery(trpc.company.invitations.queryOptions());
  const [unmailed, setUnmailed] = useState<string[]>([]);

  const invite = useMutation(
    trpc.company.invite.mutationOptions({
      async onSuccess(outcome) {
        setUnmailed((earlier) => [...earlier.filter((email) => !outcome.mailed.includes(email)), ...outcome.unmailed]);
        showToast({ tone: outcome.unmailed.length > 0 ? 'bad' : 'good', message: summarize(t, outcome) });
        await invitations.refetch();
      },
    }),
  );

  const resend = (email: string) => invite.mutate({ emails: [email] }, { onError: showFailure });

  async function revoke(email: string) {
    const question = { title: t('admin.revoke.question', { email }), confirmLabel: t('admin.revoke.action') };
    if (!(await askToConfirm({ ...question, destructive: true }))) return;
    await api.company.revokeInvitation.mutate({ email }).catch(showFailure);
    await invitations.refetch();
  }

  return (
    <ScreenBody>
      <View>
        <SectionLabel>{t('company.invite.title')}</SectionLabel>
        <InviteForm onInvite={(emails) => invite.mutateAsync({ emails })} />
      </View>
      {invitations.isPending && <SkeletonRows count={2} />}
      {invitations.isLoadingError && <ErrorState error={invitations.error} onRetry={invitations.refetch} />}
      <RowGroup label={t('company.invite.waiting')}>
        {invitations.data?.map(({ email, expiresAt }) => (
          <InvitationRow
            key={email}
            email={email}
            expiresAt={expiresAt}
            hasFailed={unmailed.includes(email)}
            isSending={invite.isPending && invite.variables.emails.includes(email)}
            onResend={() => resend(email)}
            onRevoke={() => revoke(email)}
          />
        ))}
      </RowGroup>
    </ScreenBody>
  );
}
