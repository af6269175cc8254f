import { bilingual } from '../bilingual';

export const clients = bilingual({
  en: {
    not_a_business: 'Only a business can be a client',
    client_not_shared: 'Share this client with the company first',
    member_still_active: 'Deactivate this member first',
  },
  ko: {
    not_a_business: '사업자만 거래처로 지정할 수 있습니다',
    client_not_shared: '먼저 이 거래처를 회사에 공유하세요',
    member_still_active: '먼저 이 구성원을 비활성화하세요',
  },
});
