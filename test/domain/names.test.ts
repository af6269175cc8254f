import { expect, test } from 'vitest';
import { affiliationOf, greetingName, shortened } from '@/domain/names';

test.each([
  ['Mina Kim', 'Mina Kim'],
  ['Maximiliana Wolfeschlegelsteinhausen', 'Maximiliana'],
  ['박하늘별님구름햇님보다사랑스러우리 세무사', '박하늘별님구름햇님보다사랑…'],
])('%s is greeted as %s', (name, greeted) => {
  expect(greetingName(name)).toBe(greeted);
});

test('a name is cut between characters, and only if it is too long', () => {
  expect([shortened('𠮷𠮷𠮷', 3), shortened('𠮷𠮷𠮷𠮷', 3)]).toEqual(['𠮷𠮷𠮷', '𠮷𠮷…']);
});

test('a long company name leaves room for the address', () => {
  const outsider = { companyName: 'Hanul International Tax, Audit and Advisory', email: 'ana@elsewhere.example' };
  expect(affiliationOf(outsider)).toBe('Hanul International Tax, Au… · ana@elsewhere.example');
});
