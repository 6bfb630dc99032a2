import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { warehouseSchema } from '#domain/schemas/inventory.js';
import { FormSheet, ListRow, ListScreen, TextField, useSearch, useSheet, useSorting } from '@/components';
import { useCan } from '@/store';
import { useSaveWarehouse, useWarehouses } from './queries';

const COLUMNS = [
  { key: 'name', kind: 'name' },
  { key: 'location', kind: 'text' },
];

export function WarehouseSheet({ warehouse, ...sheet }) {
  const { t } = useTranslation('inventory');
  const saveWarehouse = useSaveWarehouse();
  return (
    <FormSheet
      {...sheet}
      title={warehouse?.name ?? t('newWarehouse')}
      schema={warehouseSchema}
      initialValues={warehouse ?? { name: '', location: '' }}
      version={warehouse?.version}
      onSubmit={(value) => saveWarehouse.run({ ...value, id: warehouse?.id })}
    >
      <TextField name="name" label={t('name')} icon="business-outline" />
      <TextField name="location" label={t('location')} icon="location-outline" />
    </FormSheet>
  );
}

export function WarehouseListScreen() {
  const { t } = useTranslation('inventory');
  const [can, sheet, { search, q }] = [useCan(), useSheet(), useSearch()];
  const [archived, setArchived] = useState('');
  const options = [
    { value: '', label: t('all') },
    { value: 'true', label: t('archived') },
  ];
  return (
    <ListScreen
      title={t('warehouses')}
      query={useWarehouses({ q, archived, ...useSorting() })}
      search={search}
      pills={{ options, value: archived, onChange: setArchived }}
      create={can('inventory', 'create') && { label: t('newWarehouse'), onPress: sheet.show }}
      empty={{ icon: 'business-outline', title: t('noWarehouses'), message: t('needsWarehouse') }}
      columns={COLUMNS}
      sortedBy="name"
      renderItem={({ id, name, location }) => (
        <ListRow icon="business-outline" title={name} subtitle={location} href={`/warehouses/${id}`} />
      )}
    >
      <WarehouseSheet {...sheet.props} />
    </ListScreen>
  );
}
