import Languages from 'lucide-react-native/icons/languages';
import { Button } from '@/components/design-system/Button';
import { useTranslate } from '@/hooks/useTranslate';
import { usePreferences } from '@/stores/preferences';

/** For those who have yet to sign in, and so cannot reach the settings. */
export function LanguageSwitch() {
  const t = useTranslate();
  const language = t.language === 'en' ? 'ko' : 'en';
  return (
    <Button
      kind="link"
      icon={Languages}
      label={t(`settings.display.languages.${language}`)}
      onPress={() => usePreferences.setState({ language })}
    />
  );
}
