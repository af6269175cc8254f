import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { FadedCard } from '@/components/design-system/Card';
import type { Icon } from '@/components/design-system/Glyph';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Touchable } from '@/components/design-system/Touchable';
import { useTranslate } from '@/hooks/useTranslate';
import type { Weather } from '@/types/weather';
import { FigureCard } from './FigureCard';

const ICONS: Record<Weather['condition'], Icon> = {
  clear: Sun,
  partlyCloudy: CloudSun,
  cloudy: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  rain: CloudRain,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
};

export function WeatherOffer({ onAccept }: { onAccept(): void }) {
  const t = useTranslate();
  return (
    <Touchable label={t('weather.show')} onPress={() => onAccept()} className="flex-1">
      <FadedCard className="grow items-center justify-center gap-2">
        <IconDisc icon={MapPin} size={44} />
        <AppText variant="label" tone="link" className="text-center">
          {t('weather.show')}
        </AppText>
      </FadedCard>
    </Touchable>
  );
}

export function WeatherCard({ weather }: { weather: Weather }) {
  const t = useTranslate();
  const { temperature, condition, place } = weather;
  return (
    <View accessible className="flex-1">
      <FigureCard
        icon={ICONS[condition]}
        tone="caution"
        figure={`${Math.round(temperature)}°`.replace('-', '−')}
        caption={`${t(`weather.conditions.${condition}`)} · ${place}`}
      />
    </View>
  );
}
