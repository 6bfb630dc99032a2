export { ModulesScreen as default } from '@/features/settings/ModulesScreen';
