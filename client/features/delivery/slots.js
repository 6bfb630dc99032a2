import { DeliveryButtons } from './DeliveryButtons';
import { Emails } from './Emails';
import { ClientReminders, InvoiceReminders } from './Reminders';
import { useRemindMany } from './useRemindMany';

export const documentNotices = [{ Component: DeliveryButtons, order: 20 }];
export const documentSections = [
  { Component: Emails, order: 30 },
  { Component: InvoiceReminders, order: 40 },
];
export const clientSections = [{ Component: ClientReminders, order: 20 }];
export const manyDocumentsActions = [{ hook: useRemindMany, order: 10 }];
