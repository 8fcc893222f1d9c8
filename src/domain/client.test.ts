import { getClientKey } from './client';

test.each([
  ['모브 스튜디오', '모브스튜디오'],
  ['㈜모브스튜디오', '모브스튜디오'],
  ['모브스튜디오 주식회사', '모브스튜디오'],
  ['모브스튜디오(주', '모브스튜디오'],
  ['ＬＵＭＩ Lab', 'lumilab'],
])('the key of the client %s is %s', (clientName, expectedKey) => {
  expect(getClientKey(clientName)).toBe(expectedKey);
});
