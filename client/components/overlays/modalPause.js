import { Platform } from 'react-native';

// iOS ignores a modal that opens while another is still closing. Its pickers and share sheet are modals too.
export const MODAL_PAUSE = Platform.OS === 'ios' ? 100 : 0;

export const modalClosed = () => MODAL_PAUSE && new Promise((resolve) => setTimeout(resolve, MODAL_PAUSE));
