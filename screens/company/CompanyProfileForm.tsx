import { Button } from '@/components/design-system/Button';
import { Card } from '@/components/design-system/Card';
import { FormFailure } from '@/components/form/FormFailure';
import { useServices } from '@/contexts/ServicesContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/stores/overlays';
import { companyDetailsSchema, type CompanyDetails } from '@/types/company';
import { CompanyFields } from './CompanyFields';

type CompanyProfileFormProps = { details: CompanyDetails; regions: string[]; onSaved(): Promise<unknown> };

export function CompanyProfileForm({ details, regions, onSaved }: CompanyProfileFormProps) {
  const t = useTranslate();
  const { api } = useServices();
  const form = useSchemaForm({
    schema: companyDetailsSchema,
    initialValues: details,
    fieldOf: { invalid_region: 'region' },
    async onSubmit(changed) {
      await api.company.update.mutate(changed);
      showToast({ tone: 'good', message: t('admin.company.saved') });
      await onSaved();
    },
  });
  useLeaveGuard(form.dirty);

  return (
    <Card className="gap-3">
      <CompanyFields form={form} regions={regions} />
      <FormFailure form={form} />
      <Button label={t('common.save')} disabled={!form.dirty} busy={form.isSubmitting} onPress={form.submitForm} />
    </Card>
  );
}
