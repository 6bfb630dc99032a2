import { useWindowDimensions } from 'react-native';

const TOO_LARGE_FOR_TWO_COLUMNS = 1.4;
const WIDE_FROM = 1000;
const ROOM_BESIDE_FROM = 1280;
const PAGE_WIDTH = 720;

// The style that keeps content to a readable column.
export const READABLE = { width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' };

// Tables and Home take the whole of a wide window.
const SPREAD = { width: '100%', paddingLeft: 24, paddingRight: 24 };

export const usePageWidth = () => Math.min(useWindowDimensions().width, PAGE_WIDTH);

// A desktop window or a tablet on its side: there is room for a menu beside the page.
export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

// There is room for a second column too: a record beside its list, or a preview beside its form.
export const useHasRoomBeside = () => useWindowDimensions().width >= ROOM_BESIDE_FROM;

export const useColumnStyle = (spreads) => (useIsWide() && spreads ? SPREAD : READABLE);

// Whether the phone's text is set so large that what stands side by side should be stacked.
export const useLargeText = () => useWindowDimensions().fontScale >= TOO_LARGE_FOR_TWO_COLUMNS;
