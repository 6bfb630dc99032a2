import { useTranslation } from 'react-i18next';
import { Button, Screen } from '@/components';
import { useCan, useMe } from '@/store';
import { Figures } from './Figures';
import { refreshAll } from './queries';
import { Tiles } from './Tiles';
import { useEntries } from '../registry/useEntries';

const ORDER_OF_TILES = 100;
const draw = (entries) => entries.map(({ key, Component }) => <Component key={key} />);

// The first of these that the role allows is Home's button.
const MAIN_ACTIONS = [
  { area: 'invoices', type: 'salesInvoice' },
  { area: 'proposals', type: 'proposal' },
];

function MainAction() {
  const [{ t }, can] = [useTranslation(), useCan()];
  const type = MAIN_ACTIONS.find(({ area }) => can(area, 'create'))?.type;
  return type ? (
    <Button writes icon="add" title={t(`documents:new.${type}`)} href={`/documents/new?type=${type}&pick=party`} />
  ) : null;
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const me = useMe();
  const [sections, buttons] = [useEntries('sections'), useEntries('headerButtons')];
  return (
    <Screen title={t('tabs.home')} subtitle={me.workspace?.name} actions={draw(buttons)} onRefresh={refreshAll}>
      {draw(sections.filter(({ order }) => order < 0))}
      <Figures />
      <MainAction />
      {draw(sections.filter(({ order }) => order >= 0 && order < ORDER_OF_TILES))}
      <Tiles />
      {draw(sections.filter(({ order }) => order >= ORDER_OF_TILES))}
    </Screen>
  );
}
