import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sumOf } from '#domain/money.js';
import { STAGES } from '#domain/proposals.js';
import {
  ActionSheet,
  Amount,
  Card,
  Divider,
  IconButton,
  ListScreen,
  ProgressBar,
  Text,
  Touchable,
  useSearch,
  useSheet,
  useSorting,
} from '@/components';
import { useEmptyDocuments } from '@/features/documents/DocumentList';
import { DocumentRow } from '@/features/documents/DocumentRow';
import { useDocumentTable } from '@/features/documents/list/useDocumentTable';
import { usePipeline, usePipelineProposals } from './queries';
import { usePeriod } from './usePeriod';

function StageBar({ stage, count, value, most, onPress }) {
  const { t } = useTranslation('proposals');
  const label = t(`stage.${stage}`);
  return (
    <Touchable wide onPress={onPress} className="min-h-11 w-[47%] justify-end gap-0.5 xl:w-auto xl:min-w-28 xl:flex-1">
      <Text variant="caption">{`${label} (${count})`}</Text>
      <Amount variant="label" value={value} />
      <View aria-hidden>
        <ProgressBar value={value / most} label={label} />
      </View>
    </Touchable>
  );
}

function Overview({ pipeline: { stages, winRate }, onPick }) {
  const { t } = useTranslation('proposals');
  const waiting = stages.filter(({ stage }) => stage === 'sent' || stage === 'viewed');
  const most = Math.max(...stages.map(({ value }) => value));
  const used = stages.filter(({ count }) => count > 0);
  if (used.length === 0) return null;
  return (
    <Card outlined className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-3">
        <View>
          <Text variant="detail">{t('pipeline.waiting')}</Text>
          <Amount variant="stat" value={sumOf(waiting, 'value')} />
        </View>
        <View className="items-end">
          <Text variant="detail">{t('pipeline.winRate')}</Text>
          <Text variant="stat" tabular>
            {winRate === null ? '–' : t('pipeline.percent', { percent: Math.round(winRate * 100) })}
          </Text>
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-y-3 xl:gap-x-6">
        {used.map((it) => (
          <StageBar key={it.stage} {...it} most={most} onPress={() => onPick(it.stage)} />
        ))}
      </View>
    </Card>
  );
}

export function PipelineScreen() {
  const { t } = useTranslation('proposals');
  const [period, { search, q }, empty] = [usePeriod(), useSearch(), useEmptyDocuments({ type: 'proposal' })];
  const [[stage, setStage], periods, { from }] = [useState(''), useSheet(), period];
  const pipeline = usePipeline({ from }).data;
  const stages = [{ value: '', label: t('all') }, ...STAGES.map((value) => ({ value, label: t(`stage.${value}`) }))];
  return (
    <ListScreen
      title={t('terms:types.proposal')}
      subtitle={period.label}
      query={usePipelineProposals({ q, stage, from, ...useSorting() })}
      {...useDocumentTable({ type: 'proposal', isSummed: true })}
      sortedBy="issueDate"
      search={search}
      pills={{ label: t('pipeline.stage'), options: stages, value: stage, onChange: setStage }}
      actions={<IconButton icon="calendar-outline" label={t('pipeline.period.label')} onPress={periods.show} />}
      filtered={Boolean(q || stage || from)}
      header={pipeline && !q && !stage ? <Overview pipeline={pipeline} onPick={setStage} /> : null}
      create={empty.action}
      empty={empty}
      renderItem={(proposal) => <DocumentRow document={proposal} />}
    >
      <ActionSheet {...periods.props} title={t('pipeline.period.label')} actions={period.choices} />
    </ListScreen>
  );
}
