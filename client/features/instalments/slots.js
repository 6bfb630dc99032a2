import { Instalments } from './Instalments';
import { useSplitAction } from './SplitSheet';

export const documentNotices = [{ Component: Instalments, order: 40 }];
export const documentActions = [{ hook: useSplitAction, order: 40 }];
