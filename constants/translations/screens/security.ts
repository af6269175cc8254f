import { bilingual } from '../bilingual';

export const security = bilingual({
  en: {
    title: 'Security',
    summary: 'Password, email and devices',
    currentPassword: 'Current password',
    password: {
      change: 'Change password',
      effect: 'Your other devices will be signed out.',
      done: 'Password changed',
    },
    email: {
      change: 'Change email',
      new: 'New email',
      effect: 'We will email a code to the new address.',
      done: 'You now sign in as %{email}',
    },
    devices: {
      title: 'Signed-in devices',
      name: '%{browser} on %{system}',
      unknownBrowser: 'Unknown browser',
      current: 'This device',
      lastUsed: 'Last used: %{when}',
      methods: { password: 'By password', qr: 'By QR code', lowerTrustQr: 'By QR code, lower trust' },
      question: 'Sign out %{device}?',
      effect: 'It loses access at once.',
    },
    deletion: {
      title: 'Delete my account',
      effect:
        'Your messages, the contacts that you shared and your events in other people’s calendars stay with %{company}, without your name.\n\nYour profile, private contacts and personal calendars are erased. If you are its only member, so is the company. This cannot be undone.',
      action: 'Delete account',
      done: 'Your account has been deleted',
    },
  },
  ko: {
    title: '보안',
    summary: '비밀번호, 이메일, 기기',
    currentPassword: '현재 비밀번호',
    password: { change: '비밀번호 변경', effect: '다른 기기에서는 로그아웃됩니다.', done: '비밀번호를 바꿨습니다' },
    email: {
      change: '이메일 변경',
      new: '새 이메일',
      effect: '새 주소로 인증 코드를 보내 드립니다.',
      done: '이제 %{email} 주소로 로그인합니다',
    },
    devices: {
      title: '로그인한 기기',
      name: '%{system}의 %{browser}',
      unknownBrowser: '알 수 없는 브라우저',
      current: '이 기기',
      lastUsed: '마지막 사용: %{when}',
      methods: { password: '비밀번호 로그인', qr: 'QR 로그인', lowerTrustQr: 'QR 로그인, 낮은 신뢰도' },
      question: '%{device}에서 로그아웃할까요?',
      effect: '그 기기의 접속이 바로 끊깁니다.',
    },
    deletion: {
      title: '내 계정 삭제',
      effect:
        '보낸 메시지, 회사와 공유한 연락처, 다른 사람의 캘린더에 만든 일정은 이름 없이 %{company}에 남습니다.\n\n프로필, 개인 연락처, 개인 캘린더는 지워집니다. 유일한 구성원이라면 회사도 삭제됩니다. 되돌릴 수 없습니다.',
      action: '계정 삭제',
      done: '계정을 삭제했습니다',
    },
  },
});
