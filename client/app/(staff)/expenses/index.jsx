export { ExpenseListScreen as default } from '@/features/expenses/ExpenseListScreen';
