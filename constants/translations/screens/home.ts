import { bilingual } from '../bilingual';

export const home = bilingual({
  en: {
    greeting: {
      morning: 'Good morning, %{name}',
      afternoon: 'Good afternoon, %{name}',
      evening: 'Good evening, %{name}',
    },
    outlook: {
      help: { one: 'One colleague is asking for help.', other: '%{count} colleagues are asking for help.' },
      invitations: { one: 'One invitation awaits your answer.', other: '%{count} invitations await your answer.' },
      events: { one: 'One event left today.', other: '%{count} events left today.' },
      done: 'No more events today.',
      free: 'Your day is clear.',
    },
    lead: { next: 'Next', now: 'Now' },
    day: { open: '%{day} in the calendar', more: '+%{count} more', empty: 'No events today — add one' },
    unreadChats: { one: 'Unread chat', other: 'Unread chats' },
    invite: { title: 'Bring your team in', message: 'You are the only one in %{company} so far.' },
  },
  ko: {
    greeting: {
      morning: '%{name} 님, 좋은 아침입니다',
      afternoon: '%{name} 님, 안녕하세요',
      evening: '%{name} 님, 수고 많으셨습니다',
    },
    outlook: {
      help: '동료 %{count}명이 지원을 요청했습니다.',
      invitations: '응답을 기다리는 초대가 %{count}건 있습니다.',
      events: '오늘 일정이 %{count}개 남았습니다.',
      done: '오늘 일정이 모두 끝났습니다.',
      free: '오늘은 여유로운 하루입니다.',
    },
    lead: { next: '다음 일정', now: '진행 중' },
    day: { open: '캘린더에서 %{day} 보기', more: '+%{count}개 더 보기', empty: '오늘의 첫 일정을 추가해 보세요' },
    unreadChats: '안 읽은 대화',
    invite: { title: '팀과 함께 시작하세요', message: '%{company}에 아직 다른 구성원이 없습니다.' },
  },
});
