import { linkUrlSchema, splitLinkUrl } from './attachment';

test.each([
  ['http://example.com', 'http://example.com'],
  [' https://example.com/시안?a=1#b \n', 'https://example.com/시안?a=1#b'],
  ['HTTPS://example.com/Brief', 'https://example.com/Brief'],
])('accepts the link %j as %j', (text, expected) => {
  expect(linkUrlSchema.parse(text)).toBe(expected);
});

test.each([
  '',
  'example.com',
  'https://',
  'https:///a',
  'https://a b.com',
  'javascript:alert(1)',
  'file:///a',
  'see https://example.com',
])('refuses the link %j', (text) => {
  expect(linkUrlSchema.safeParse(text).success).toBe(false);
});

test.each([
  ['https://www.example.com/', 'example.com', ''],
  ['https://example.com/a?b=1', 'example.com', '/a?b=1'],
  ['https://example.com/@studio', 'example.com', '/@studio'],
  ['https://example.org@example.com/a', 'example.com', '/a'],
])('splits %j into %j and %j', (url, host, path) => {
  expect(splitLinkUrl(url)).toEqual({ host, path });
});
