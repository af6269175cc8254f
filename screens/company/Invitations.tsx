import { useMutation, useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/design-system/Button';
import { ErrorState } from '@/components/design-system/ErrorState';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { SectionLabel } from '@/components/design-system/SectionLabel';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { useServices } from '@/contexts/ServicesContext';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/lib/dates';
import type { Translate } from '@/lib/i18n';
import { showToast } from '@/stores/overlays';
import type { InvitationOutcome } from '@/types/company';
import { InviteForm } from './InviteForm';

const summarize = (t: Translate, outcome: InvitationOutcome) =>
  (['mailed', 'unmailed', 'alreadyMembers'] as const)
    .filter((part) => outcome[part].length > 0)
    .map((part) => t(`company.invite.outcome.${part}`, { count: outcome[part].length }))
    .join(' ');

export function Invitations() {
  const t = useTranslate();
  const { trpc } = useServices();
  const invitations = useQuery(trpc.company.invitations.queryOptions(undefined, { staleTime: 0 }));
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

  const resend = (email: string) =>
    invite.mutate({ emails: [email] }, { onError: (error) => showToast({ tone: 'bad', message: t.failure(error) }) });

  return (
    <>
      <View>
        <SectionLabel>{t('company.invite.title')}</SectionLabel>
        <InviteForm onInvite={(emails) => invite.mutateAsync({ emails })} />
      </View>
      {invitations.isPending && <SkeletonRows count={2} />}
      {invitations.isLoadingError && <ErrorState error={invitations.error} onRetry={invitations.refetch} />}
      <RowGroup label={t('company.invite.waiting')}>
        {invitations.data?.map(({ email, expiresAt }) => {
          const hasFailed = unmailed.includes(email);
          const isSending = invite.isPending && invite.variables.emails.includes(email);
          return (
            <Row
              key={email}
              label={email}
              detail={
                hasFailed
                  ? t('errors.mail_failed')
                  : t('company.invite.expires', { date: formatDate(t, expiresAt, 'shortDay') })
              }
              leading={hasFailed ? <IconDisc icon={MailX} tone="bad" /> : <IconDisc icon={Mail} />}
              trailing={
                <Button kind="link" label={t('common.resend')} busy={isSending} onPress={() => resend(email)} />
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
