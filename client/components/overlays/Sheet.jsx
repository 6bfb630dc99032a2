import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { Platform, View } from 'react-native';
import { placeOfLastPress } from '@/platform/keys';
import { useIsWide } from '../layout';
import { MenuRow } from '../Menu';
import { useLayer, useLayers } from './layers';
import { MenuPanel } from './MenuPanel';
import { modalClosed } from './modalPause';
import { Overlays } from './Overlays';
import { SheetFrame } from './SheetFrame';

function OpenSheet(props) {
  const layer = useLayer();
  // On a phone the cover is drawn inside the top sheet, and must not be hidden with it.
  const isCovered = useLayers(
    ({ layers, Cover }) => (Platform.OS === 'web' && Boolean(Cover)) || layers.slice(0, -1).includes(layer),
  );
  return <SheetFrame {...props} isCovered={isCovered} above={<Overlays layer={layer} />} />;
}

// Its content exists only while it is open, and it never covers a screen that was pushed over its own.
export function Sheet({ open = true, ...props }) {
  const isFocused = useIsFocused();
  return open && isFocused ? <OpenSheet {...props} /> : null;
}

// Spread `props` on a sheet, and open it with `show`. `value` is what `show` was given.
export function useSheet(startsOpen) {
  const [shown, setShown] = useState(startsOpen ? {} : null);
  const show = useCallback((value) => setShown({ value }), []);
  const hide = useCallback(() => setShown(null), []);
  return { show, hide, value: shown?.value, props: { open: Boolean(shown), onClose: hide } };
}

// Each action takes the props of a MenuRow. Falsy entries are skipped. In a wide browser window it is a menu.
export function ActionSheet({ actions, children, ...sheet }) {
  async function choose(onPress) {
    sheet.onClose();
    await modalClosed();
    await onPress?.();
  }
  const rows = actions.filter(Boolean).map((action) => ({ ...action, onPress: () => choose(action.onPress) }));
  if (useIsWide() && placeOfLastPress)
    return (
      <Sheet {...sheet} Panel={MenuPanel} actions={rows}>
        {children}
      </Sheet>
    );
  return (
    <Sheet {...sheet}>
      {children}
      <View className="gap-2">
        {rows.map((row) => (
          <MenuRow key={row.label} chevron={false} {...row} />
        ))}
      </View>
    </Sheet>
  );
}
