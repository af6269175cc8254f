import { bilingual } from '../bilingual';

export const search = bilingual({
  en: {
    title: 'Search messages',
    field: 'Words or a file name',
    scope: 'Where to search',
    allChats: 'All chats',
    thisChat: 'This chat',
    promptTitle: 'Find a message or a file',
    promptMessage: 'Any part of a word is enough. With several words, a message must have them all.',
    noMatch: 'No message or file name contains “%{query}”.',
  },
  ko: {
    title: '메시지 검색',
    field: '단어 또는 파일 이름',
    scope: '검색 범위',
    allChats: '모든 대화',
    thisChat: '이 대화',
    promptTitle: '메시지와 파일 찾기',
    promptMessage: '단어의 일부만 입력해도 됩니다. 여러 단어를 입력하면 모두 포함된 메시지를 찾습니다.',
    noMatch: '“%{query}”에 해당하는 메시지나 파일이 없습니다.',
  },
});
