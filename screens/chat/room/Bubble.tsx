import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { classes } from '@/lib/classes';

type BubbleProps = { text: string; isOwn: boolean };

export function Bubble({ text, isOwn }: BubbleProps) {
  return (
    <View
      className={classes(
        'max-w-[85%] rounded-control px-3 py-2.5',
        isOwn ? 'self-end bg-filled' : 'self-start bg-card',
      )}
    >
      <AppText tone={isOwn ? 'on-filled' : 'main'}>{text}</AppText>
    </View>
  );
}
