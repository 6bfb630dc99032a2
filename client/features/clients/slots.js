import { useAskAboutClient } from '../assistant/askAbout';
import { PortalAccess } from '../portal/PortalAccess';
import { ClientReminders } from '../delivery/Reminders';
import { useStatementActions } from '../reports/useStatementActions';
import { CreditSections, useClientPaymentActions } from '../payments/clientSlots';

// What other features add to a client's page: one import and one entry each.
// An entry gets { client }, and itself decides whether it applies and is allowed.

// Hooks for the action sheet. Each answers { actions, sheets }: rows as ActionSheet takes them, and optionally an
// element with the sheets that those rows open.
export const actionHooks = [useStatementActions, useClientPaymentActions, useAskAboutClient];

// Components in the Info tab, above the files.
export const sections = [CreditSections, ClientReminders, PortalAccess];

// How the timeline draws another module's entries, by their `kind`: (entry, t) → { icon, title; subject, href }.
export const timelineKinds = {};
