import { howToPay } from '#domain/letterhead.js';
import { LIMITS } from '#domain/limits.js';
import { printedReport, reportFileName } from '#domain/reportTable.js';
import { translator } from '#server/config/translate.js';
import { inTurns } from '#server/formats/slices.js';
import { tablePdf } from '#server/pdf/index.js';
import { formatsIn } from '../invoicing/index.js';
import { readReport, statementReport } from './catalogue.js';

// A statement goes to its party, so it is in their language and says how to pay.
function addressedTo(ctx, { party, side, closing }, language) {
  const { t, date, money } = formatsIn(ctx, language);
  const asksForPayment = side === 'sales' && closing > 0;
  return {
    party,
    facts: [
      [t('pdf:issueDate'), date(ctx.today)],
      [t('reports:closing'), money(closing)],
    ],
    sections: [[t('pdf:paymentInstructions'), asksForPayment && howToPay(ctx.workspace)]],
  };
}

async function reportPdf(ctx, name, report, period) {
  const { currency, defaultLanguage } = ctx.workspace;
  const language = report.party ? (report.party.language ?? defaultLanguage) : ctx.language;
  const [t, dates] = [translator(language), { ...period, today: report.date ?? ctx.today }];
  const { columns, rows, cellsOf, footer, note, ...heading } = printedReport(
    name,
    report,
    dates,
    { currency, locale: language },
    t,
  );
  const spelt = [];
  for await (const some of inTurns(rows)) spelt.push(...some.map(cellsOf));
  return tablePdf(ctx, {
    ...heading,
    ...(report.party && addressedTo(ctx, report, language)),
    language,
    fileName: reportFileName(heading.title, dates, 'pdf'),
    introduction: note || (report.party ? '' : t(`reports:${name}.about`)),
    columns: columns.map((column) => ({ ...column, grow: ['entry', 'name'].includes(column.key) })),
    rows: [...spelt, footer.map((text) => ({ text, style: 'strong' }))],
  });
}

// Checks no permission: clients print their own through here.
export async function salesStatementPdf(ctx, input) {
  const report = await statementReport(ctx, { ...input, side: 'sales', limit: LIMITS.printedRows });
  return { ...(await reportPdf(ctx, 'statement', report, input)), inline: true };
}

export const downloadReportPdf = (name) =>
  async function downloadReportPdf(ctx, input) {
    const report = await readReport(ctx, name, { ...input, limit: LIMITS.printedRows });
    return { ...(await reportPdf(ctx, name, report, input)), inline: true };
  };
