import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, IconButton, ListRow, ListScreen, Notice, useSearch, useSheet, useSorting } from '@/components';
import { useAccount, useStanding } from '@/features/banking/queries';
import { toast, useCan, useFormat } from '@/store';
import { Closing } from './Closing';
import { LineSheet } from './LineSheet';
import { useConfirmSure, useLines } from './queries';
import { useWording } from './useWording';

const COLUMNS = [
  { key: 'date', kind: 'date' },
  { key: 'name', kind: 'name', part: 'title', flex: 3 },
  { key: 'subtitle', kind: 'text', heading: 'explanation', flex: 2.6 },
  { key: 'badge', kind: 'badge', heading: 'status', flex: 1.2 },
  { key: 'amount', kind: 'money', sums: true },
];

function LineRow({ line, onPress }) {
  const { t } = useTranslation('statements');
  const [{ date }, { titleOf, nameOf }] = [useFormat(), useWording()];
  const [first] = line.suggestions;
  const plan = line.explanation ?? first;
  const badge = first && <Badge label={t(first.sure ? 'sure' : 'check')} tone={first.sure ? 'good' : 'waiting'} />;
  return (
    <ListRow
      title={nameOf(line)}
      subtitle={plan ? titleOf(plan) : t('noSuggestion')}
      detail={date(line.date)}
      amount={line.amount}
      badge={badge}
      onPress={onPress}
    />
  );
}

function ConfirmSure({ accountId, count }) {
  const { t } = useTranslation('statements');
  const [confirmSure, [refusal, setRefusal]] = [useConfirmSure(), useState()];
  async function run() {
    const { confirmed, failed, errors } = await confirmSure.run(accountId);
    if (confirmed) toast(t('confirmed', { count: confirmed }));
    setRefusal(failed ? { title: t('notConfirmed', { count: failed }), message: errors[0].message } : undefined);
  }
  return (
    <>
      {refusal ? <Notice tone="waiting" {...refusal} /> : null}
      <Button writes icon="checkmark-done-outline" title={t('confirmSure', { count })} onPress={run} />
    </>
  );
}

export function LineListScreen() {
  const { t } = useTranslation('statements');
  const { id } = useLocalSearchParams();
  const [can, { search, q }, sheet] = [useCan(), useSearch(), useSheet()];
  const [explained, setExplained] = useState('false');
  const [account, standing, lines] = [
    useAccount(id).data,
    useStanding(id).data,
    useLines(id, { q, explained, ...useSorting() }),
  ];
  const importing = can('banking', 'create') &&
    !account?.archived && { label: t('import.title'), href: `/statements/${id}/import` };
  const options = ['false', 'true'].map((value) => ({ value, label: t(`explained.${value}`) }));
  const emptiness = explained === 'true' ? 'noneExplained' : standing?.hasStatements ? 'allExplained' : 'noLines';
  return (
    <ListScreen
      title={t('title')}
      subtitle={account?.name}
      back={`/bank-accounts/${id}`}
      query={lines}
      search={search}
      filtered={Boolean(q)}
      pills={{ options, value: explained, onChange: setExplained }}
      header={standing?.closing && !q ? <Closing closing={standing.closing} /> : null}
      actions={importing ? <IconButton icon="push-outline" variant="primary" {...importing} /> : null}
      footer={
        standing?.sure && explained === 'false' && !q ? <ConfirmSure accountId={id} count={standing.sure} /> : null
      }
      empty={{ icon: 'checkmark-done-outline', title: t(emptiness), action: explained === 'false' && importing }}
      columns={COLUMNS}
      sortedBy="date"
      renderItem={(line) => <LineRow line={line} onPress={() => sheet.show(line)} />}
    >
      {sheet.value ? (
        <LineSheet sheet={sheet} line={lines.items?.find((it) => it.id === sheet.value.id) ?? sheet.value} />
      ) : null}
    </ListScreen>
  );
}
