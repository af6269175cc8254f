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
  const organizer = createdBy === user.id ? undefined : people.find(({ id }) => id === createdBy);

  return (
    <>
      <RowGroup label={t('calendar.event.invited', { count: responses.length })}>
        {people.map((person) => {
          const answer = responses.find(({ userId }) => userId === person.id)?.answer;
          const tag = answer && <Tag tone={TONES[answer]} label={t(`calendar.answers.${answer}`)} />;
          return tag && <PersonRow key={person.id} person={person} trailing={tag} />;
        })}
      </RowGroup>
      <RowGroup label={t('calendar.event.organizer')}>{organizer && <PersonRow person={organizer} />}</RowGroup>
    </>
  );
}
