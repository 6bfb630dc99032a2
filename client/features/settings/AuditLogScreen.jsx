import { useTranslation } from 'react-i18next';
import { AREAS } from '#domain/permissions.js';
import {
  Button,
  Card,
  DateInput,
  IconButton,
  KeyValue,
  ListRow,
  ListScreen,
  Notice,
  PickerInput,
  SelectInput,
  Sheet,
  Text,
  useAddress,
  useSearch,
  useSheet,
  useSorting,
} from '@/components';
import { useFormat } from '@/store';
import { useAuditEntries, usePeople, usePerson } from './queries';

const describePerson = ({ displayName, email }) => ({ label: displayName, detail: email });

const COLUMNS = [
  { key: 'at', kind: 'time', heading: 'when' },
  { key: 'userName', kind: 'text', heading: 'who', flex: 1.5 },
  { key: 'title', kind: 'name', heading: 'description', flex: 3 },
  { key: 'subtitle', kind: 'text', heading: 'record', flex: 2.6 },
];

function FilterSheet({ filters, onChange, ...sheet }) {
  const { t } = useTranslation('settings');
  const person = usePerson(filters.userId).data;
  const bound = (name) => ({
    label: t(`audit.${name}`),
    value: filters[name],
    onChange: (value) => onChange({ [name]: value }),
  });
  const modules = [
    { value: '', label: t('all') },
    ...AREAS.map((value) => ({ value, label: t(`terms:module.${value}`) })),
  ];
  return (
    <Sheet {...sheet} title={t('audit.filters')} footer={<Button title={t('done')} onPress={sheet.onClose} />}>
      <PickerInput
        label={t('audit.user')}
        value={filters.userId}
        onChange={(userId) => onChange({ userId })}
        noneLabel={t('audit.anyone')}
        useOptions={usePeople}
        describe={describePerson}
        valueLabel={person?.displayName}
      />
      <SelectInput {...bound('module')} options={modules} />
      <DateInput clearable {...bound('from')} />
      <DateInput clearable {...bound('to')} />
    </Sheet>
  );
}

function EntrySheet({ entry, ...sheet }) {
  const { t } = useTranslation('settings');
  const { instant } = useFormat();
  if (!entry) return null;
  return (
    <Sheet {...sheet} title={entry.summary}>
      <Card>
        <KeyValue label={t('audit.record')} value={entry.label} />
        <KeyValue label={t('audit.module')} value={t(`terms:module.${entry.module}`)} />
        <KeyValue label={t('audit.user')} value={entry.userName} />
        <KeyValue label={t('audit.when')} value={instant(entry.at)} />
      </Card>
      {entry.withheld ? <Notice icon="lock-closed-outline" message={t('audit.withheld')} /> : null}
      {entry.details.map(({ field, before, after }, index) => (
        <Card key={index} outlined className="gap-1">
          <Text variant="label">{field}</Text>
          <Text selectable variant="detail">
            {t('audit.before', { value: before || '–' })}
          </Text>
          <Text selectable tone="title">
            {t('audit.after', { value: after || '–' })}
          </Text>
        </Card>
      ))}
    </Sheet>
  );
}

export function AuditLogScreen() {
  const { t } = useTranslation('settings');
  const [{ instant }, { search, q }, filtering, viewing] = [useFormat(), useSearch(), useSheet(), useSheet()];
  const [{ userId, module, from, to }, changeAddress] = useAddress();
  const filters = { userId, module, from, to };
  const count = Object.values(filters).filter(Boolean).length;
  return (
    <ListScreen
      title={t('audit.title')}
      query={useAuditEntries({ q, ...filters, ...useSorting() })}
      search={search}
      filtered={Boolean(q || count)}
      actions={<IconButton icon="options-outline" label={t('audit.filters')} count={count} onPress={filtering.show} />}
      empty={{ icon: 'footsteps-outline' }}
      columns={COLUMNS}
      sortedBy="at"
      renderItem={(entry) => (
        <ListRow
          title={entry.summary}
          subtitle={entry.label}
          detail={`${entry.userName} · ${instant(entry.at)}`}
          onPress={() => viewing.show(entry)}
        />
      )}
    >
      <FilterSheet {...filtering.props} filters={filters} onChange={changeAddress} />
      <EntrySheet {...viewing.props} entry={viewing.value} />
    </ListScreen>
  );
}
