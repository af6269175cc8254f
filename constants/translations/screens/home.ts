import { bilingual } from '../bilingual';

export const home = bilingual({
  en: {
    greeting: {
      morning: 'Good morning, %{name}',
      afternoon: 'Good afternoon, %{name}',
      evening: 'Good evening, %{name}',
    },
    unreadChats: { one: 'Unread chat', other: 'Unread chats' },
    invite: { title: 'Bring your team in', message: 'You are the only one in %{company} so far.' },
  },
  ko: {
    greeting: {
      morning: '%{name} 님, 좋은 아침입니다',
      afternoon: '%{name} 님, 안녕하세요',
      evening: '%{name} 님, 좋은 저녁입니다',
    },
    unreadChats: '안 읽은 대화',
    invite: { title: '팀과 함께 시작하세요', message: '%{company}에 아직 다른 구성원이 없습니다.' },
  },
});
