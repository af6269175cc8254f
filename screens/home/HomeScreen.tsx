import moment from 'moment';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { CompactBar } from '@/components/design-system/CompactBar';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useUser } from '@/contexts/WorkspaceContext';
import { useNow } from '@/hooks/useNow';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/lib/dates';
import { ScanButton } from '../account/qr/ScanButton';
import { InvitePrompt } from './InvitePrompt';
import { UnreadCard } from './UnreadCard';
import { WeatherCard } from './WeatherCard';

function partOfDay(now: number) {
  const hour = moment(now).hour();
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function HomeScreen() {
  const t = useTranslate();
  const now = useNow();
  const user = useUser();

  return (
    <Screen>
      <CompactBar title={formatDate(t, now, 'longDay')} actions={<ScanButton />} />
      <OfflineBanner />
      <ScreenBody>
        <View>
          <AppText variant="title">{t(`home.greeting.${partOfDay(now)}`, { name: user.displayName })}</AppText>
          <AppText variant="control" tone="secondary">
            {user.companyName}
          </AppText>
        </View>
        <InvitePrompt />
        <View className="flex-row gap-3">
          <UnreadCard />
          <WeatherCard />
        </View>
      </ScreenBody>
    </Screen>
  );
}
