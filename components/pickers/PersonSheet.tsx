import type { Person } from '@/types/account';
import { PersonAvatar } from '../PersonAvatar';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';

type PersonSheetProps = Omit<OptionSheetProps<string>, 'options'> & {
  people: Pick<Person, 'id' | 'displayName' | 'email' | 'photoUrl'>[];
};

/** Picks one of these people by id. Their addresses tell namesakes apart. */
export function PersonSheet({ people, ...sheet }: PersonSheetProps) {
  const options = people.map((person) => ({
    value: person.id,
    label: person.displayName,
    detail: person.email,
    leading: <PersonAvatar person={person} />,
  }));
  return <OptionSheet options={options} {...sheet} />;
}
