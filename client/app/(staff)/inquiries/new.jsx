export { NewInquiryScreen as default } from '@/features/inquiries/InquiryForm';
