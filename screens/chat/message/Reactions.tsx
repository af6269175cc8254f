import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Chip } from '@/components/design-system/Chip';
import { Touchable } from '@/components/design-system/Touchable';
import { useReact } from '@/hooks/chat/useReact';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { REACTION_EMOJIS, type Message } from '@/types/chat';

type ReactionsProps = { message: Message };

/** The reactions under a message. Pressing one joins it, or takes one's own back. */
export function Reactions({ message }: ReactionsProps) {
  const { isOn, toggle } = useReact(message);
  return (
    <View className="max-w-full flex-row flex-wrap gap-x-1">
      {message.reactions?.map(({ emoji, userIds }) => (
        <Chip
          key={emoji}
          label={`${emoji} ${userIds.length}`}
          chosen={isOn(emoji)}
          aria-pressed={isOn(emoji)}
          onPress={() => toggle(emoji)}
        />
      ))}
    </View>
  );
}

export function ReactionPicker({ message, onPicked }: ReactionsProps & { onPicked(): void }) {
  const t = useTranslate();
  const { isOn, toggle } = useReact(message);
  return (
    <View className="flex-row justify-between px-4 pb-2">
      {REACTION_EMOJIS.map((emoji) => (
        <Touchable
          key={emoji}
          label={t('chat.message.react', { emoji })}
          aria-pressed={isOn(emoji)}
          onPress={() => {
            onPicked();
            toggle(emoji);
          }}
          className={classes(
            'h-11 w-11 items-center justify-center rounded-full border',
            isOn(emoji) ? 'border-link bg-wash' : 'border-inset bg-inset',
          )}
        >
          <AppText variant="lead" weight="regular" allowFontScaling={false}>
            {emoji}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
