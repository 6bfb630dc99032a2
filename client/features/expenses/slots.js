import { categorySection, passOnSection } from './editorSections';
import { FilingSection, useExpenseActions } from './purchaseSlots';

export const editorSections = [categorySection, passOnSection];
export const documentSections = [{ Component: FilingSection, order: 10 }];
export const documentActions = [{ hook: useExpenseActions, order: 90 }];
