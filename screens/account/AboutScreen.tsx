import Constants from 'expo-constants';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { CompactBar } from '@/components/design-system/CompactBar';
import { Glyph } from '@/components/design-system/Glyph';
import { Mark } from '@/components/design-system/Mark';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslate } from '@/hooks/useTranslate';

const CREDITS = [
  { part: 'weather', source: 'Open-Meteo.com · CC BY 4.0', url: 'https://open-meteo.com' },
  { part: 'places', source: 'GeoNames · CC BY 4.0', url: 'https://www.geonames.org' },
  { part: 'typeface', source: 'Pretendard · SIL OFL 1.1', url: 'https://github.com/orioncactus/pretendard' },
  { part: 'icons', source: 'Lucide · ISC', url: 'https://lucide.dev' },
] as const;

export function AboutScreen() {
  const t = useTranslate();
  const goBack = useGoBack('/more');
  const { account, device } = useServices();

  return (
    <Screen>
      <CompactBar title={t('settings.about.title')} onBack={goBack} />
      <ScreenBody>
        <View className="items-center gap-1 py-6">
          <Mark size={72} />
          <AppText variant="lead" className="pt-2">
            {t('common.appName')}
          </AppText>
          <AppText tone="secondary">
            {t('settings.about.version', { version: Constants.expoConfig?.version ?? '' })}
          </AppText>
        </View>
        <RowGroup>
          <Row label={t('settings.about.server')} detail={account.serverUrl} />
        </RowGroup>
        <RowGroup label={t('settings.about.credits')}>
          {CREDITS.map(({ part, source, url }) => (
            <Row
              key={part}
              role="link"
              label={t(`settings.about.${part}`)}
              detail={source}
              trailing={<Glyph icon={ExternalLink} tone="quiet" />}
              onPress={() => device.openInBrowser(url)}
            />
          ))}
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
