export { OwnInquiriesScreen as default } from '@/features/inquiries/OwnInquiriesScreen';
