import { bilingual } from '../bilingual';

export const company = bilingual({
  en: {
    invitation: {
      subject: '%{inviter} invites you to %{company} on Madang',
      text: '%{inviter} (%{inviterEmail}) invites you to join %{company} on Madang.\n\nCreate your account with this address, then choose the company:\n%{link}\n\nThe invitation lasts 7 days.',
    },
  },
  ko: {
    invitation: {
      subject: '%{inviter} 님이 마당의 %{company}에 초대했습니다',
      text: '%{inviter}(%{inviterEmail}) 님이 마당의 %{company}에 초대했습니다.\n\n이 주소로 계정을 만든 다음 회사를 선택하세요.\n%{link}\n\n초대는 7일 동안 유효합니다.',
    },
  },
});
