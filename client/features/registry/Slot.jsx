import { additionsIn } from './additions';
import { slotFiles } from './slotFiles';

export const slotsOf = additionsIn(slotFiles);

// Draws what the features add under this name, and hands each the other props.
export const Slot = ({ name, ...props }) =>
  slotsOf(name).map(({ key, Component }) => <Component key={key} {...props} />);

// Each answers { actions, sheets }. The list is fixed at build time, so the hooks always run in the same order.
export const useSlotActions = (name, props) => slotsOf(name).map(({ hook }) => hook(props));
