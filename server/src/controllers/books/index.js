export { changeDocument, documentSearchText } from './changeDocument.js';
export { demandOpenDay, refuseIfClosed } from './closedPeriods.js';
export { CATEGORY, IS_COST } from './costs.js';
export { dailyTotalsBetween, figuresBetween } from './dailyTotals.js';
export { freeUpCredit } from './freeUpCredit.js';
export {
  IS_BOOKED,
  IS_REVENUE,
  itemSalesByMonth,
  itemSalesFromLines,
  linesWithDocuments,
  QTY_SCALE,
  signed,
} from './lineTotals.js';
export { placeCash } from './placeCash.js';
export { moveToAccount, postEntry } from './postEntry.js';
export { postingDate } from './postingDate.js';
export { reclaimCredit } from './reclaimCredit.js';
export { reverseEntries } from './reverseEntries.js';
export { appliedCredit, CREDIT_MOVES, entriesWhere, sumOver } from './sums.js';
export { giveBack, refundDetails, takeBack } from './takeBack.js';
export { linesOf } from './linesOf.js';
export { cashSharesFromLedger } from './cashShares.js';
export { euSupplies, VAT_ID } from './euSupplies.js';
export { taxByDay, taxByDocument } from './taxTotals.js';
export { asBooked, baseFiguresOf, BOOKED_AMOUNT, BOOKED_COLUMNS, BOOKED_TAX } from './baseFigures.js';
export { CREDIT_COLUMN, creditsOf, freeCreditOf, heldCredit } from './credit.js';
export { exchangeTermsOf, latestRateOf, rememberRate, typedTermsOf } from './exchangeRates.js';
export { EXCHANGE_GAIN, exchangeEntries, exchangeGainOf } from './exchangeGains.js';
export { currenciesOf, owedByCurrency } from './partyCurrencies.js';
