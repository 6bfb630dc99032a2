import { Icon } from '../../Icon';
import { Touchable } from '../../Touchable';

export const TickMark = ({ value, size = 20 }) => (
  <Icon name={value ? 'checkbox' : 'square-outline'} size={size} tone={value ? 'accent-icon' : 'muted'} />
);

// A table's tick box.
export function Tick({ label, value, onToggle }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={onToggle}
      className="w-10 items-center justify-center"
    >
      <TickMark value={value} />
    </Touchable>
  );
}
