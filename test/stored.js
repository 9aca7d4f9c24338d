/** The keys and texts under which version 1 of the storage format holds the given records. */
export function storedEntries(records = {}) {
  return Object.fromEntries(
    Object.entries(records).map(([name, data]) => [
      `picker/${name}`,
      JSON.stringify({ version: 1, data }),
    ]),
  );
}

/** A whole settings record, with the given changes. */
export const settings = (changes) => ({
  language: 'system',
  unit: 'km',
  mapsApp: 'default',
  radiusKm: 3,
  sort: 'distance',
  categories: ['restaurant', 'cafe', 'sight', 'museum', 'park', 'shopping'],
  cityId: null,
  ...changes,
});

/** The purchase record of someone who has bought Coffee. */
export const SUPPORTER = {
  entitlement: {
    isSupporter: true,
    productId: 'coffee',
    transactionId: 'test',
    purchasedAt: '2027-01-01T00:00:00.000Z',
    source: 'purchase',
  },
  isPending: false,
};
