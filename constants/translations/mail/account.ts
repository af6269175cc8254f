import { bilingual } from '../bilingual';

export const account = bilingual({
  en: {
    signUp: {
      subject: '%{code} is your Madang sign-up code',
      text: 'Enter this code to create your Madang account:\n\n%{code}\n\nIt works once, for 10 minutes. If you did not ask for it, ignore this email.',
    },
    resetPassword: {
      subject: '%{code} is your Madang password reset code',
      text: 'Enter this code to choose a new password:\n\n%{code}\n\nIt works once, for 10 minutes. If you did not ask for it, ignore this email: your password stays as it is.',
    },
    alreadyRegistered: {
      subject: 'You already have a Madang account',
      text: 'Someone asked to use this address for an account, but it already has one.\n\nSign in: %{site}\nForgot your password? %{site}/reset-password',
    },
    notRegistered: {
      subject: 'This address has no Madang account',
      text: 'Someone asked to reset the password for this address, but it has no account.\n\nCreate one: %{site}/sign-up',
    },
    notInvited: {
      subject: 'You need an invitation to join this Madang server',
      text: 'Someone asked to sign up with this address at %{site}, which is open to invited people only.\n\nAsk your company’s admin to invite this address.',
    },
    changeEmail: {
      subject: '%{code} is your code to change your Madang address',
      text: 'Enter this code to make this the address of your Madang account:\n\n%{code}\n\nIt works once, for 10 minutes. If you did not ask for it, ignore this email.',
    },
    emailChanged: {
      subject: 'Your Madang address was changed',
      text: 'Your account at %{site} now signs in as %{email}.\n\nIf you did not do this, tell your company’s admin at once.',
    },
    passwordChanged: {
      subject: 'Your Madang password was changed',
      text: 'Your password was changed, and your other devices were signed out.\n\nIf you did not do this, reset it now: %{site}/reset-password',
    },
    qrSignIn: {
      subject: 'New sign-in to Madang by QR code',
      text: 'A QR code approved on your phone signed in this browser:\n\n%{device}\nNetwork address: %{ip}\n\nIf it is not yours, sign it out now: %{site}/more/security',
    },
    unknownBrowser: 'Unknown browser',
    deletedName: 'Deleted user',
  },
  ko: {
    signUp: {
      subject: '마당 가입 인증 코드: %{code}',
      text: '아래 코드를 입력해 마당 계정을 만드세요.\n\n%{code}\n\n10분 동안 한 번만 쓸 수 있습니다. 요청한 적이 없다면 이 메일은 무시하세요.',
    },
    resetPassword: {
      subject: '마당 비밀번호 재설정 코드: %{code}',
      text: '아래 코드를 입력해 새 비밀번호를 정하세요.\n\n%{code}\n\n10분 동안 한 번만 쓸 수 있습니다. 요청한 적이 없다면 이 메일은 무시하세요. 비밀번호는 바뀌지 않습니다.',
    },
    alreadyRegistered: {
      subject: '이미 마당 계정이 있습니다',
      text: '이 주소를 계정에 쓰려는 요청이 들어왔지만 이미 계정이 있습니다.\n\n로그인: %{site}\n비밀번호 재설정: %{site}/reset-password',
    },
    notRegistered: {
      subject: '이 주소로 만든 마당 계정이 없습니다',
      text: '이 주소로 비밀번호 재설정 요청이 들어왔지만 계정이 없습니다.\n\n계정 만들기: %{site}/sign-up',
    },
    notInvited: {
      subject: '이 마당 서버에 가입하려면 초대가 필요합니다',
      text: '이 주소로 %{site} 가입 요청이 들어왔지만 초대받은 사람만 가입할 수 있습니다.\n\n회사 관리자에게 이 주소로 초대해 달라고 요청하세요.',
    },
    changeEmail: {
      subject: '마당 이메일 변경 코드: %{code}',
      text: '아래 코드를 입력하면 마당 계정의 이메일이 이 주소로 바뀝니다.\n\n%{code}\n\n10분 동안 한 번만 쓸 수 있습니다. 요청한 적이 없다면 이 메일은 무시하세요.',
    },
    emailChanged: {
      subject: '마당 이메일이 변경되었습니다',
      text: '%{site} 계정은 이제 %{email} 주소로 로그인합니다.\n\n직접 바꾸지 않았다면 바로 회사 관리자에게 알리세요.',
    },
    passwordChanged: {
      subject: '마당 비밀번호가 변경되었습니다',
      text: '비밀번호가 변경되어 다른 기기에서 로그아웃되었습니다.\n\n직접 바꾸지 않았다면 지금 재설정하세요: %{site}/reset-password',
    },
    qrSignIn: {
      subject: 'QR 코드로 마당에 새로 로그인했습니다',
      text: '휴대폰에서 승인한 QR 코드로 아래 브라우저가 로그인했습니다.\n\n%{device}\n네트워크 주소: %{ip}\n\n본인의 브라우저가 아니라면 지금 로그아웃시키세요: %{site}/more/security',
    },
    unknownBrowser: '알 수 없는 브라우저',
    deletedName: '탈퇴한 사용자',
  },
});
