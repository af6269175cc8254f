import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/design-system/Button';
import { isErrorCode } from '@/constants/translations/errors';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useTranslate } from '@/hooks/useTranslate';
import { askToConfirm } from '@/stores/overlays';
import type { Unsent } from '@/stores/chat/unsent';
import { Bubble } from './Bubble';
import { DeliveryNote } from './DeliveryNote';

type UnsentRowProps = { unsent: Unsent };

export const UnsentRow = memo(function UnsentRow({ unsent: { clientId, text, failure } }: UnsentRowProps) {
  const t = useTranslate();
  const { queue } = useWorkspace().chat;
  const reason = isErrorCode(failure) && failure !== 'unreachable' && t(`errors.${failure}`);

  async function discard() {
    const question = {
      title: t('chat.status.discardQuestion'),
      confirmLabel: t('common.discard.confirm'),
      destructive: true,
    };
    if (await askToConfirm(question)) await queue.remove(clientId);
  }

  return (
    <View testID="message" className="gap-1 px-4 pt-1">
      <Bubble isOwn text={text} />
      {failure ? (
        <DeliveryNote
          icon={CircleAlert}
          tone="bad"
          text={[t('chat.status.failed'), reason].filter(Boolean).join(' · ')}
        >
          <Button kind="link" label={t('common.retry')} onPress={() => queue.retry(clientId)} />
          <Button kind="link" label={t('common.discard.confirm')} onPress={discard} />
        </DeliveryNote>
      ) : (
        <DeliveryNote icon={Clock} text={t('chat.status.sending')} />
      )}
    </View>
  );
});
