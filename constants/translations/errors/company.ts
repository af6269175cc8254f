import { bilingual } from '../bilingual';

export const company = bilingual({
  en: {
    admins_only: 'Only an admin can do that',
    invalid_region: 'Choose a country or region',
    not_invited: 'That invitation has expired or was withdrawn',
    too_many_invitations: 'Invite up to 200 people at a time',
  },
  ko: {
    admins_only: '관리자만 할 수 있습니다',
    invalid_region: '국가 또는 지역을 선택하세요',
    not_invited: '만료되었거나 취소된 초대입니다',
    too_many_invitations: '한 번에 200명까지 초대할 수 있습니다',
  },
});
