import { useTranslation } from 'react-i18next';
import { areaOf, TYPE_NAMES } from '#domain/documents.js';
import {
  ActionSheet,
  IconButton,
  ListScreen,
  Pills,
  useAddress,
  useIsWide,
  useSearch,
  useSheet,
  useSorting,
} from '@/components';
import { useCan, useFormat } from '@/store';
import { useEmptyDocuments } from '../DocumentList';
import { DocumentRow } from '../DocumentRow';
import { useDocuments, useDocumentTotals } from '../queries';
import { addressChanges, filtersFrom, queryOf, statusesOf } from './filters';
import { ActiveFilters, FilterSheet } from './FilterSheet';
import { useDocumentTable } from './useDocumentTable';

const NEW_TYPES = {
  salesInvoice: 'receipt-outline',
  proposal: 'ribbon-outline',
  purchaseInvoice: 'cart-outline',
  salesReturn: 'return-down-back-outline',
  purchaseReturn: 'return-up-forward-outline',
};

function NewDocumentSheet({ types, ...sheet }) {
  const { t } = useTranslation('documents');
  const actions = types.map((type) => ({
    icon: NEW_TYPES[type],
    label: t(`new.${type}`),
    href: `/documents/new?type=${type}`,
  }));
  return <ActionSheet {...sheet} title={t('new.any')} actions={actions} />;
}

// A phone has no row of totals, so what is owed stands under the title.
function useOwedText(status, sums) {
  const { t } = useTranslation('documents');
  const [{ money }, isWide] = [useFormat(), useIsWide()];
  if (sums?.length !== 1) return null;
  if (status === 'overdue') return t('table.overdueSum', { amount: money(sums[0].overdue) });
  return status === 'unpaid' && !isWide ? t('table.unpaidSum', { amount: money(sums[0].balance) }) : null;
}

export function DocumentListScreen() {
  const { t } = useTranslation('documents');
  const can = useCan();
  const [params, changeAddress] = useAddress();
  const filters = filtersFrom(params);
  const setFilters = (next) => changeAddress(addressChanges(filters, next));
  const { search, q } = useSearch(params.q);
  const [filterSheet, newSheet] = [useSheet(), useSheet()];
  const { type, status, narrowing } = filters;
  // These lists show what is left to pay, so that they add up to the unpaid total.
  const isOwed = status === 'unpaid' || status === 'overdue';
  const empty = useEmptyDocuments({ type, partyId: narrowing.partyId });
  const asked = { ...queryOf(filters), q };
  const sums = useDocumentTotals(asked, { enabled: useIsWide() || isOwed }).data?.types;

  const all = { value: '', label: t('all') };
  const types = TYPE_NAMES.filter((it) => can(areaOf({ type: it }))).map((value) => ({
    value,
    label: t(`terms:types.${value}`),
  }));
  const statuses = [...new Set([...statusesOf(type), status])].filter(Boolean);
  const newTypes = Object.keys(NEW_TYPES).filter((it) => can(areaOf({ type: it }), 'create'));
  const count = Object.keys(narrowing).length;
  const narrow = { value: narrowing, onChange: (next) => setFilters({ ...filters, narrowing: next }) };
  const chooseType = (next) =>
    setFilters({ narrowing, type: next, status: statusesOf(next).includes(status) ? status : '' });

  return (
    <ListScreen
      title={type ? t(`terms:types.${type}`) : t('title')}
      subtitle={useOwedText(status, sums)}
      query={useDocuments({ ...asked, ...useSorting() })}
      {...useDocumentTable({ type, sums, isOwed })}
      sortedBy={isOwed ? 'dueDate' : 'issueDate'}
      search={{ ...search, placeholder: t('searchHint') }}
      pills={{
        label: t('filters.type'),
        options: [all, ...types],
        value: type,
        onChange: chooseType,
        inAddress: false,
      }}
      filters={
        <>
          <Pills
            label={t('filters.status')}
            options={[
              { value: '', label: t('filters.anyStatus') },
              ...statuses.map((value) => ({ value, label: t([`terms:status.${value}`, `filters.${value}`]) })),
            ]}
            value={status}
            onChange={(next) => setFilters({ ...filters, status: next })}
          />
          {count ? <ActiveFilters {...narrow} /> : null}
        </>
      }
      filtered={Boolean(q || status || count)}
      tools={
        type === 'purchaseInvoice' && can('purchases', 'create') ? (
          <IconButton
            variant="secondary"
            icon="document-attach-outline"
            label={t('eInvoices:import.title')}
            href="/import-e-invoice"
          />
        ) : null
      }
      actions={
        <IconButton icon="options-outline" label={t('filters.title')} count={count} onPress={filterSheet.show} />
      }
      create={!type && newTypes.length > 1 ? { label: t('new.any'), onPress: newSheet.show } : empty.action}
      empty={empty}
      renderItem={(document) => (
        <DocumentRow document={document} {...(isOwed && { amount: document.balance, detail: null })} />
      )}
    >
      <FilterSheet {...filterSheet.props} {...narrow} />
      <NewDocumentSheet {...newSheet.props} types={newTypes} />
    </ListScreen>
  );
}
