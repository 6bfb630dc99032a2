import { CreditSections, useClientPaymentActions } from './clientSlots';
import { PaymentNotices, PaymentsSection, RecordPaymentButton, usePaymentActions } from './invoiceSlots';

export const documentButtons = [{ Component: RecordPaymentButton, order: 10 }];
export const documentNotices = [{ Component: PaymentNotices, order: 10 }];
export const documentSections = [{ Component: PaymentsSection, order: 20 }];
export const documentActions = [{ hook: usePaymentActions, order: 10 }];
export const clientSections = [{ Component: CreditSections, order: 10 }];
export const clientActions = [{ hook: useClientPaymentActions, order: 20 }];
