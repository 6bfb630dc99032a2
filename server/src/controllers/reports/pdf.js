import { howToPay } from '#domain/letterhead.js';
import { LIMITS } from '#domain/limits.js';
import { printedReport, reportFileName } from '#domain/reportTable.js';
import { translator } from '#server/config/translate.js';
import { inTurns } from '#server/formats/slices.js';
import { tablePdf } from '#server/pdf/index.js';
import { formatsIn } from '../invoicing/index.js';
import { readReport, statementReport } from './catalogue.js';
import { closingText } from './statement.js';

// A statement goes to its party, so it is in their language and says how to pay.
function addressedTo(ctx, report, language) {
  const { party, side, sections } = report;
  const { t, date } = formatsIn(ctx, language);
  const asksForPayment = side === 'sales' && sections.some(({ closing }) => closing > 0);
  return {
    party,
    facts: [
      [t('pdf:issueDate'), date(ctx.today)],
      [t('reports:closing'), closingText(report, language, ctx.workspace.currency)],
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
    { currency, own: currency, locale: language },
    t,
  );
  const strong = (cells) => cells.map((text) => ({ text, style: 'strong' }));
  const spelt = [];
  for await (const some of inTurns(rows))
    spelt.push(...some.map((row) => (row.isStrong ? strong(cellsOf(row)) : cellsOf(row))));
  return tablePdf(ctx, {
    ...heading,
    ...(report.party && addressedTo(ctx, report, language)),
    language,
    fileName: reportFileName(heading.title, dates, 'pdf'),
    introduction: note || (report.party ? '' : t(`reports:${name}.about`)),
    columns: columns.map((column) => ({ ...column, grow: ['entry', 'name'].includes(column.key) })),
    rows: [...spelt, strong(footer)],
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
