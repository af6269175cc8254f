import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { AppText } from '@/components/design-system/AppText';
import { Button } from '@/components/design-system/Button';
import { FormFailure } from '@/components/form/FormFailure';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { deviceTimeZone } from '@/lib/dates';
import { companyDetailsSchema, type CompanyDetails } from '@/types/company';
import { CompanyFields } from './CompanyFields';

/** The clock says more than the language does: many people in Seoul keep their browser in American English. */
function likelyRegion(regions: string[], timeZone: string) {
  // Not every browser knows a region's zones.
  const zonesOf = (region: string) => new Intl.Locale('und', { region }).getTimeZones?.();
  return regions.find((region) => zonesOf(region)?.includes(timeZone)) ?? getLocales()[0].regionCode ?? '';
}

type NewCompanyFormProps = {
  /** An invitation stands above it, so it starts folded away. */
  isSecondChoice: boolean;
  regions: string[];
  onSubmit(details: CompanyDetails): Promise<void>;
};

export function NewCompanyForm({ isSecondChoice, regions, onSubmit }: NewCompanyFormProps) {
  const t = useTranslate();
  const [isFolded, setIsFolded] = useState(isSecondChoice);
  const timeZone = deviceTimeZone();
  const [region] = useState(() => likelyRegion(regions, timeZone));
  const form = useSchemaForm({
    schema: companyDetailsSchema,
    initialValues: { name: '', businessNumber: '', region, timeZone },
    fieldOf: { invalid_region: 'region' },
    onSubmit,
  });

  if (isFolded) return <Button kind="outlined" label={t('company.setup.create')} onPress={() => setIsFolded(false)} />;
  return (
    <>
      <AppText role="heading" aria-level={2} variant="heading" className="pt-2">
        {t('company.setup.create')}
      </AppText>
      <CompanyFields form={form} regions={regions} />
      <FormFailure form={form} />
      <Button label={t('company.setup.createAction')} busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
