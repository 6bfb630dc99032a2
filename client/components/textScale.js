import { useWindowDimensions } from 'react-native';

const TOO_LARGE_FOR_TWO_COLUMNS = 1.4;

// Whether the phone's text is set so large that what stands side by side should be stacked.
export const useLargeText = () => useWindowDimensions().fontScale >= TOO_LARGE_FOR_TWO_COLUMNS;
