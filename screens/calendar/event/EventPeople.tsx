import { RowGroup } from '@/components/design-system/RowGroup';
import { Tag } from '@/components/design-system/Tag';
import { useUser } from '@/contexts/WorkspaceContext';
import { useTranslate } from '@/hooks/useTranslate';
import type { CalendarEvent } from '@/types/calendar';
import { PersonRow } from '../PersonRow';

const TONES = { pending: 'secondary', accepted: 'good', declined: 'bad' } as const;

type EventPeopleProps = { event: CalendarEvent };

export function EventPeople({ event: { people, responses, createdBy } }: EventPeopleProps) {
  const t = useTranslate();
  const user = useUser();
  const personWith = (id: string) => people.find((person) => person.id === id);
  const organizer = createdBy === user.id ? undefined : personWith(createdBy);

  return (
    <>
      <RowGroup label={t('calendar.event.invited', { count: responses.length })}>
        {responses.map(({ userId, answer }) => {
          const person = personWith(userId);
          const tag = <Tag tone={TONES[answer]} label={t(`calendar.answers.${answer}`)} />;
          return person && <PersonRow key={userId} person={person} trailing={tag} />;
        })}
      </RowGroup>
      <RowGroup label={t('calendar.event.organizer')}>{organizer && <PersonRow person={organizer} />}</RowGroup>
    </>
  );
}
