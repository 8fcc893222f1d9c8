import { isSenderOfClient } from './depositSender';

test.each([
  ['(주)모브스튜디오', '모브 스튜디오', true],
  ['㈜푸른바다인터', '주식회사 푸른바다 인터내셔널', true],
  ['김하늘 스냅잔금', '김하늘', true],
  ['LUMILAB', 'Lumi Lab', true],
  ['오름커피', '모브 스튜디오', false],
  ['(주)', '(주)오름커피', false],
  ['오름커피', '', false],
  [null, '오름커피', false],
])('isSenderOfClient(%j, %j) is %s', (senderName, client, expected) => {
  expect(isSenderOfClient(senderName, client)).toBe(expected);
});
