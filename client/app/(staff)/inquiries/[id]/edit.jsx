export { EditInquiryScreen as default } from '@/features/inquiries/InquiryForm';
