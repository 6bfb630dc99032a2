import { DocumentMails } from './Mails';

export const documentSections = [{ Component: DocumentMails, order: 29 }];
