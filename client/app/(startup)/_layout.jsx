export { GateLayout as default } from '@/features/startup/GateLayout';
