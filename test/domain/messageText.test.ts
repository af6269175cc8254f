import { expect, test } from 'vitest';
import { mentionIdsIn, splitMessageText } from '@/domain/chat/messageText';

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(at www.example.com/x_(y))', ['https://www.example.com/x_(y)']],
  ['https://example.com에서 확인하세요', ['https://example.com']],
  ['Write to sora@daon.example, or mailto:jun@hanul.example', ['mailto:sora@daon.example', 'mailto:jun@hanul.example']],
  ['Call 010-5550-0122, +82 10 5550 0123 or tel:114', ['tel:010-5550-0122', 'tel:+82-10-5550-0123', 'tel:114']],
  ['javascript:alert(1) data:text/html,x file:///etc madang://qr 2027-01-25 123-45-67890', []],
])('the links in %j', (text, hrefs) => {
  const parts = splitMessageText(text, []);
  expect(parts.flatMap(({ href }) => href ?? [])).toEqual(hrefs);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});

test('a mention is a whole name after an @, the longest that fits, and never part of an address', () => {
  const people = ['Jun', 'Jun Park', '김민아'].map((name) => ({ id: name, displayName: name }));
  expect(mentionIdsIn('@Jun Park, @김민아님 확인 부탁해요', people)).toEqual(['Jun Park', '김민아']);
  expect(mentionIdsIn('@June and hana@Jun.example', people)).toBeUndefined();
});
