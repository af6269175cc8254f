import { useState } from 'react';
import { Sheet } from '@/components/design-system/Sheet';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/types/account';
import { MemberMenu } from './MemberMenu';
import { Members } from './Members';

type MembersSheetProps = { roomId: string; onClose(): void };

/** A member's menu takes the sheet's place or, on a desktop, opens over it. */
export function MembersSheet({ roomId, onClose }: MembersSheetProps) {
  const t = useTranslate();
  const isWide = useIsWide();
  const [member, setMember] = useState<Person | null>(null);

  return (
    <>
      {(isWide || !member) && (
        <Sheet title={t('chat.members.title')} onClose={onClose}>
          <Members roomId={roomId} onChoose={setMember} />
        </Sheet>
      )}
      {member && <MemberMenu roomId={roomId} member={member} onClose={isWide ? () => setMember(null) : onClose} />}
    </>
  );
}
