import { useTranslation } from 'react-i18next';
import { Button, Screen } from '@/components';
import { useCan, useMe } from '@/store';
import { Figures } from './Figures';
import { refreshAll } from './queries';
import { Tiles } from './Tiles';
import { useEntries } from './useEntries';

const ORDER_OF_TILES = 100;
const draw = (entries) => entries.map(({ key, Component }) => <Component key={key} />);

export function HomeScreen() {
  const { t } = useTranslation('home');
  const [can, me] = [useCan(), useMe()];
  const [sections, buttons] = [useEntries('sections'), useEntries('headerButtons')];
  return (
    <Screen title={t('tabs.home')} subtitle={me.workspace?.name} actions={draw(buttons)} onRefresh={refreshAll}>
      {draw(sections.filter(({ order }) => order < 0))}
      <Figures />
      {can('invoices', 'create') ? (
        <Button writes icon="add" title={t('newInvoice')} href="/documents/new?type=salesInvoice" />
      ) : null}
      {draw(sections.filter(({ order }) => order >= 0 && order < ORDER_OF_TILES))}
      <Tiles />
      {draw(sections.filter(({ order }) => order >= ORDER_OF_TILES))}
    </Screen>
  );
}
