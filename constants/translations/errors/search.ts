import { bilingual } from '../bilingual';

export const search = bilingual({
  en: { query_too_long: 'Search for 200 characters or fewer' },
  ko: { query_too_long: '검색어는 200자 이하로 입력하세요' },
});
