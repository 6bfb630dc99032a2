export { depositAskedFor, splitDeposit } from './deposits.js';
export {
  BLANK_LINE,
  hasQuantity,
  isCarried,
  isCounted,
  isDeduction,
  isHeading,
  lineFieldsAs,
  PRICE_UNITS,
  typedPartOf,
} from './line.js';
export { countedPackageOf, packageNamesOf, withPackage } from './packages.js';
export { priceDocument, pricingOptionsOf, usualPricing } from './priceDocument.js';
export { leftToReturn, priceReturn, withReturned } from './returns.js';
export { shareOut, TAX_ROUNDINGS } from './rounding.js';
export { groupByTaxes, minus, negated, sumLines, summaryOf, taxesOf, taxReasonsOf } from './sums.js';
export {
  copyOfTax,
  rateOf,
  recoversTax,
  TAX_CATEGORIES,
  taxChoiceFor,
  taxKeyOf,
  unnamedTax,
  usualCategoryOf,
} from './taxes.js';
