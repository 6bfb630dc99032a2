import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isReturn, titleKeyOf } from '#domain/documents.js';
import { whyClosed } from '#domain/proposals.js';
import { Button, ListScreen, useIsWide, useSearch, useSheet, useSorting } from '@/components';
import { useDueText } from '@/features/documents/useDueText';
import { Bell } from '@/features/notifications/Bell';
import { InCurrency, useFormat, useMe } from '@/store';
import { BalanceCard } from './BalanceCard';
import { FirmLogo } from './FirmLogo';
import { MyDocumentRow, pathOf } from './MyDocumentRow';
import { PaySheet } from './PaySheet';
import { useMyInvoices, useMyProposals } from './queries';

function useColumns(kind) {
  const [{ t }, { date }, dueText] = [useTranslation('documents'), useFormat(), useDueText()];
  const dueOf = (it) => (it.duePart ? dueText(it) : !isReturn(it) && date(it.dueDate));
  return [
    { key: 'number', kind: 'name', heading: 'document', sorts: 'desc', flex: 1.3 },
    kind === 'invoices' && {
      key: 'type',
      kind: 'text',
      heading: 'kind',
      sorts: null,
      flex: 1.7,
      minWidth: 164,
      cell: (it) => t(titleKeyOf(it)),
    },
    { key: 'issueDate', kind: 'date', heading: 'date' },
    { key: 'dueDate', kind: 'text', heading: kind === 'invoices' ? 'due' : 'validUntil', flex: 1.6, cell: dueOf },
    { key: 'detail', kind: 'text', heading: null, minor: true },
    { key: 'badge', kind: 'badge', heading: 'status' },
    { key: 'total', kind: 'money', heading: 'amount', part: 'figure' },
  ];
}

// `filters` are the pills after "All": { name: what it asks the server for }.
function MyList({ kind, icon, useDocuments, filters, actionOf, ...screen }) {
  const { t } = useTranslation('portal');
  const [{ search, q }, isWide] = [useSearch(), useIsWide()];
  const [filter, setFilter] = useState('');
  const options = ['', ...Object.keys(filters)].map((value) => ({
    value,
    label: t([`terms:status.${value}`, value || 'all']),
  }));
  return (
    <ListScreen
      title={t(`tabs.${kind}`)}
      subtitle={useMe().workspace?.name}
      query={useDocuments({ q, ...filters[filter], ...useSorting() })}
      search={search}
      exportable={false}
      actions={
        <>
          <FirmLogo />
          <Bell />
        </>
      }
      pills={{ label: t('documents:filters.status'), options, value: filter, onChange: setFilter }}
      empty={{ icon, title: t(`empty.${kind}`), message: t('empty.help') }}
      columns={useColumns(kind)}
      sortedBy="issueDate"
      rowButtons={kind === 'invoices' ? 5 : 7}
      renderItem={(document) => {
        const action = actionOf(document);
        if (isWide)
          return (
            <MyDocumentRow
              document={document}
              trailing={action ? <Button small {...action} className="my-1.5" /> : null}
            />
          );
        return (
          <View className="rounded-xl bg-card">
            <MyDocumentRow document={document} />
            {action ? <Button small {...action} className="mx-4 mb-3" /> : null}
          </View>
        );
      }}
      {...screen}
    />
  );
}

export function MyInvoicesScreen() {
  const { t } = useTranslation('portal');
  const [{ money }, paying] = [useFormat(), useSheet()];
  const payButton = (invoice) => ({
    writes: true,
    title: invoice.hasInstalments
      ? t('pay.button')
      : t('payAmount', { amount: money(invoice.payable, invoice.currency) }),
    onPress: () => paying.show(invoice),
  });
  return (
    <MyList
      kind="invoices"
      icon="receipt-outline"
      useDocuments={useMyInvoices}
      filters={{ unpaid: { unpaid: true }, paid: { status: 'paid', writtenOff: false } }}
      header={<BalanceCard />}
      actionOf={(invoice) => invoice.payable > 0 && payButton(invoice)}
    >
      {paying.props.open ? (
        <InCurrency currency={paying.value.currency}>
          <PaySheet id={paying.value.id} onClose={paying.hide} />
        </InCurrency>
      ) : null}
    </MyList>
  );
}

export function MyProposalsScreen() {
  const { t } = useTranslation('portal');
  const { today } = useFormat();
  return (
    <MyList
      kind="proposals"
      icon="ribbon-outline"
      useDocuments={useMyProposals}
      filters={{ open: { status: 'sent' }, accepted: { status: 'accepted' }, declined: { status: 'declined' } }}
      actionOf={(proposal) => !whyClosed(proposal, today()) && { title: t('review'), href: pathOf(proposal) }}
    />
  );
}
