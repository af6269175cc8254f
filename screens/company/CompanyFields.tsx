import type { FormikProps } from 'formik';
import { useMemo } from 'react';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useTranslate } from '@/hooks/useTranslate';
import type { CompanyDetails } from '@/types/company';

type CompanyFieldsProps = { form: FormikProps<CompanyDetails>; regions: string[] };

/** For the web site only: the phones' JavaScript engine has neither of these Intl lists. */
export function CompanyFields({ form, regions }: CompanyFieldsProps) {
  const t = useTranslate();
  const initialZone = form.initialValues.timeZone;

  const regionOptions = useMemo(() => {
    const names = new Intl.DisplayNames(t.language, { type: 'region' });
    return regions
      .map((value) => ({ value, label: names.of(value) ?? value }))
      .sort((a, b) => a.label.localeCompare(b.label, t.language));
  }, [regions, t.language]);

  const zoneOptions = useMemo(() => {
    const zones = new Set([initialZone, ...Intl.supportedValuesOf('timeZone')]);
    return [...zones].map((value) => ({ value, label: value.replaceAll('_', ' ') }));
  }, [initialZone]);

  return (
    <>
      <TextField form={form} name="name" label={t('company.name')} autoComplete="organization" />
      <TextField
        form={form}
        name="businessNumber"
        label={t('company.businessNumber')}
        hint={t('company.businessNumberHint')}
        inputMode="numeric"
      />
      <SelectField
        form={form}
        name="region"
        label={t('company.region')}
        hint={t('company.regionHint')}
        options={regionOptions}
      />
      <SelectField form={form} name="timeZone" label={t('company.timeZone')} options={zoneOptions} />
    </>
  );
}
