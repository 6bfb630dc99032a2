import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconButton, ListRow, ListScreen, Text, useAddress, useSearch, useSheet } from '@/components';
import { useCan, useFormat } from '@/store';
import { ChosenFilters, ClientFiltersSheet } from './ClientFilters';
import { useClients, useSavedFilters } from './queries';
import { SavedFilters } from './SavedFilters';
import { useClientTable } from './useClientTable';

const VIEWS = {
  all: {},
  owing: { owing: true },
  customers: { kind: 'customer' },
  suppliers: { kind: 'supplier' },
  archived: { archived: true },
};

function ClientRow({ client, showsLastContact }) {
  const { t } = useTranslation('clients');
  const { date, dayOf } = useFormat();
  // An email address comes last, as it seldom fits beside an amount.
  const subtitle = client.company || client.phone || client.email;
  const standing = client.archived ? 'list.archived' : client.kind === 'supplier' && 'kind.supplier';
  const lastContact = client.lastContactAt
    ? t('list.lastContact', { date: date(dayOf(client.lastContactAt)) })
    : t('list.neverContacted');
  return (
    <ListRow
      avatar={client.name}
      title={client.name}
      subtitle={
        subtitle && (
          <Text variant="detail" numberOfLines={1}>
            {subtitle}
          </Text>
        )
      }
      detail={showsLastContact ? lastContact : client.tags.join(' · ')}
      amount={client.balance || undefined}
      badge={standing ? <Badge label={t(standing)} /> : null}
      href={`/clients/${client.id}`}
    />
  );
}

export function ClientListScreen() {
  const { t } = useTranslation('clients');
  const can = useCan();
  const { search, q } = useSearch();
  const [{ view: asked, sort, direction, tag, ownerId, ownerName, quietDays }, changeAddress] = useAddress();
  const [chosenView, setView] = useState(asked === 'customers' || asked === 'suppliers' ? asked : 'all');
  const owner = ownerId && { id: ownerId, name: ownerName };
  const filters = { sort, tag, owner, quietDays };
  const setFilters = (next) =>
    changeAddress({
      sort: next.sort,
      direction: next.sort === sort && direction,
      tag: next.tag,
      quietDays: next.quietDays,
      ownerId: next.owner?.id,
      ownerName: next.owner?.name,
    });
  const sheet = useSheet();
  const views = Object.keys(VIEWS).filter((name) => name !== 'owing' || can('invoices'));
  const saved = useSavedFilters().data?.saved ?? [];
  const savedView = saved.find(({ id }) => id === chosenView);
  const view = savedView || VIEWS[chosenView] ? chosenView : 'all';
  const chosen = Object.entries({ q, sort, direction, tag, ownerId, quietDays: Number(quietDays) });
  const shown = { ...(savedView?.filters ?? VIEWS[view]), ...Object.fromEntries(chosen.filter(([, value]) => value)) };
  function showSaved({ id }) {
    setFilters({});
    search.onChange('');
    setView(id);
    sheet.hide();
  }
  return (
    <ListScreen
      title={t('title')}
      query={useClients(shown)}
      {...useClientTable()}
      search={{ ...search, placeholder: t('list.search') }}
      pills={{
        label: t('list.show'),
        options: [
          ...views.map((value) => ({ value, label: t(`list.${value}`) })),
          ...saved.map(({ id, name }) => ({ value: id, label: name })),
        ],
        value: view,
        onChange: setView,
      }}
      filters={<ChosenFilters filters={filters} onChange={setFilters} />}
      filtered={Boolean(q || view !== 'all' || tag || owner || quietDays)}
      actions={<IconButton icon="options-outline" label={t('list.filters')} onPress={sheet.show} />}
      create={can('crm', 'create') && { label: t('new'), href: '/clients/new' }}
      empty={{
        icon: 'people-outline',
        title: t('list.empty'),
        alternative: { label: t('importing:offer'), href: '/imports/clients' },
      }}
      renderItem={(client) => (
        <ClientRow client={client} showsLastContact={shown.sort === 'lastContact' || Boolean(shown.quietDays)} />
      )}
    >
      <ClientFiltersSheet {...sheet.props} filters={filters} onChange={setFilters}>
        <SavedFilters saved={saved} filters={shown} onSaved={showSaved} />
      </ClientFiltersSheet>
    </ListScreen>
  );
}
