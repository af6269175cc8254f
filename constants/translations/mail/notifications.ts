import { bilingual } from '../bilingual';

export const notifications = bilingual({
  en: {
    unread: {
      subject: 'Unread in Madang, from %{senders}',
      text: '%{rooms}\n\nNo more mail about a chat follows until you have read it. Choose what Madang mails you:\n%{settingsLink}',
    },
    direct: { one: 'A message from %{senders}', other: '%{count} messages from %{senders}' },
    mention: { one: 'A mention by %{senders}', other: '%{count} mentions by %{senders}' },
    cards: { event: 'Shared an event', contact: 'Shared a contact' },
    hiddenTitle: 'Event in Madang',
  },
  ko: {
    unread: {
      subject: '마당에 %{senders} 님이 보낸 안 읽은 메시지가 있습니다',
      text: '%{rooms}\n\n대화를 읽기 전까지는 같은 대화의 메일을 더 보내지 않습니다. 받을 메일은 여기서 고를 수 있습니다.\n%{settingsLink}',
    },
    direct: '%{senders} 님의 메시지 %{count}개',
    mention: '%{senders} 님의 멘션 %{count}개',
    cards: { event: '일정을 공유했습니다', contact: '연락처를 공유했습니다' },
    hiddenTitle: '마당 일정',
  },
});
