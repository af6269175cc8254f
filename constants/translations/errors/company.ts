import { bilingual } from '../bilingual';

export const company = bilingual({
  en: {
    admins_only: 'Only an admin can do that',
    last_admin: 'A company needs an admin. Make someone else an admin first',
    member_deactivated: 'Reactivate this member first',
    invalid_successor: 'Choose another active colleague as the successor',
    company_has_members: 'Only a company with no other members can be deleted',
    founders_only: 'On this server you can only join a company that has invited you',
    invitation_gone: 'That invitation has already been used or withdrawn',
    invalid_region: 'Choose a country or region',
    not_invited: 'That invitation has expired or was withdrawn',
    too_many_invitations: 'Invite up to 200 people at a time',
  },
  ko: {
    admins_only: '관리자만 할 수 있습니다',
    last_admin: '회사에는 관리자가 있어야 합니다. 먼저 다른 구성원을 관리자로 지정하세요',
    member_deactivated: '먼저 이 구성원을 다시 활성화하세요',
    invalid_successor: '활성 상태인 다른 동료를 후임자로 선택하세요',
    company_has_members: '다른 구성원이 없는 회사만 삭제할 수 있습니다',
    founders_only: '이 서버에서는 초대받은 회사에만 합류할 수 있습니다',
    invitation_gone: '이미 사용되었거나 취소된 초대입니다',
    invalid_region: '국가 또는 지역을 선택하세요',
    not_invited: '만료되었거나 취소된 초대입니다',
    too_many_invitations: '한 번에 200명까지 초대할 수 있습니다',
  },
});
