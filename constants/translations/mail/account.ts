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
      text: 'Someone asked to sign up with this address, which already has an account.\n\nSign in: %{site}\nForgot your password? %{site}/reset-password',
    },
    notRegistered: {
      subject: 'This address has no Madang account',
      text: 'Someone asked to reset the password for this address, but it has no account.\n\nCreate one: %{site}/sign-up',
    },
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
      text: '이 주소로 가입 요청이 들어왔지만 이미 계정이 있습니다.\n\n로그인: %{site}\n비밀번호 재설정: %{site}/reset-password',
    },
    notRegistered: {
      subject: '이 주소로 만든 마당 계정이 없습니다',
      text: '이 주소로 비밀번호 재설정 요청이 들어왔지만 계정이 없습니다.\n\n계정 만들기: %{site}/sign-up',
    },
  },
});
