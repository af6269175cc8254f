import { expect, test } from 'vitest';
import { containing } from '@/domain/textMatch';

const finds = (query) => containing(query)('김민아', null, 'Café (Seoul)');

test('a name stays found at each key while it is typed in Hangul, and by its initials', () => {
  expect(
    ['', 'ㄱ', '기', '김', '김ㅁ', '김미', '김민', 'ㄱㅁㅇ', 'CAFE 김', '(seoul'].filter((query) => !finds(query)),
  ).toEqual([]);
  expect(['박', '김 박', '.*', 'null'].filter(finds)).toEqual([]);
});
