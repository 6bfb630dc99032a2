import { reportFileName, reportTable, reportTitle } from '#domain/reportTable.js';
import { CSV_TYPE, csvOf, csvStyleOf } from '#server/formats/csv.js';
import { readReport } from './catalogue.js';

export async function reportCsv(ctx, name, input) {
  const { columns, rows, footer } = reportTable(name, await readReport(ctx, name, input), ctx.t);
  return csvOf(columns, [rows, [footer]], csvStyleOf(ctx, input));
}

export const downloadReportCsv = (name) =>
  async function downloadReportCsv(ctx, input) {
    const fileName = reportFileName(
      reportTitle(name, input, ctx.t),
      { ...input, today: input.asOf ?? ctx.today },
      'csv',
    );
    return { body: await reportCsv(ctx, name, input), type: CSV_TYPE, fileName };
  };
