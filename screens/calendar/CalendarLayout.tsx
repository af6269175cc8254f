import { usePathname } from 'expo-router';
import { View } from 'react-native';
import { PlainStack } from '@/components/SplitStack';
import { useIsWide } from '@/hooks/useIsWide';
import { classes } from '@/lib/classes';
import { Board } from './pages';

/** On a wide screen the calendar stays in view, and the tab's other screens open in a panel beside it. */
export function CalendarLayout() {
  const isWide = useIsWide();
  const panelWidth = usePathname().startsWith('/calendar/') ? 'w-[400px]' : 'w-[290px]';
  return (
    <View className="flex-1 flex-row">
      {isWide && (
        <View className="flex-1">
          <Board />
        </View>
      )}
      <View className={isWide ? classes('border-l border-outline', panelWidth) : 'flex-1'}>
        <PlainStack />
      </View>
    </View>
  );
}
