export { NewExpenseScreen as default } from '@/features/expenses/NewExpenseScreen';
