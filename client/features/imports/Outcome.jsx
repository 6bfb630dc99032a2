import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, KeyValue, ListRow, Pills, Text } from '@/components';
import { useFormat } from '@/store';

const ROWS_AT_ONCE = 20;
// Each list of an outcome, with the field that counts all of its rows.
const COUNTS = { errors: 'failed', preview: 'created', skips: 'skipped', notices: 'noticed' };

export function Figures({ outcome: { created, skipped, failed, newClients, totalOwed }, isDone }) {
  const { t } = useTranslation('importing');
  const { decimal, money } = useFormat();
  return (
    <Card>
      <KeyValue label={t(isDone ? 'figures.made' : 'figures.toMake')} value={decimal(created)} />
      <KeyValue label={t('figures.newClients')} value={newClients ? decimal(newClients) : null} />
      <KeyValue label={t('lists.skips')} value={decimal(skipped)} />
      <KeyValue label={t('figures.failed')} value={decimal(failed)} tone={failed ? 'bad' : undefined} />
      {totalOwed === undefined ? null : <KeyValue strong label={t('figures.totalOwed')} value={money(totalOwed)} />}
      {totalOwed ? <Text variant="caption">{t('figures.compare')}</Text> : null}
    </Card>
  );
}

export function Entries({ entries, count, tone }) {
  const { t } = useTranslation('importing');
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  return (
    <View className="gap-2">
      {entries.slice(0, shown).map(({ row, message, title, detail, amount, currency }, index) =>
        message ? (
          <Card key={index} className="gap-1">
            <Text variant="label" tone={tone}>
              {t('row', { row })}
            </Text>
            <Text variant="detail">{message}</Text>
          </Card>
        ) : (
          <ListRow key={index} title={title} subtitle={detail} amount={amount} currency={currency} />
        ),
      )}
      {shown < entries.length ? (
        <Button small variant="secondary" title={t('loadMore')} onPress={() => setShown(shown * 2)} />
      ) : null}
      {shown >= entries.length && count > entries.length ? (
        <Text variant="detail" className="text-center">
          {t('andMore', { more: count - entries.length })}
        </Text>
      ) : null}
    </View>
  );
}

export function Rows({ outcome, isDone }) {
  const { t } = useTranslation('importing');
  const { decimal } = useFormat();
  const [picked, setPicked] = useState();
  const lists = Object.keys(COUNTS).filter((list) => outcome[list].length && !(isDone && list === 'preview'));
  if (lists.length === 0) return null;
  const list = lists.includes(picked) ? picked : lists[0];
  const options = lists.map((value) => ({
    value,
    label: `${t(`lists.${value}`)} · ${decimal(outcome[COUNTS[value]])}`,
  }));
  return (
    <>
      <Pills wrap label={t('lists.label')} options={options} value={list} onChange={setPicked} />
      <Entries
        key={list}
        entries={outcome[list]}
        count={outcome[COUNTS[list]]}
        tone={list === 'errors' ? 'bad' : 'title'}
      />
    </>
  );
}
