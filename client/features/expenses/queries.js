import { del, patch, post, save, usePagedList, useRecord, useWrite } from '@/api';

export const useExpenses = (filters) => usePagedList('/expenses', filters);
export const useAddExpense = () => useWrite((expense) => post('/expenses', expense));
export const useVoidExpense = () => useWrite((id) => post(`/expenses/${id}/void`));

export const useFiling = (id) => useRecord(id && `/documents/${id}/filing`);
export const useChangeFiling = () => useWrite((id, changes) => patch(`/documents/${id}/filing`, changes));
export const useExpensesToPassOn = (clientId) => useRecord(clientId ? `/clients/${clientId}/expenses` : null);

export const useCategories = (filters) => usePagedList('/expense-categories', filters);
export const useSaveCategory = () => useWrite((category) => save('/expense-categories', category));
export const useDeleteCategory = () => useWrite((id) => del(`/expense-categories/${id}`));
