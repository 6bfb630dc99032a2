import { useAskAboutDocument } from '../assistant/askAbout';
import { proposalFields, savedProposalStart } from '../proposals/editorSections';
import { ProposalButtons } from '../proposals/ProposalButtons';
import { ProposalStory, ProposalTerms } from '../proposals/ProposalStory';
import { ShareLinkButton, useLinkActions } from '../proposals/sharing';
import { useProposalActions } from '../proposals/useProposalActions';
import { DeliveryButtons, DeliveryOffer } from '../delivery/DeliveryButtons';
import { Emails } from '../delivery/Emails';
import { InvoiceReminders } from '../delivery/Reminders';
import { PaymentNotices, PaymentsSection, RecordPaymentButton, usePaymentActions } from '../payments/invoiceSlots';

// What other features add to a document's screens: one import and one entry each.
// Every entry gets { document }, for every type and status, and itself decides whether it applies and is allowed.

// Components in the detail's footer, below a draft's own Send and Edit.
export const mainButtons = [RecordPaymentButton, ProposalButtons];

// Components between the detail's summary and its lines: notices and a row of small buttons.
export const summaryExtras = [PaymentNotices, DeliveryButtons, ProposalStory];

// Components below the detail's lines, above the history.
export const sections = [ProposalTerms, PaymentsSection, Emails, InvoiceReminders];

// Hooks for the detail's action sheet. Each answers { actions, sheets }: rows as ActionSheet takes them, and
// optionally an element with the sheets that those rows open.
export const actionHooks = [usePaymentActions, useProposalActions, useLinkActions, useAskAboutDocument];

// Components in the sheet that follows sending, which offer ways to deliver it. They also get `onClose`.
export const afterSending = [DeliveryOffer, ShareLinkButton];

// Components inside the editor's form, below the totals. There `document` is the saved draft, or just { type }.
// An entry is { Component; initialValues(document), aboveLines }, and its fields must be in documentSchema.
export const editorSections = [savedProposalStart, proposalFields];
