export { InquiryListScreen as default } from '@/features/inquiries/InquiryListScreen';
