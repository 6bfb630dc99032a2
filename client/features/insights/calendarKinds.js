// In the order in which a day lists them. The classes are written out, so that Tailwind finds them.
export const KINDS = {
  invoices: { dot: 'rounded-full bg-accent-icon', icon: 'document-text-outline' },
  bills: { dot: 'bg-bad', icon: 'receipt-outline' },
  proposals: { dot: 'rounded-full border border-title', icon: 'ribbon-outline' },
  shifts: { dot: 'rounded-full bg-good', icon: 'time-outline' },
};

export const kindsOn = (counts) => Object.keys(KINDS).filter((kind) => counts?.[kind] > 0);
