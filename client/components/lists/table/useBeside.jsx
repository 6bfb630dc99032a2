import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAddress } from '../../address';
import { useHasRoomBeside } from '../../layout';
import { closeOnBack, RecordPane } from '../../recordPane';
import { useStable } from '../../useStable';

// Where there is room, a row opens `RecordScreen` beside its list. The address says which one, as `record`.
export function useBeside(RecordScreen) {
  const [[{ record }, change], hasRoom, isFocused] = [useAddress(), useHasRoomBeside(), useIsFocused()];
  const isPossible = Boolean(RecordScreen) && hasRoom;
  const id = isPossible ? record : undefined;
  const close = useStable(() => change({ record: null }));
  useEffect(() => (id && isFocused ? closeOnBack(close) : undefined), [id, isFocused, close]);
  return {
    id,
    close,
    open: isPossible ? (item) => change({ record: item.id }) : undefined,
    pane: id ? (
      <RecordPane value={{ id, close }}>
        <RecordScreen key={id} />
      </RecordPane>
    ) : null,
  };
}
