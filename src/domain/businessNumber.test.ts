import { parseBusinessNumber } from './businessNumber';

test.each(['1234567891', '123-45-67891', ' 123 45 67891 ', '１２３－４５－６７８９１', '123–45–67891'])(
  'reads %j',
  (text) => {
    expect(parseBusinessNumber(text)).toBe('123-45-67891');
  },
);

test.each(['123-45-67890', '213-45-67891', '123-45-6789', '12345678911', 'abc-de-fghij'])(
  'rejects %j',
  (text) => {
    expect(parseBusinessNumber(text)).toBeNull();
  },
);
