import { calculateJellyReward } from './jelly';

test.each([
  ['dailyOpen', 0, 5],
  ['itemDone', 5, 2],
  ['paymentConfirmed', 15, 5],
  ['paymentConfirmed', 17, 3],
  ['itemDone', 19, 1],
  ['itemDone', 20, 0],
] as const)('%s with %i earned today pays %i', (reason, earnedToday, expectedReward) => {
  expect(calculateJellyReward(reason, earnedToday)).toBe(expectedReward);
});
