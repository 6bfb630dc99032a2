const MB = 1024 * 1024;

export const LIMITS = {
  amount: 9_999_999_999_999,
  // For each stored total, and for a workspace's issued documents of one type together. A few such totals can be
  // added up without leaving the integers that JavaScript holds exactly.
  total: 999_999_999_999_999,
  quantity: 1_000_000_000,
  decimalPlaces: 4,
  rateDecimals: 10,
  exchangeRate: 10_000_000,
  name: 200,
  description: 2000,
  longText: 20_000,
  documentLines: 1000,
  serial: 999_999_999,
  taxRates: 50,
  lineTaxes: 3,
  receiptInvoices: 100,
  tags: 30,
  mailRecipients: 10,
  mailBody: 10_000,
  contacts: 50,
  instalments: 36,
  reminderSteps: 8,
  reminderDays: 365,
  shiftDays: 14,
  chatMessage: 4000,
  channelMembers: 1000,
  pageSize: 200,
  assistantQuestion: 500,
  assistantHistory: 200,
  // A report's PDF stops here and says so. Its CSV has every row.
  printedRows: 2000,
  pdfsInArchive: 10_000,
  bodyBytes: 4 * MB,
  uploadBytes: 10 * MB,
  importBytes: 20 * MB,
  importUnpackedBytes: 150 * MB,
  importRows: 100_000,
  importColumns: 1000,
  // An import counts every bad row, and lists this many.
  importErrors: 10_000,
  // In one PDF, of Arabic, Hebrew, Thai and Devanagari: about fifty pages.
  shapedCharacters: 200_000,
  printedLineBreaks: 20_000,
  logoBytes: 2 * MB,
  logoPixels: 6_000_000,
};
