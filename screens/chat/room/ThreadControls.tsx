import { View } from 'react-native';
import { Button } from '@/components/design-system/Button';
import { Chip } from '@/components/design-system/Chip';
import type { Icon } from '@/components/design-system/Glyph';
import { Spinner } from '@/components/design-system/Spinner';
import type { ThreadEdge } from '@/hooks/chat/useThreadWindow';
import { classes } from '@/lib/classes';

type MoreMessagesProps = { edge: ThreadEdge; label: string };

/** An end of the list, where further messages load. */
export function MoreMessages({ edge, label }: MoreMessagesProps) {
  return (
    <View className="h-12 items-center justify-center">
      {edge.hasMore && (edge.error ? <Button kind="link" label={label} onPress={edge.load} /> : <Spinner />)}
    </View>
  );
}

type JumpButtonProps = { at: 'top' | 'bottom'; icon: Icon; label: string; onPress(): void };

/** Floats over the thread. */
export function JumpButton({ at, ...chip }: JumpButtonProps) {
  return (
    <View className={classes('absolute self-center', at === 'top' ? 'top-0' : 'bottom-4')}>
      <Chip chosen {...chip} />
    </View>
  );
}
