import { useEffect, useEffectEvent } from 'react';
import { AppText } from '@/components/design-system/AppText';
import { Card } from '@/components/design-system/Card';
import { CompactBar } from '@/components/design-system/CompactBar';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { Segments, type Option } from '@/components/design-system/Segments';
import { OfflineBanner } from '@/components/OfflineBanner';
import { LANGUAGES } from '@/constants/translations/bilingual';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/stores/overlays';
import { usePreferences, type Preferences } from '@/stores/preferences';

const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;
const WEEK_STARTS = ['sunday', 'monday'] as const;

type ChoiceName = 'language' | 'appearance' | 'weekStart';
type ChoiceCardProps<Name extends ChoiceName> = { name: Name; options: Option<Preferences[Name]>[]; hint?: string };

function ChoiceCard<Name extends ChoiceName>({ name, options, hint }: ChoiceCardProps<Name>) {
  const t = useTranslate();
  const value = usePreferences((preferences) => preferences[name]);
  const label = t(`settings.display.${name}`);
  return (
    <Card className="gap-3">
      <AppText variant="label">{label}</AppText>
      <Segments
        label={label}
        options={options}
        value={value}
        onChange={(chosen) => usePreferences.setState({ [name]: chosen })}
      />
      {!!hint && (
        <AppText variant="detail" tone="secondary">
          {hint}
        </AppText>
      )}
    </Card>
  );
}

/** Makes the language on this screen the one in which the server writes to the user. */
function useLanguageForMail() {
  const t = useTranslate();
  const user = useUser();
  const { api, account } = useServices();

  const save = useEffectEvent(async () => {
    if (user.language === t.language) return;
    try {
      await account.updateUser(await api.account.updateProfile.mutate({ language: t.language }));
    } catch {
      showToast({ tone: 'bad', message: t('settings.display.mailUnchanged') });
    }
  });
  useEffect(() => void save(), [t.language]);
}

export function DisplayScreen() {
  const t = useTranslate();
  const goBack = useGoBack('/more');
  useLanguageForMail();

  return (
    <Screen>
      <CompactBar title={t('settings.display.title')} onBack={goBack} />
      <OfflineBanner />
      <ScreenBody>
        <ChoiceCard
          name="language"
          hint={t('settings.display.languageHint')}
          options={LANGUAGE_CHOICES.map((value) => ({ value, label: t(`settings.display.languages.${value}`) }))}
        />
        <ChoiceCard
          name="appearance"
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.display.appearances.${value}`) }))}
        />
        <ChoiceCard
          name="weekStart"
          options={WEEK_STARTS.map((value) => ({ value, label: t(`settings.display.weekStarts.${value}`) }))}
        />
      </ScreenBody>
    </Screen>
  );
}
