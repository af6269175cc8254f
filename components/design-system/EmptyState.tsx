import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { Icon } from './Glyph';
import { IconDisc } from './IconDisc';

// Below this height the large disc would push the button out of view.
const SHORT_SCREEN = 700;

type EmptyStateProps = { icon: Icon; title: string; message: string; action?: ButtonProps };

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-4 p-6"
    >
      <IconDisc icon={icon} tone="quiet" size={isShort ? 64 : 112} />
      <View className="w-full max-w-xs gap-2">
        <AppText role="heading" aria-level={2} variant="heading" className="text-center web:text-balance">
          {title}
        </AppText>
        <AppText tone="secondary" className="text-center web:text-balance">
          {message}
        </AppText>
      </View>
      {action && <Button {...action} />}
    </ScrollView>
  );
}
