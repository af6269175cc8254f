import { ScrollView, View } from 'react-native';
import { useIsShort } from '@/hooks/useIsShort';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { Icon } from './Glyph';
import { IconDisc } from './IconDisc';

type EmptyStateProps = { icon: Icon; title: string; message: string; action?: ButtonProps };

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  // On a short screen the large disc would push the button out of view.
  const isShort = useIsShort();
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
