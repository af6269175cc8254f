import { ActionPair } from '@/components/design-system/ActionPair';
import { SwitchRow } from '@/components/design-system/ChoiceRows';
import { CompactBar } from '@/components/design-system/CompactBar';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Screen, ScreenBody, ScreenFooter } from '@/components/design-system/Screen';
import { FormFailure } from '@/components/form/FormFailure';
import { TextField } from '@/components/form/TextField';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/stores/overlays';
import { profileSchema } from '@/types/account';
import { ProfilePhoto } from './ProfilePhoto';

export function ProfileScreen() {
  const t = useTranslate();
  const user = useUser();
  const { api, account } = useServices();
  const goBack = useGoBack('/more');

  const form = useSchemaForm({
    schema: profileSchema,
    initialValues: {
      displayName: user.displayName,
      title: user.title ?? '',
      phone: user.phone ?? '',
      phoneSharedOutside: user.phoneSharedOutside,
    },
    async onSubmit(profile) {
      await account.updateUser(await api.account.updateProfile.mutate(profile));
      showToast({ tone: 'good', message: t('account.profile.saved') });
      guard.lift();
      goBack();
    },
  });
  const guard = useLeaveGuard(form.dirty);

  return (
    <Screen>
      <CompactBar title={t('account.profile.title')} onBack={goBack} />
      <OfflineBanner />
      <ScreenBody>
        <ProfilePhoto />
        <TextField form={form} name="displayName" label={t('account.profile.name')} autoComplete="name" />
        <TextField form={form} name="title" label={t('account.profile.jobTitle')} autoComplete="organization-title" />
        <TextField form={form} name="phone" label={t('account.profile.phone')} inputMode="tel" autoComplete="tel" />
        <RowGroup>
          <SwitchRow
            label={t('account.profile.sharePhone')}
            detail={t('account.profile.sharePhoneDetail')}
            checked={form.values.phoneSharedOutside}
            onChange={(checked) => void form.setFieldValue('phoneSharedOutside', checked)}
          />
        </RowGroup>
      </ScreenBody>
      <ScreenFooter>
        <FormFailure form={form} />
        <ActionPair
          onCancel={goBack}
          action={{ label: t('common.save'), busy: form.isSubmitting, onPress: form.submitForm }}
        />
      </ScreenFooter>
    </Screen>
  );
}
