import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListScreen, useSearch, useSorting } from '@/components';
import { useCan, useMe } from '@/store';
import { describeDuration } from './duration';
import { InquiryRow } from './InquiryRow';
import { useInquiries, useInquirySummary } from './queries';
import { InquiryScreen } from './InquiryScreen';

const COLUMNS = [
  { key: 'subject', kind: 'name', flex: 3 },
  { key: 'from', kind: 'text', part: 'subtitle' },
  { key: 'createdAt', kind: 'time', heading: 'received', part: 'detail', flex: 2.4, minor: true },
  { key: 'badge', kind: 'badge', heading: 'status' },
];

export function InquiryListScreen() {
  const { t } = useTranslation('inquiries');
  const [me, can] = [useMe(), useCan()];
  const { search, q } = useSearch();
  const views = {
    all: {},
    new: { status: 'new' },
    mine: { assigneeId: me.id },
    handled: { status: 'handled' },
    won: { outcome: 'won' },
    lost: { outcome: 'lost' },
    spam: { outcome: 'spam' },
  };
  const [view, setView] = useState(useLocalSearchParams().view === 'new' ? 'new' : 'all');
  const options = Object.keys(views).map((value) => ({ value, label: t([`state.${value}`, value]) }));
  const usual = useInquirySummary().data?.usualSecondsToFirstReply;
  return (
    <ListScreen
      title={t('title')}
      subtitle={typeof usual === 'number' ? t('usualReply', { time: describeDuration(usual, t) }) : null}
      query={useInquiries({ q, ...views[view], ...useSorting() })}
      search={search}
      pills={{ label: t('clients:list.show'), options, value: view, onChange: setView }}
      actions={<IconButton icon="globe-outline" label={t('publicForm.title')} href="/inquiries/public-form" />}
      create={can('crm', 'create') && { label: t('add'), href: '/inquiries/new' }}
      empty={{ icon: 'chatbox-ellipses-outline', title: t('empty'), message: t('emptyHelp') }}
      beside={InquiryScreen}
      columns={COLUMNS}
      sortedBy="createdAt"
      renderItem={(inquiry) => <InquiryRow inquiry={inquiry} />}
    />
  );
}
