import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import type { Icon } from '@/components/design-system/Glyph';
import { IconButton } from '@/components/design-system/IconButton';
import { LIMITS } from '@/constants/limits';
import type { Composition } from '@/hooks/chat/useComposition';
import { useTranslate } from '@/hooks/useTranslate';
import { haptic } from '@/lib/haptics';
import type { Person } from '@/types/account';
import { messageTextSchema } from '@/types/chat';
import { countCharacters, errorCodeOf } from '@/types/fields';
import { ComposerInput } from './ComposerInput';
import { MentionChoices, useMentionChoices } from './MentionChoices';

const COUNT_SHOWN_FROM = LIMITS.messageLength * 0.9;

type TextBoxProps = {
  roomId: string;
  composition: Composition;
  action: { icon: Icon; label: string };
  /** The message being answered or edited. Choosing one puts the caret in the box. */
  subjectId?: string;
  onDropSubject(): void;
  leading?: ReactNode;
};

export function TextBox({ roomId, composition, action, subjectId, onDropSubject, leading }: TextBoxProps) {
  const t = useTranslate();
  const input = useRef<TextInput>(null);
  const [caret, setCaret] = useState(Infinity);
  const { typed, mayBeBlank } = composition;
  const text = messageTextSchema.safeParse(typed);
  const length = countCharacters(typed.trim());
  const problem = text.error && t(`errors.${errorCodeOf(text.error.issues[0])}`);
  const canSubmit = text.success && (length > 0 || mayBeBlank);
  const beforeCaret = typed.slice(0, caret);
  const choices = useMentionChoices(roomId, beforeCaret);

  useEffect(() => {
    if (subjectId) input.current?.focus();
  }, [subjectId]);

  function type(changed: string) {
    // Not every platform reports where typing has moved the caret.
    setCaret(beforeCaret.length + changed.length - typed.length);
    composition.type(changed);
  }

  function completeMention({ displayName: name }: Person) {
    type(`${beforeCaret.slice(0, beforeCaret.lastIndexOf('@'))}@${name} ${typed.slice(beforeCaret.length)}`);
    input.current?.focus();
  }

  function submit() {
    if (!canSubmit) return;
    haptic('press');
    composition.submit(text.data);
  }

  return (
    <>
      {choices.length > 0 && <MentionChoices choices={choices} onChoose={completeMention} />}
      {(!!problem || length >= COUNT_SHOWN_FROM) && (
        <AppText
          role={problem ? 'alert' : undefined}
          variant="caption"
          tone={problem ? 'bad' : 'secondary'}
          className="px-4 pt-2 text-right"
        >
          {[problem, `${length}/${LIMITS.messageLength}`].filter(Boolean).join(' · ')}
        </AppText>
      )}
      <View className="flex-row items-end gap-2 p-3">
        {leading}
        <View className="flex-1 rounded-chip border border-outline bg-page web:focus-within:border-link">
          <ComposerInput
            ref={input}
            label={t('chat.composer.label')}
            placeholder={t('chat.composer.label')}
            value={typed}
            onChangeText={type}
            onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
            onSend={() => (choices[0] ? completeMention(choices[0]) : submit())}
            onEscape={() => subjectId && onDropSubject()}
            className="max-h-36 min-h-[42px] px-4 py-2.5"
          />
        </View>
        <IconButton kind="filled" {...action} disabled={!canSubmit} onPress={submit} />
      </View>
    </>
  );
}
