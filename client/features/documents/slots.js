import { CreditNotice } from './detail/CreditNotice';
import { useAmending } from './detail/useAmending';
import { restockSection } from './editor/RestockField';

export const documentActions = [{ hook: useAmending, order: 90 }];
export const documentNotices = [{ Component: CreditNotice, order: 5 }];
export const editorSections = [restockSection];
