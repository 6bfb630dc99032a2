// What each piece of evidence counts for. A reading's score is the sum of one weight from each group.
export const NUMBER = { quoted: 10, loose: 9, bare: 7, mistyped: 5, weak: 4, similar: 3.5, cutShort: 3 };
export const PAYER = { account: 9, name: 8, mentioned: 7, shortened: 6, partly: 2, someoneElse: -2 };
export const AMOUNT = { exact: 8, fee: 3.5, part: 0, over: -1.5 };

// A reading is sure only this far ahead of the next.
export const LEAD = 3.5;

export const isQuoted = (weight) => weight >= NUMBER.bare;
export const isKnown = (weight) => weight >= PAYER.shortened;
