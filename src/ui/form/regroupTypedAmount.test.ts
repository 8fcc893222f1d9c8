import { regroupTypedAmount } from './regroupTypedAmount';

test.each([
  ['100', '1000', '1,000'],
  ['1,000', '1,0000', '10,000'],
  ['1,000', '1,00', '100'],
  ['', '1500000', '1,500,000'],
])('regroups the change from %j to %j as %j', (previousText, nextText, expectedText) => {
  expect(regroupTypedAmount(previousText, nextText)).toBe(expectedText);
});

test.each([
  ['', '1,5'],
  ['1,', '1,5'],
  ['1,000,000', '1,5'],
  ['1', '1.5'],
  ['150', '150만'],
])('leaves the change from %j to %j for validation', (previousText, nextText) => {
  expect(regroupTypedAmount(previousText, nextText)).toBe(nextText);
});
