import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORTS } from '#domain/reports.js';
import { printedReport, reportFileName } from '#domain/reportTable.js';
import { Button, Card, Section, SelectInput } from '@/components';
import { printToPdf } from '@/platform/files';
import { useCan, useFormat, useMe } from '@/store';
import { BasisPicker, useBasis } from '../reports/BasisPicker';
import { readableReports } from '../reports/catalogue';
import { PeriodPicker, usePeriod } from '../reports/PeriodPicker';
import { fetchForPrinting } from '../reports/queries';
import { ReportMenu } from '../reports/ReportListScreen';
import { reportHtml } from './reportHtml';

function ReportPicker({ names }) {
  const { t, i18n } = useTranslation('reports');
  const format = useFormat();
  const { workspace } = useMe();
  const [name, setName] = useState(names.includes('revenue') ? 'revenue' : names[0]);
  const { period, picker } = usePeriod();
  const basis = useBasis();
  const { hasPeriod, hasBasis, columns } = REPORTS[name];

  async function exportPdf() {
    const params = { ...(hasPeriod && period), ...(hasBasis && { basis: basis.value }) };
    const [report, dates] = [await fetchForPrinting(name, params), { ...params, today: format.today() }];
    const printed = printedReport(name, report, dates, format, t);
    const html = reportHtml(printed, {
      firm: workspace.name,
      about: t(`${name}.about`),
      language: i18n.language,
      bars: columns.month && report.rows.map(({ amount }) => amount),
    });
    await printToPdf({ html, name: reportFileName(printed.title, dates, 'pdf'), paperSize: workspace.paperSize });
  }

  const options = names.map((value) => ({ value, label: t(`${value}.title`), detail: t(`${value}.about`) }));
  return (
    <Card outlined className="gap-3">
      <SelectInput label={t('insights:report')} options={options} value={name} onChange={setName} />
      {hasPeriod ? <PeriodPicker {...picker} /> : null}
      {hasBasis ? <BasisPicker name={name} {...basis} /> : null}
      <Button title={t('insights:exportPdf')} icon="share-outline" writes onPress={exportPdf} />
    </Card>
  );
}

export function ReportsTab() {
  const { t } = useTranslation('insights');
  // A statement needs its party, and is shared from its own screen.
  const names = readableReports(useCan(), useMe().workspace).filter((name) => name !== 'statement');
  return (
    <>
      {names.length ? <ReportPicker key={names.join()} names={names} /> : null}
      <Section title={names.length ? t('onScreen') : undefined}>
        <ReportMenu />
      </Section>
    </>
  );
}
