import { getOffer, type OfferContext } from './offer';
import { getProp } from './propCatalog';

const SEOLLAL_PROP = { ...getProp('luckyPouch'), price: 20 };
const CONTEXT: OfferContext = { ownedPropIds: [], balance: 20, koreaDate: '2027-02-17' };

test('offers a prop for exactly the whole balance', () => {
  expect(getOffer(SEOLLAL_PROP, CONTEXT)).toEqual({ kind: 'available', balanceAfterPurchase: 0 });
});

test('reports how much jelly is missing', () => {
  expect(getOffer(SEOLLAL_PROP, { ...CONTEXT, balance: 19 })).toEqual({
    kind: 'unaffordable',
    missingAmount: 1,
  });
});

test('reports the next start date after the sale', () => {
  expect(getOffer(SEOLLAL_PROP, { ...CONTEXT, koreaDate: '2027-03-01' })).toEqual({
    kind: 'notOnSale',
    startDate: '2028-01-15',
  });
});

test('keeps a prop owned after the sale', () => {
  expect(
    getOffer(SEOLLAL_PROP, { ...CONTEXT, ownedPropIds: ['luckyPouch'], koreaDate: '2027-03-01' }),
  ).toEqual({ kind: 'owned' });
});
