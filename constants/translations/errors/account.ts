import { bilingual } from '../bilingual';

export const account = bilingual({
  en: {
    invalid_credentials: 'Email or password incorrect',
    no_company: 'Finish setup on the web',
    deactivated: 'This account has been deactivated. Ask your admin',
    invalid_code: 'That code is wrong or has expired',
    malformed_code: 'Enter the 6 digits from the email',
    setup_expired: 'Setup timed out. Sign in again to finish it',
    password_too_short: 'Use at least 8 characters',
    password_too_long: 'Use 200 characters or fewer',
    invalid_server: 'Enter an address such as https://madang.example.com',
    not_a_madang_server: 'No Madang server answers at that address',
  },
  ko: {
    invalid_credentials: '이메일 또는 비밀번호가 올바르지 않습니다',
    no_company: '웹에서 설정을 완료하세요',
    deactivated: '비활성화된 계정입니다. 관리자에게 문의하세요',
    invalid_code: '인증 코드가 틀렸거나 만료되었습니다',
    malformed_code: '메일로 받은 숫자 6자리를 입력하세요',
    setup_expired: '설정 시간이 지났습니다. 다시 로그인해 마무리하세요',
    password_too_short: '8자 이상 입력하세요',
    password_too_long: '200자 이하로 입력하세요',
    invalid_server: 'https://madang.example.com 형식의 주소를 입력하세요',
    not_a_madang_server: '이 주소에서 마당 서버를 찾을 수 없습니다',
  },
});
