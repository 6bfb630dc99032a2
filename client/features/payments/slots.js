import { CreditSwitch } from './CreditSwitch';
import { CreditSections, useClientPaymentActions } from './clientSlots';
import {
  CreditOffer,
  PaymentsSection,
  PendingNotice,
  RecordPaymentButton,
  RefundOffer,
  usePaymentActions,
} from './invoiceSlots';
import { usePayMany } from './usePayMany';

export const documentButtons = [{ Component: RecordPaymentButton, order: 10 }];
export const documentNotices = [PendingNotice, CreditOffer, RefundOffer].map((Component) => ({ Component, order: 10 }));
export const beforeSending = [{ Component: CreditSwitch }];
export const documentSections = [{ Component: PaymentsSection, order: 20 }];
export const documentActions = [{ hook: usePaymentActions, order: 10 }];
export const clientSections = [{ Component: CreditSections, order: 10 }];
export const clientActions = [{ hook: useClientPaymentActions, order: 20 }];
export const manyDocumentsActions = [{ hook: usePayMany, order: 20 }];
