import { useCan, useMe } from '@/store';
import { entriesOf } from './additions';

// The entries of one kind that this user may see.
export function useEntries(kind) {
  const [can, me] = [useCan(), useMe()];
  return entriesOf(kind).filter(({ area, action, show }) => (!area || can(area, action)) && (!show || show(can, me)));
}
