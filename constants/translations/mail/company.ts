import { bilingual } from '../bilingual';

export const company = bilingual({
  en: {
    invitation: {
      subject: '%{inviter} invites you to %{company} on Madang',
      text: '%{inviter} (%{inviterEmail}) invites you to join %{company} on Madang.\n\nCreate your account with this address, then press Join:\n%{link}\n\nThe invitation lasts 7 days. An account belongs to one company: if this address is in another already, ask to be invited at a different one.\n\nIf the phone app asks for a server, enter %{site}',
    },
  },
  ko: {
    invitation: {
      subject: '%{inviter} 님이 마당의 %{company}에 초대했습니다',
      text: '%{inviter}(%{inviterEmail}) 님이 마당의 %{company}에 초대했습니다.\n\n이 주소로 계정을 만든 다음 합류를 누르세요.\n%{link}\n\n초대는 7일 동안 유효합니다. 계정은 한 회사에만 속할 수 있으므로, 이 주소가 이미 다른 회사에 속해 있다면 다른 주소로 초대를 요청하세요.\n\n휴대폰 앱이 서버를 물으면 이 주소를 입력하세요: %{site}',
    },
  },
});
