import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/design-system/AppText';
import { IconButton } from '@/components/design-system/IconButton';
import { LIMITS } from '@/constants/limits';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useTranslate } from '@/hooks/useTranslate';
import { haptic } from '@/lib/haptics';
import { showToast } from '@/stores/overlays';
import { messageTextSchema } from '@/types/chat';
import { countCharacters, errorCodeOf } from '@/types/fields';
import { ComposerInput } from './ComposerInput';

const COUNT_SHOWN_FROM = LIMITS.messageLength * 0.9;

type ComposerProps = { roomId: string };

export function Composer({ roomId }: ComposerProps) {
  const t = useTranslate();
  const { bottom } = useSafeAreaInsets();
  const { queue } = useWorkspace().chat;
  const [draft, setDraft] = useState('');
  const text = messageTextSchema.safeParse(draft);
  const length = countCharacters(draft.trim());
  const problem = length > 0 && text.error && t(`errors.${errorCodeOf(text.error.issues[0])}`);

  function send() {
    if (!text.success) return;
    haptic('press');
    setDraft('');
    queue.enqueue({ roomId, text: text.data }).catch((error: unknown) => {
      setDraft((typedSince) => draft + typedSince);
      showToast({ tone: 'bad', message: t.failure(error) });
    });
  }

  return (
    <View className="border-t border-outline bg-card" style={{ paddingBottom: bottom }}>
      {(!!problem || length >= COUNT_SHOWN_FROM) && (
        <AppText
          role={problem ? 'alert' : undefined}
          variant="caption"
          tone={problem ? 'bad' : 'secondary'}
          className="px-4 pt-2 text-right"
        >
          {[problem, `${length} / ${LIMITS.messageLength}`].filter(Boolean).join(' · ')}
        </AppText>
      )}
      <View className="flex-row items-end gap-2 p-3">
        <View className="flex-1 rounded-chip border border-outline bg-page web:focus-within:border-link">
          <ComposerInput
            label={t('chat.composer.label')}
            placeholder={t('chat.composer.label')}
            value={draft}
            onChangeText={setDraft}
            onSend={send}
            className="max-h-36 min-h-[42px] px-4 py-2.5"
          />
        </View>
        <IconButton kind="filled" icon={Send} label={t('chat.composer.send')} disabled={!text.success} onPress={send} />
      </View>
    </View>
  );
}
