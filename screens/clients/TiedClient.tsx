import { ContactAvatar } from '@/components/contacts/ContactAvatar';
import { Row } from '@/components/design-system/Row';
import { useTieChoice } from '@/hooks/clients/useTieChoice';
import { useOpenInTab } from '@/hooks/useOpenInTab';
import { useTranslate } from '@/hooks/useTranslate';
import type { Subject } from '@/types/clients';
import { ClientChoice } from './ClientChoice';

type TiedClientProps = { subject: Subject; readOnly?: boolean };

/** The client of a room, an event or a person. */
export function TiedClient({ subject, readOnly }: TiedClientProps) {
  const t = useTranslate();
  const open = useOpenInTab();
  const { client, suggested, isPending, actionLabel, effect, change, acceptSuggested } = useTieChoice(subject);
  if (isPending) return null;

  const suggestion = suggested && (
    <Row
      label={t('clients.tie.suggested', { name: suggested.name })}
      detail={t('clients.tie.why')}
      tone="link"
      leading={<ContactAvatar contact={suggested} />}
      onPress={() => void acceptSuggested(suggested)}
    />
  );

  return (
    <ClientChoice
      client={client}
      actionLabel={actionLabel}
      effect={effect}
      suggestion={suggestion}
      onOpen={({ id }) => open(`/contacts/${id}`)}
      onChange={readOnly ? undefined : change}
    />
  );
}
