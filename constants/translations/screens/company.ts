import { bilingual } from '../bilingual';

export const company = bilingual({
  en: {
    section: 'Company',
    name: 'Company name',
    businessNumber: 'Business number',
    businessNumberHint: '10 digits, with or without hyphens',
    region: 'Country or region',
    regionHint: 'Used to read phone numbers',
    timeZone: 'Time zone',
    setup: {
      invited: { title: 'Join your company', message: 'Your account, %{email}, is ready.' },
      founding: {
        title: 'Set up your company',
        message: 'If it uses Madang already, ask its admin to invite %{email}: the invitation appears here.',
      },
      waiting: {
        title: 'Waiting for an invitation',
        message: 'Ask your company’s admin to invite %{email}. The invitation appears here.',
      },
      invitedBy: 'Invited by %{email}',
      join: 'Join',
      create: 'Create a company',
      createAction: 'Create company',
      later: 'Finish later?',
      backToSignIn: 'Back to sign-in',
    },
    invite: {
      title: 'Invite colleagues',
      addresses: 'Email addresses',
      hint: 'One a line, or separated by commas. An invitation lasts 7 days.',
      unreadable: 'Check: %{entries}',
      action: 'Send invitations',
      waiting: 'Waiting to join',
      expires: 'Expires %{date}',
      outcome: {
        mailed: { one: '1 invitation sent.', other: '%{count} invitations sent.' },
        unmailed: { one: '1 email could not be sent.', other: '%{count} emails could not be sent.' },
        alreadyMembers: { one: '1 person is a member already.', other: '%{count} people are members already.' },
      },
    },
  },
  ko: {
    section: '회사',
    name: '회사 이름',
    businessNumber: '사업자등록번호',
    businessNumberHint: '숫자 10자리 (하이픈은 있어도 됩니다)',
    region: '국가 또는 지역',
    regionHint: '전화번호를 해석할 때 씁니다',
    timeZone: '시간대',
    setup: {
      invited: { title: '회사에 합류하세요', message: '%{email} 계정이 준비되었습니다.' },
      founding: {
        title: '회사 설정',
        message:
          '회사가 이미 마당을 쓰고 있다면 관리자에게 %{email} 주소로 초대를 요청하세요. 초대는 여기에 표시됩니다.',
      },
      waiting: {
        title: '초대를 기다리는 중',
        message: '회사 관리자에게 %{email} 주소로 초대를 요청하세요. 초대는 여기에 표시됩니다.',
      },
      invitedBy: '초대한 사람: %{email}',
      join: '합류',
      create: '새 회사 만들기',
      createAction: '회사 만들기',
      later: '나중에 할까요?',
      backToSignIn: '로그인 화면으로',
    },
    invite: {
      title: '동료 초대',
      addresses: '이메일 주소',
      hint: '한 줄에 하나씩, 또는 쉼표로 구분하세요. 초대는 7일 동안 유효합니다.',
      unreadable: '확인할 항목: %{entries}',
      action: '초대 보내기',
      waiting: '합류 대기 중',
      expires: '%{date} 만료',
      outcome: {
        mailed: '초대 %{count}건을 보냈습니다.',
        unmailed: '메일 %{count}건을 보내지 못했습니다.',
        alreadyMembers: '%{count}명은 이미 구성원입니다.',
      },
    },
  },
});
