import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/design-system/Button';
import { FileRow } from '@/components/files/FileRow';
import { isErrorCode } from '@/constants/translations/errors';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { askToConfirm } from '@/stores/overlays';
import type { Unsent } from '@/stores/chat/unsent';
import { CardInMessage } from '../../cards/CardInMessage';
import { Bubble } from './Bubble';
import { DeliveryNote } from './DeliveryNote';
import { FileCard } from './FileCard';

type UnsentRowProps = { unsent: Unsent; opensRun?: boolean };

export const UnsentRow = memo(function UnsentRow({ unsent, opensRun }: UnsentRowProps) {
  const { clientId, roomId, text, extras, file, failure } = unsent;
  const t = useTranslate();
  const { queue, uploadProgress } = useWorkspace().chat;
  const progress = useStore(uploadProgress, (shares) => shares[clientId]);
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
    <View testID="message" className={classes('items-end gap-1 pb-0.5 pl-12 pr-4', opensRun ? 'pt-2.5' : 'pt-0.5')}>
      <Bubble isOwn content={{ roomId, text, ...extras }} />
      {extras?.card && <CardInMessage isOwn card={extras.card} roomId={roomId} />}
      {file && (
        <FileCard>
          <FileRow file={file} transfer={failure ? undefined : { progress }} onCancel={() => queue.remove(clientId)} />
        </FileCard>
      )}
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
