import { presetOf } from '#domain/countries/presets.js';
import { recoversTax } from '#domain/pricing/index.js';
import { savedTaxes } from '../../workspace/index.js';
import { createTaxRate, deleteTaxRate, setDefaultTaxes, tableUsingTax } from './taxRates.js';

const agreeOn = (fields) => (a, b) => fields.every((field) => a[field] === b[field]);
const isSame = agreeOn(['name', 'rate', 'category', 'reason']);
const chargesTheSame = (a, b) => a.rate > 0 && agreeOn(['rate', 'category'])(a, b);

// Brings the saved taxes in line with the workspace's country. Those that the owner made, changed or uses are kept.
export async function saveCountryTaxes(ctx, workspace, { before }) {
  const [former, wanted] = [presetOf(before).taxes, presetOf(workspace).taxes];
  const isAmong = (taxes, tax) => taxes.some((it) => isSame(it, tax));
  for (const tax of await savedTaxes(ctx)) {
    const isLeftOver = isAmong(former, tax) && !isAmong(wanted, tax);
    if (isLeftOver && !(await tableUsingTax(ctx, tax.id))) await deleteTaxRate(ctx, tax);
  }

  const saved = await savedTaxes(ctx);
  // A rate that she set up before she had a country stands for the country's.
  const matches = before.country ? isSame : (a, b) => isSame(a, b) || chargesTheSame(a, b);
  const taxIds = [];
  for (const { isDefault, ...tax } of wanted) {
    const { id } =
      saved.find((it) => matches(it, tax)) ??
      (await createTaxRate(ctx, { recoverable: recoversTax(workspace), ...tax }));
    if (isDefault) taxIds.push(id);
  }
  const own = saved.filter((tax) => tax.isDefault && workspace.taxRegistered && !isAmong(former, tax));
  await setDefaultTaxes(ctx, { taxIds: taxIds.length ? taxIds : own.map(({ id }) => id) });
}
