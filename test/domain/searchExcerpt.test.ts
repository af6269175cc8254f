import { expect, test } from 'vitest';
import { excerptOf } from '@/domain/search/excerpt';

test.each([
  ['내일 계약서를 보냅니다', '계약'.normalize('NFD'), ['내일 ', '계약', '서를 보냅니다']],
  ['Learn C++\n(fast)', 'c++ (FAST', ['Learn ', 'C++', ' ', '(fast', ')']],
  ['After a very long introduction comes the invoice', 'invo', ['…comes the ', 'invo', 'ice']],
  ['A long caption, where only the file name matched', 'pdf', ['A long caption, where only the file name matched']],
])('%j searched for %j', (text, query, pieces) => {
  expect(excerptOf(text, query)).toEqual(pieces);
});
