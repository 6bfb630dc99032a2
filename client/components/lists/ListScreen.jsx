import { IconButton } from '../Button';
import { Screen } from '../Screen';
import { ExportButton } from './ExportButton';
import { PagedList } from './PagedList';

// `create` is { label, href or onPress }: the header's plus, and the button of the empty list.
export function ListScreen({ title, subtitle, back, actions, footer, create, empty, children, ...list }) {
  const plus = create ? <IconButton icon="add" variant="primary" writes {...create} /> : null;
  const buttons = (
    <>
      {list.search || list.exportable === false ? null : <ExportButton query={list.query} />}
      {actions}
      {plus}
    </>
  );
  return (
    <Screen {...{ title, subtitle, back, footer }} actions={buttons} scroll={false} fullWidth>
      <PagedList {...list} empty={{ action: create, ...empty }} />
      {children}
    </Screen>
  );
}
