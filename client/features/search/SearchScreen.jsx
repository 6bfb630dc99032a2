import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, ListScreen, Section, useSearch } from '@/components';
import { useCan, useFormat } from '@/store';
import { StatusBadge } from '../documents/StatusBadge';
import { GROUPS, groupsFor, hrefOf } from './groups';
import { useResults } from './queries';

function Shift({ shift: { title, start, end }, href }) {
  const { instant, time } = useFormat();
  return <ListRow icon={GROUPS.shifts.icon} title={title} subtitle={`${instant(start)} – ${time(end)}`} href={href} />;
}

function Result({ result }) {
  const { group, title, subtitle, amount, currency, document } = result;
  const href = hrefOf(result, useFormat());
  if (group === 'shifts') return <Shift shift={result} href={href} />;
  return (
    <ListRow
      {...{ title, subtitle, amount, currency }}
      icon={GROUPS[group].icon}
      badge={document && <StatusBadge overdueFirst document={document} />}
      href={href}
    />
  );
}

export function SearchScreen() {
  const { t } = useTranslation('search');
  const can = useCan();
  const { search, q } = useSearch();
  const [group, setGroup] = useState('');
  const results = useResults(q, group);
  const query = q ? results : { items: [], refetch: () => {} };
  const options = [{ value: '', label: t('all') }, ...groupsFor(can).map((value) => ({ value, label: t(value) }))];

  function renderItem(result, index) {
    if (group || query.items[index - 1]?.group === result.group) return <Result result={result} />;
    const seeAll = <Button variant="link" title={t('seeAll')} onPress={() => setGroup(result.group)} />;
    return (
      <Section title={t(result.group)} action={result.hasMore ? seeAll : null}>
        <Result result={result} />
      </Section>
    );
  }

  return (
    <ListScreen
      title={t('search')}
      exportable={false}
      search={{ ...search, autoFocus: true, placeholder: t('placeholder') }}
      pills={{ label: t('clients:list.show'), options, value: group, onChange: setGroup }}
      filtered={Boolean(q)}
      empty={{ icon: 'search-outline', title: t('prompt'), message: t('promptHelp') }}
      {...{ query, renderItem }}
    />
  );
}
