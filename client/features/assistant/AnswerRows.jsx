import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart, Button, ColumnChart, Divider, Icon, Text, Touchable } from '@/components';
import { useFormat } from '@/store';
import { hrefOf } from './links';

const FIRST_ROWS = 5;

// A row's share of a second grouping.
const Parts = ({ parts }) => (
  <View className="gap-1 pb-3 pl-3 pr-6">
    {parts.map(({ label, figure }, index) => (
      <View key={index} className="flex-row gap-2">
        <Text variant="caption" className="flex-1">
          {label}
        </Text>
        <Text variant="caption" tabular>
          {figure}
        </Text>
      </View>
    ))}
  </View>
);

function Row({ row, onAsk }) {
  const href = hrefOf(row);
  const opens = href ? { href } : row.question && { onPress: () => onAsk({ question: row.question }), writes: true };
  const Frame = opens ? Touchable : View;
  return (
    <View>
      <Divider />
      <Frame {...opens} className="min-h-12 flex-row items-center gap-2 py-2">
        <View className="flex-1">
          <Text variant="label" tone="title" numberOfLines={2}>
            {row.label}
          </Text>
          {row.detail ? (
            <Text variant="caption" numberOfLines={3}>
              {row.detail}
            </Text>
          ) : null}
        </View>
        {row.figure ? (
          <Text variant="label" tone="title" tabular>
            {row.figure}
          </Text>
        ) : null}
        {opens ? <Icon name="chevron-forward" size={16} tone="muted" /> : <View className="w-4" />}
      </Frame>
      {row.parts?.length ? <Parts parts={row.parts} /> : null}
    </View>
  );
}

// Charts spell a value as its row does.
function Chart({ rows, isSeries, label }) {
  const { money } = useFormat();
  const format = (value) => rows.find((row) => (row.size ?? 0) === value)?.figure ?? money(value);
  const bars = rows.map((row) => ({
    label: isSeries ? row.shortLabel : row.label,
    name: row.label,
    value: row.size ?? 0,
    href: hrefOf(row),
  }));
  return isSeries ? <ColumnChart {...{ bars, format, label }} /> : <BarChart {...{ bars, format, label }} />;
}

// The records behind an answer, as a chart or as rows that open them.
export function AnswerRows({ message: { view, result, seeAll, question }, onAsk }) {
  const { t } = useTranslation('assistant');
  const [isOpen, setOpen] = useState(false);
  const rows = result?.rows ?? [];
  if (rows.length === 0) return null;

  const isSeries = view === 'chart' && rows.length > 1 && Boolean(rows[0].shortLabel);
  const isChart = isSeries || (rows.length > 1 && (view === 'bars' || view === 'chart'));
  const shown = isOpen || view === 'lines' || view === 'chart' ? rows : rows.slice(0, FIRST_ROWS);
  const hidden = isSeries && !isOpen ? rows.length : rows.length - shown.length;
  return (
    <View>
      {isChart ? <Chart rows={shown} isSeries={isSeries} label={question} /> : null}
      {!isChart || (isSeries && isOpen) ? (
        <View className={isChart ? 'pt-3' : ''}>
          {shown.map((row, index) => (
            <Row key={index} {...{ row, onAsk }} />
          ))}
        </View>
      ) : null}
      <View className="-mx-3 -mb-2 flex-row flex-wrap justify-between gap-x-3">
        {hidden > 0 ? (
          <Button
            small
            variant="link"
            title={isSeries ? t('showTable') : t('showMore', { count: hidden })}
            onPress={() => setOpen(true)}
          />
        ) : null}
        {seeAll && view !== 'lines' ? <Button small variant="link" title={t('seeAll')} href={seeAll} /> : null}
      </View>
    </View>
  );
}
