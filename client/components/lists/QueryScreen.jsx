import { Screen } from '../Screen';
import { dataOf, NoAnswer } from './states';

// Shows a page with `title` while the record is on its way, and then whatever screen `children` makes of it.
export function QueryScreen({ query, title, back, children }) {
  const data = dataOf(query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title} back={back ?? (title ? undefined : true)}>
      <NoAnswer query={query} />
    </Screen>
  );
}
