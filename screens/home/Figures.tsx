import { View } from 'react-native';
import { useWeather } from '@/hooks/account/useWeather';
import { UnreadCard } from './UnreadCard';
import { WeatherCard, WeatherOffer } from './WeatherCard';

type FiguresProps = { serverHasWeather: boolean };

/** Unread chats, and beside them the weather or, while the user has not decided on their location, an offer of it. */
export function Figures({ serverHasWeather }: FiguresProps) {
  const { weather, askForLocation } = useWeather();
  const offer = serverHasWeather ? askForLocation : undefined;
  return (
    <View className="flex-row gap-3">
      <UnreadCard isAlone={!offer && !weather} />
      {offer && <WeatherOffer onAccept={offer} />}
      {weather && <WeatherCard weather={weather} />}
    </View>
  );
}
