import { parseAppLink } from './links.js';

test.each([
  ['pitcart://magic?token=a-B_9', { kind: 'magic', token: 'a-B_9' }],
  ['pitcart:///invite/?source=mail&token=abc&x=1', { kind: 'invite', token: 'abc' }],
  ['pitcart://magic', null],
  ['https://example.com/magic?token=abc', null],
  [null, null],
])('%p parses as %j', (url, expected) => {
  expect(parseAppLink(url)).toEqual(expected);
});
