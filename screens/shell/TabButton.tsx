import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { CountBadge } from '@/components/design-system/CountBadge';
import { Glyph } from '@/components/design-system/Glyph';
import { Touchable } from '@/components/design-system/Touchable';
import { useChat } from '@/hooks/chat/useChat';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { countUnreadMessages } from '@/stores/chat/state';
import type { Tab } from './tabs';

type TabButtonProps = { tab: Tab; isActive: boolean; onPress(): void; className: string };

export function TabButton({ tab, isActive, onPress, className }: TabButtonProps) {
  const t = useTranslate();
  const count = useChat((state) => (tab.route === 'chats' ? countUnreadMessages(state) : 0));
  const tone = isActive ? 'link' : 'quiet';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      label={count > 0 ? `${t(tab.label)}, ${t('chat.unread', { count })}` : t(tab.label)}
      onPress={onPress}
      className={classes('min-h-16 items-center justify-center gap-1', className)}
    >
      <View>
        <Glyph icon={tab.icon} tone={tone} size={24} />
        <View className="absolute -top-2 left-3 w-10 flex-row">
          <CountBadge urgent count={count} />
        </View>
      </View>
      <AppText variant="caption" tone={tone} weight={isActive ? 'semibold' : 'regular'} maxFontSizeMultiplier={1.2}>
        {t(tab.label)}
      </AppText>
    </Touchable>
  );
}
