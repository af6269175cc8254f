import { bilingual } from '../bilingual';

export const chat = bilingual({
  en: {
    empty_message: 'Write a message first',
    message_too_long: 'A message can have up to 2,000 characters',
    not_a_member: 'You are not in this chat',
    no_members: 'Pick at least one other person',
    too_many_members: 'A group can have up to 100 members',
    person_not_found: 'One of these people cannot be reached',
    room_title_required: 'Give the group a title',
    room_title_too_long: 'Use 50 characters or fewer',
  },
  ko: {
    empty_message: '메시지를 입력하세요',
    message_too_long: '메시지는 2,000자까지 보낼 수 있습니다',
    not_a_member: '이 대화방의 멤버가 아닙니다',
    no_members: '대화 상대를 한 명 이상 선택하세요',
    too_many_members: '그룹에는 100명까지 참여할 수 있습니다',
    person_not_found: '대화할 수 없는 사람이 포함되어 있습니다',
    room_title_required: '그룹 이름을 입력하세요',
    room_title_too_long: '50자 이하로 입력하세요',
  },
});
