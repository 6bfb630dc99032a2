export { MyInvoicesScreen as default } from '@/features/portal/DocumentLists';
