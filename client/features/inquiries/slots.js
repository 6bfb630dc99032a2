import { ClientInquiries } from './ClientInquiries';

export const clientTabs = [{ name: 'inquiries', Component: ClientInquiries }];
