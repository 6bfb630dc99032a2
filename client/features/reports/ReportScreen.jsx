import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCalendarDate } from '#domain/dates.js';
import { AREA_OF_SIDE } from '#domain/documents.js';
import { REPORTS } from '#domain/reports.js';
import { reportFileName, reportTitle } from '#domain/reportTable.js';
import {
  Button,
  DateInput,
  ListScreen,
  SegmentedTabs,
  useHasRoomBeside,
  useKeptInAddress,
  useSorting,
} from '@/components';
import { CurrencyTabs } from '@/features/currencies/CurrencyTabs';
import { InCurrency, useCan, useFormat } from '@/store';
import { useClosing } from '../periods/useClosing';
import { BasisPicker, useBasis } from './BasisPicker';
import { REPORT_MENU } from './catalogue';
import { PeriodPicker, usePeriod } from './PeriodPicker';
import { openReportFile, useReport } from './queries';
import { useReportColumns } from './useReportColumns';
import { VIEWS } from './views';

const SIDES = Object.keys(AREA_OF_SIDE);
// More would cut amounts short in a small wide window.
const MOST_NARROW_COLUMNS = 6;
const FILES = { pdf: 'share-outline', csv: 'download-outline' };

function FileButtons({ name, title, params, disabled }) {
  const { t } = useTranslation('reporting');
  const { locale, today } = useFormat();
  const { offerToClose } = useClosing();
  async function open(extension) {
    await openReportFile(
      name,
      extension,
      reportFileName(title, { ...params, today: params.asOf ?? today() }, extension),
      params,
      locale,
    );
    if (name === 'tax') offerToClose(params);
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(FILES).map(([extension, icon]) => (
        <View key={extension} className="grow">
          <Button
            title={t(`file.${extension}`)}
            variant={extension === 'pdf' ? 'primary' : 'secondary'}
            onPress={() => open(extension)}
            {...{ icon, disabled }}
            writes
          />
        </View>
      ))}
    </View>
  );
}

function Report({ name, partyId, firstSide }) {
  const { t } = useTranslation('reporting');
  const can = useCan();
  const { period, picker } = usePeriod(REPORT_MENU[name].opensOn);
  const [side, setSide] = useState(firstSide);
  const today = useFormat().today();
  const [day, setDay] = useState(today);
  const asOf = isCalendarDate(day) && day !== today ? day : undefined;
  useKeptInAddress('side', side, setSide);
  useKeptInAddress('asOf', asOf, (date) => isCalendarDate(date) && setDay(date));
  const { hasPeriod, hasDay, hasBasis, sortedBy } = REPORTS[name];
  const basis = useBasis();
  const params = {
    partyId,
    side,
    asOf,
    ...useSorting(),
    ...(hasPeriod && period),
    ...(hasBasis && { basis: basis.value }),
  };
  // Only the screen shows a statement one currency at a time.
  const [currency, setCurrency] = useState();
  const query = useReport(name, { ...params, currency });
  const { report } = query;
  const [columns, hasRoom] = [useReportColumns(name, query, period), useHasRoomBeside()];
  const { Summary, Row } = VIEWS[name];
  const title = t(`reports:${name}.title`);
  const hasTwoSides = report?.party?.kind === 'both' && SIDES.every((it) => can(AREA_OF_SIDE[it]));
  const sides = SIDES.map((value) => ({ value, label: t(`side.${value}`) }));

  return (
    <ListScreen
      title={title}
      subtitle={report?.party?.name}
      back="/reports"
      query={query}
      columns={columns}
      cards={!hasRoom && columns?.length > MOST_NARROW_COLUMNS}
      sortedBy={sortedBy}
      exportable={false}
      header={
        <>
          {hasPeriod ? <PeriodPicker {...picker} /> : null}
          {hasBasis ? <BasisPicker name={name} {...basis} /> : null}
          {hasDay ? <DateInput label={t('asOf')} value={day} onChange={setDay} /> : null}
          {hasTwoSides ? <SegmentedTabs label={title} options={sides} value={report.side} onChange={setSide} /> : null}
          <CurrencyTabs statement={report} onChange={setCurrency} />
          <InCurrency currency={report?.currency}>
            {report ? <Summary {...{ name, report, period, asOf }} /> : null}
          </InCurrency>
        </>
      }
      renderItem={(row) => (
        <InCurrency currency={report.currency}>
          <Row {...{ name, row, report, period, asOf }} />
        </InCurrency>
      )}
      empty={{
        icon: REPORT_MENU[name].icon,
        title: t(hasPeriod ? 'empty.period' : `empty.${name}`),
        message: hasPeriod ? t('empty.tryAnother') : undefined,
      }}
      footer={
        <FileButtons
          {...{ name, params }}
          title={`${reportTitle(name, params, t)} ${report?.party?.name ?? ''}`.trim()}
          disabled={!report}
        />
      }
    />
  );
}

export function ReportScreen() {
  const { name, partyId, side } = useLocalSearchParams();
  if (!Object.keys(REPORTS).includes(name) || (name === 'statement' && !partyId)) return <Redirect href="/reports" />;
  return <Report key={`${name} ${partyId}`} {...{ name, partyId }} firstSide={side} />;
}
