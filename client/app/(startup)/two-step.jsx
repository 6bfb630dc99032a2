export { TwoStepRequiredScreen as default } from '@/features/startup/TwoStepRequiredScreen';
