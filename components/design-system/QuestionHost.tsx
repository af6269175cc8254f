import { useOverlays } from '@/stores/overlays';
import { ActionPair } from './ActionPair';
import { AppText } from './AppText';
import { Sheet } from './Sheet';

/** Shows what `askToConfirm` asks. */
export function QuestionHost() {
  const question = useOverlays((overlays) => overlays.question);
  if (!question) return null;

  const { title, message, confirmLabel, destructive, answer } = question;
  const decline = () => answer(false);
  const footer = (
    <ActionPair
      onCancel={decline}
      action={{ label: confirmLabel, kind: destructive ? 'destructive' : 'filled', onPress: () => answer(true) }}
    />
  );
  return (
    <Sheet title={title} onClose={decline} footer={footer}>
      {!!message && (
        <AppText tone="secondary" className="px-4">
          {message}
        </AppText>
      )}
    </Sheet>
  );
}
