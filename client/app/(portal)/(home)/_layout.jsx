export { PortalTabs as default } from '@/features/portal/PortalTabs';
