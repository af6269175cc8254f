import { useMutation, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { SwitchRow } from '@/components/design-system/ChoiceRows';
import { ErrorState } from '@/components/design-system/ErrorState';
import { RowGroup } from '@/components/design-system/RowGroup';
import { ScreenBody } from '@/components/design-system/Screen';
import { SectionLabel } from '@/components/design-system/SectionLabel';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { useServices } from '@/contexts/ServicesContext';
import { showFailure } from '@/hooks/showFailure';
import { useTranslate } from '@/hooks/useTranslate';
import { askToConfirm } from '@/stores/overlays';
import { CompanyProfileForm } from './CompanyProfileForm';
import { DeleteCompany } from './DeleteCompany';

export function CompanySettings() {
  const t = useTranslate();
  const { trpc } = useServices();
  const profile = useQuery(trpc.company.profile.queryOptions());
  const setExternalChat = useMutation(
    trpc.company.setExternalChat.mutationOptions({
      onSuccess: () => profile.refetch(),
      onError: showFailure,
    }),
  );

  async function switchExternalChat(enabled: boolean) {
    const question = {
      title: t('admin.company.switchOff.question'),
      message: t('admin.company.switchOff.effect'),
      confirmLabel: t('admin.company.switchOff.action'),
      destructive: true,
    };
    if (enabled || (await askToConfirm(question))) setExternalChat.mutate({ enabled });
  }

  if (profile.isPending) return <SkeletonRows className="w-full max-w-2xl self-center p-4" />;
  if (profile.isLoadingError) return <ErrorState error={profile.error} onRetry={profile.refetch} />;
  const { company, regions, canDelete } = profile.data;
  const { externalChat, ...details } = company;
  return (
    <ScreenBody>
      <View>
        <SectionLabel>{t('admin.company.profile')}</SectionLabel>
        <CompanyProfileForm
          key={JSON.stringify(details)}
          details={details}
          regions={regions}
          onSaved={profile.refetch}
        />
      </View>
      <RowGroup label={t('admin.company.otherCompanies')}>
        <SwitchRow
          label={t('admin.company.externalChat')}
          detail={t('admin.company.externalChatDetail')}
          checked={setExternalChat.isPending ? setExternalChat.variables.enabled : externalChat}
          onChange={switchExternalChat}
        />
      </RowGroup>
      {canDelete && <DeleteCompany />}
    </ScreenBody>
  );
}
