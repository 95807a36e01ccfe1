import { getServicePrices } from '../../../src/components/domain/servicePrices';

const listPrices = { priceCents: 8000, memberPriceCents: 6000 };
const juniorPrices = { priceCents: 6000, memberPriceCents: 4500 };
const service = {
  ...listPrices,
  isFromPrice: false,
  staffPrices: [{ staffId: 'junior', ...juniorPrices }],
};

it.each([
  ['junior', { ...juniorPrices, isFromPrice: false }],
  ['senior', { ...listPrices, isFromPrice: false }],
  [undefined, { ...juniorPrices, isFromPrice: true }],
])('returns the prices that apply to the staff id %s', (staffId, expected) => {
  expect(getServicePrices(service, staffId)).toEqual(expected);
});

it('keeps isFromPrice of the service for a chosen stylist', () => {
  expect(getServicePrices({ ...service, isFromPrice: true }, 'junior').isFromPrice).toBe(true);
});
