export { ClosedPeriodsScreen as default } from '@/features/periods/ClosedPeriodsScreen';
