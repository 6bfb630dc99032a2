export { tokens } from '@/api/tokens';
