import { Row, type RowProps } from '@/components/design-system/Row';
import { ExternalTag } from '@/components/ExternalTag';
import { PersonAvatar } from '@/components/PersonAvatar';
import { useUser } from '@/contexts/WorkspaceContext';
import { isExternal } from '@/domain/chat/rooms';
import { affiliationOf } from '@/domain/names';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/types/account';

type PersonRowProps = Omit<RowProps, 'label'> & { person: Person };

export function PersonRow({ person, ...row }: PersonRowProps) {
  const t = useTranslate();
  const user = useUser();
  const isOutsider = isExternal(person, user);
  return (
    <Row
      label={person.id === user.id ? t('common.you') : person.displayName}
      detail={isOutsider ? affiliationOf(person) : undefined}
      leading={<PersonAvatar person={person} />}
      tag={isOutsider && <ExternalTag />}
      {...row}
    />
  );
}
