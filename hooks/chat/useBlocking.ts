import { useServices } from '@/contexts/ServicesContext';
import { askToConfirm } from '@/stores/overlays';
import type { Person } from '@/types/account';
import { useAttempt } from '../useAttempt';
import { useTranslate } from '../useTranslate';
import { useChatChange } from './useChatChange';

export function useBlocking() {
  const t = useTranslate();
  const { trpc, queryClient } = useServices();
  const attempt = useAttempt();
  const change = useChatChange();

  async function setBlocked({ id }: Person, blocked: boolean) {
    await attempt(change((api) => api.blocks.set.mutate({ userId: id, blocked })));
    await queryClient.invalidateQueries(trpc.blocks.list.queryFilter());
  }

  async function block(person: Person) {
    const confirmed = await askToConfirm({
      title: t('chat.blocking.question', { name: person.displayName }),
      message: t('chat.blocking.effect'),
      confirmLabel: t('chat.blocking.block'),
      destructive: true,
    });
    if (confirmed) await setBlocked(person, true);
  }

  return { block, unblock: (person: Person) => setBlocked(person, false) };
}
