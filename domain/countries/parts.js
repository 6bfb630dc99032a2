// What the table of countries is written with. A text may be { language: text }, whose first entry is the fallback.
export const rates = (name, usual, ...others) => [
  { name, rate: usual, isDefault: true },
  ...others.map((rate) => ({ name, rate })),
];

export const untaxed = (category, name, reason = '') => ({ name, rate: 0, category, reason });

// A need is a `field`, met by it or any of `or`. It applies under the conditions in `when`: see needs.js.
export const addressOf = (side, when) => [
  { field: `${side}.address`, when },
  ...['postcode', 'city'].map((part) => ({ field: `${side}.${part}`, when: { ...when, addressInParts: side } })),
];

export const BOTH_ADDRESSES = [...addressOf('firm'), ...addressOf('party')];
export const OWN_VAT_ID = { field: 'firm.vatId', when: { registered: true } };
