import { clipChipTitle } from './clipChipTitle';

test.each([
  ['본식 촬영', '본식 촬영'],
  ['로고 리뉴얼', '로고 리뉴'],
  ['필라테스 수업', '필라테스'],
  ['Payday', 'Payday'],
  ['Wedding shoot', 'Weddin'],
  ['가족 사👨‍👩‍👧진', '가족 사👨‍👩‍👧'],
])('clips %s to %s', (title, expectedTitle) => {
  expect(clipChipTitle(title)).toBe(expectedTitle);
});
