export { PublicFormScreen as default } from '@/features/inquiries/PublicFormScreen';
