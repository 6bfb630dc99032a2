import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconButton, ListRow, ListScreen, Text, useAddress, useSearch, useSheet } from '@/components';
import { useCan, useFormat } from '@/store';
import { ChosenFilters, ClientFiltersSheet } from './ClientFilters';
import { useClients } from './queries';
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
  const [{ view: asked, sort, direction, tag, ownerId, ownerName }, changeAddress] = useAddress();
  const [view, setView] = useState(asked === 'customers' || asked === 'suppliers' ? asked : 'all');
  const owner = ownerId && { id: ownerId, name: ownerName };
  const filters = { sort, tag, owner };
  const setFilters = (next) =>
    changeAddress({
      sort: next.sort,
      direction: next.sort === sort && direction,
      tag: next.tag,
      ownerId: next.owner?.id,
      ownerName: next.owner?.name,
    });
  const sheet = useSheet();
  const views = Object.keys(VIEWS).filter((name) => name !== 'owing' || can('invoices'));
  return (
    <ListScreen
      title={t('title')}
      query={useClients({ q, ...VIEWS[view], sort, direction, tag, ownerId })}
      {...useClientTable()}
      search={{ ...search, placeholder: t('list.search') }}
      pills={{
        label: t('list.show'),
        options: views.map((value) => ({ value, label: t(`list.${value}`) })),
        value: view,
        onChange: setView,
      }}
      filters={<ChosenFilters filters={filters} onChange={setFilters} />}
      filtered={Boolean(q || view !== 'all' || tag || owner)}
      actions={<IconButton icon="options-outline" label={t('list.filters')} onPress={sheet.show} />}
      create={can('crm', 'create') && { label: t('new'), href: '/clients/new' }}
      empty={{
        icon: 'people-outline',
        title: t('list.empty'),
        alternative: { label: t('importing:offer'), href: '/imports/clients' },
      }}
      renderItem={(client) => <ClientRow client={client} showsLastContact={sort === 'lastContact'} />}
    >
      <ClientFiltersSheet {...sheet.props} filters={filters} onChange={setFilters} />
    </ListScreen>
  );
}
