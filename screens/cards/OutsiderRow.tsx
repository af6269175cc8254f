import { CheckRow } from '@/components/design-system/ChoiceRows';
import { ExternalTag } from '@/components/ExternalTag';
import { PersonAvatar } from '@/components/PersonAvatar';
import { affiliationOf } from '@/domain/names';
import type { Person } from '@/types/account';

type OutsiderRowProps = { person: Person; checked: boolean; onChange(checked: boolean): void };

export function OutsiderRow({ person, ...choice }: OutsiderRowProps) {
  return (
    <CheckRow
      label={person.displayName}
      detail={affiliationOf(person)}
      leading={<PersonAvatar person={person} />}
      tag={<ExternalTag />}
      {...choice}
    />
  );
}
