import { useTranslation } from 'react-i18next';
import { clientSchema } from '#domain/schemas/clients.js';
import { archiveActions, FormSheet, ONE_OF_MANY, TagsField } from '@/components';
import { useCan, useFormat } from '@/store';
import { ClientScreen } from './ClientScreen';
import { readClient, useSaveClient } from './queries';

const tagsSchema = clientSchema.pick(['tags']);

function TagSheet({ rows: _, ...sheet }) {
  const { t } = useTranslation('clients');
  return (
    <FormSheet
      {...sheet}
      schema={tagsSchema}
      validate={({ tags }) => ({ tags: !tags?.length && t('validation:required') })}
      initialValues={{ tags: [] }}
    >
      <TagsField name="tags" label={t('field.tags')} />
    </FormSheet>
  );
}

// The props that make the list of clients a table.
export function useClientTable() {
  const { t } = useTranslation('clients');
  const [can, { money, date, dayOf }, saveClient] = [useCan(), useFormat(), useSaveClient(ONE_OF_MANY)];

  // Read afresh, so that a tag that a colleague has just added stays.
  async function addTags({ id }, added) {
    const { tags, version } = await readClient(id);
    await saveClient.run({ id, version, tags: [...new Set([...tags, ...added.tags])] });
  }
  const columns = [
    { key: 'name', label: t('order.name'), sorts: 'asc', flex: 2, lines: 2, strong: true, cell: (it) => it.name },
    { key: 'email', label: t('field.email'), sorts: 'asc', flex: 2.5, cell: (it) => it.email },
    { key: 'phone', label: t('field.phone'), flex: 1.3, minor: true, cell: (it) => it.phone },
    { key: 'tags', label: t('field.tags'), flex: 1.6, lines: 2, minor: true, cell: (it) => it.tags.join(', ') },
    {
      key: 'lastContact',
      label: t('order.lastContact'),
      sorts: 'desc',
      flex: 1.2,
      minor: true,
      cell: (it) => (it.lastContactAt ? date(dayOf(it.lastContactAt)) : null),
    },
    can('invoices') && {
      key: 'balance',
      label: t('order.balance'),
      kind: 'money',
      sums: true,
      cell: (it) => (it.balance ? money(it.balance) : '–'),
    },
  ];
  const tag = { icon: 'pricetag-outline', label: t('action.addTags'), Form: TagSheet, each: addTags };
  return {
    columns,
    sortedBy: 'name',
    beside: ClientScreen,
    many: {
      nameOf: (it) => it.name,
      actions: can('crm', 'edit') ? [tag, ...archiveActions(saveClient, t, t('action.archiveClosesPortal'))] : [],
    },
  };
}
