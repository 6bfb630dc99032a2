import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Screen, useIsWide } from '@/components';
import { useCan, useMe } from '@/store';
import { Counts, MoneyFigures } from './Figures';
import { refreshAll } from './queries';
import { Tasks } from './tasks/Tasks';
import { Waiting } from './tasks/Waiting';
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

// In a wide window the side menu stands for the tiles, and the smaller things go beside the tasks.
export function HomeScreen() {
  const { t } = useTranslation('home');
  const [me, isWide] = [useMe(), useIsWide()];
  const [sections, buttons] = [useEntries('sections'), useEntries('headerButtons')];
  return (
    <Screen spread title={t('tabs.home')} subtitle={me.workspace?.name} actions={draw(buttons)} onRefresh={refreshAll}>
      {draw(sections.filter(({ order }) => order < 0))}
      <MoneyFigures />
      {isWide ? null : <MainAction />}
      <View className={isWide ? 'flex-row items-start gap-3' : 'gap-3'}>
        <View className={isWide ? 'flex-[2]' : ''}>
          <Tasks />
        </View>
        <View className={isWide ? 'flex-1 gap-3 pt-11' : 'gap-3'}>
          {isWide ? <MainAction /> : null}
          <Waiting />
          <Counts />
          {draw(sections.filter(({ order }) => order >= 0 && order < ORDER_OF_TILES))}
        </View>
      </View>
      {isWide ? null : <Tiles />}
      {draw(sections.filter(({ order }) => order >= ORDER_OF_TILES))}
    </Screen>
  );
}
