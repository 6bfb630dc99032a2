import { useEffect, useRef } from 'react';
import { useStable } from './useStable';

// For a row that scrolls sideways: spread `scroller` on its ScrollView, and give each option `measure(value)` as onLayout.
export function useChosenInView(chosen) {
  const ref = useRef(null);
  const sizes = useRef({ visible: 0, options: new Map() });

  const centre = useStable((animated) => {
    const { visible, options } = sizes.current;
    const option = options.get(chosen);
    if (option && visible) ref.current?.scrollTo({ x: Math.max(option.x - (visible - option.width) / 2, 0), animated });
  });
  useEffect(() => centre(true), [centre, chosen]);

  const measure = (value) => (event) => {
    sizes.current.options.set(value, event.nativeEvent.layout);
    centre(false);
  };
  function onLayout(event) {
    sizes.current.visible = event.nativeEvent.layout.width;
    centre(false);
  }
  return {
    measure,
    scroller: {
      ref,
      onLayout,
      horizontal: true,
      showsHorizontalScrollIndicator: false,
      keyboardShouldPersistTaps: 'handled',
    },
  };
}
