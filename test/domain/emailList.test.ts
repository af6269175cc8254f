import { expect, test } from 'vitest';
import { splitEmailList } from '@/domain/emailList';

test.each([
  'a@x.example, b@x.example',
  'a@x.example;b@x.example;',
  '\r\na@x.example\r\n\r\nb@x.example\r\na@x.example',
  '"Kim, Mina" <a@x.example>; Jun Park <b@x.example>',
  '김민아\ta@x.example\t과장\n박준\tb@x.example\t대리',
])('%j holds two addresses', (text) => {
  expect(splitEmailList(text)).toEqual(['a@x.example', 'b@x.example']);
});

test.each(['a@x.example\nb.x.example', 'a@x.example, b.x.example'])(
  '%j keeps the mistyped entry, to be reported',
  (text) => {
    expect(splitEmailList(text)).toEqual(['a@x.example', 'b.x.example']);
  },
);
