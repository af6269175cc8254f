import { ContactAvatar } from '@/components/contacts/ContactAvatar';
import { Row } from '@/components/design-system/Row';
import { useRoom } from '@/hooks/chat/useChat';
import { useTie, useTying } from '@/hooks/clients/useTie';
import { useOpenInTab } from '@/hooks/useOpenInTab';
import { useTranslate } from '@/hooks/useTranslate';
import { askToConfirm } from '@/stores/overlays';
import type { Subject } from '@/types/clients';
import type { Contact } from '@/types/contacts/contact';
import { ClientChoice } from './ClientChoice';

type TiedClientProps = { subject: Subject; readOnly?: boolean; onLeave?(): void };

/** The client of a room, an event or a person. */
export function TiedClient({ subject, readOnly, onLeave }: TiedClientProps) {
  const t = useTranslate();
  const open = useOpenInTab();
  const tie = useTying();
  const { client, suggested, isPending } = useTie(subject);
  const sort = useRoom(subject.id)?.type ?? subject.kind;
  const handover = sort === 'group' || sort === 'event' ? ` ${t(`clients.tie.${sort}`)}` : '';
  const effect = t('clients.tie.hidden') + handover;
  if (isPending) return null;

  async function accept({ id, name }: Contact) {
    const question = {
      title: t('clients.tie.question', { name }),
      message: effect,
      confirmLabel: t('clients.tie.confirm'),
    };
    if (await askToConfirm(question)) await tie(subject, id);
  }

  function openClient({ id }: Contact) {
    onLeave?.();
    open(`/contacts/${id}`);
  }

  const suggestion = suggested && (
    <Row
      label={t('clients.tie.suggested', { name: suggested.name })}
      detail={t('clients.tie.why')}
      tone="link"
      leading={<ContactAvatar contact={suggested} />}
      onPress={() => void accept(suggested)}
    />
  );

  return (
    <ClientChoice
      client={client}
      effect={effect}
      suggestion={suggestion}
      onOpen={openClient}
      onChange={readOnly ? undefined : (chosen) => void tie(subject, chosen?.id ?? null)}
    />
  );
}
