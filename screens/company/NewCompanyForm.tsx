import { getCalendars, getLocales } from 'expo-localization';
import { Button } from '@/components/design-system/Button';
import { FormFailure } from '@/components/form/FormFailure';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { companyDetailsSchema, type CompanyDetails } from '@/types/company';
import { CompanyFields } from './CompanyFields';

type NewCompanyFormProps = { regions: string[]; onSubmit(details: CompanyDetails): Promise<void> };

export function NewCompanyForm({ regions, onSubmit }: NewCompanyFormProps) {
  const t = useTranslate();
  const form = useSchemaForm({
    schema: companyDetailsSchema,
    initialValues: {
      name: '',
      businessNumber: '',
      region: getLocales()[0].regionCode ?? '',
      timeZone: getCalendars()[0].timeZone ?? 'UTC',
    },
    fieldOf: { invalid_region: 'region' },
    onSubmit,
  });

  return (
    <>
      <CompanyFields form={form} regions={regions} />
      <FormFailure form={form} />
      <Button label={t('company.setup.createAction')} busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
