import { bilingual } from '../bilingual';

export const calendar = bilingual({
  en: {
    invitation: {
      subject: 'Invitation: %{title}',
      text: '%{sender} (%{senderEmail}) invites you.\n\n%{summary}\n\nAccept or decline in Madang:\n%{link}',
    },
    helpRequest: {
      subject: '%{sender} is asking for help: %{title}',
      text: '%{sender} (%{senderEmail}) is asking for help.\n\n%{summary}\n\nSay in Madang whether you can help:\n%{link}',
    },
    change: {
      subject: 'Changed: %{title}',
      text: '%{sender} (%{senderEmail}) changed an event that you are invited to.\n\n%{summary}\n\nSee it and check your answer in Madang:\n%{link}',
    },
    cancellation: {
      subject: 'Cancelled: %{title}',
      text: '%{sender} (%{senderEmail}) cancelled this event, or your invitation to it.\n\n%{summary}',
    },
    andLater: '%{when}, and its later repeats',
  },
  ko: {
    invitation: {
      subject: '일정 초대: %{title}',
      text: '%{sender}(%{senderEmail}) 님이 일정에 초대했습니다.\n\n%{summary}\n\n마당에서 수락하거나 거절하세요.\n%{link}',
    },
    helpRequest: {
      subject: '%{sender} 님의 지원 요청: %{title}',
      text: '%{sender}(%{senderEmail}) 님이 지원을 요청했습니다.\n\n%{summary}\n\n도울 수 있는지 마당에서 알려 주세요.\n%{link}',
    },
    change: {
      subject: '일정 변경: %{title}',
      text: '초대받은 일정을 %{sender}(%{senderEmail}) 님이 변경했습니다.\n\n%{summary}\n\n마당에서 내용과 응답을 확인하세요.\n%{link}',
    },
    cancellation: {
      subject: '일정 취소: %{title}',
      text: '%{sender}(%{senderEmail}) 님이 일정 또는 초대를 취소했습니다.\n\n%{summary}',
    },
    andLater: '%{when} 및 이후 반복 일정',
  },
});
