import { useStatementActions } from './useStatementActions';

export const clientActions = [{ hook: useStatementActions, order: 10 }];
