import { mayViewAll } from '../query/plan.js';
import { say } from './reading.js';

// Questions that the planner reads in every language, with the areas that each needs and the subjects that it is near.
const SUGGESTIONS = {
  attention: [[], ''],
  owing: [['invoices'], 'invoices clients collected'],
  late: [['invoices'], 'invoices creditNotes documents'],
  revenue: [['invoices'], 'revenue profit sold'],
  topClients: [['invoices'], 'revenue clients'],
  expiring: [['proposals'], 'proposals documents'],
  inquiries: [['crm'], 'inquiries clients'],
  billsDue: [['purchases'], 'bills expenses paymentsOut paidOut suppliers purchaseReturns'],
  lowStock: [['inventory'], 'items stockLevels warehouses'],
  openTickets: [['helpdesk'], 'tickets'],
  working: [['hr'], 'shifts employees'],
  bank: [['banking'], 'accounts transfers cashFlow'],
  followUps: [['crm'], 'followUps interactions'],
  collected: [['invoices'], 'collected payments refunds cashFlow'],
  expenses: [['purchases'], 'expenses profit bought bills'],
  bestSellers: [['invoices'], 'sold items'],
  winRate: [['proposals'], 'proposals'],
  stockValue: [['inventory'], 'items stockLevels'],
};

// The questions that fit the role, those near `subject` first.
export function suggestionsFor(ctx, most, subject) {
  const isNear = ([, [, subjects]]) => Number(subjects.split(' ').includes(subject));
  return Object.entries(SUGGESTIONS)
    .filter(([, [areas]]) => mayViewAll(ctx, areas))
    .sort((a, b) => isNear(b) - isNear(a))
    .slice(0, most)
    .map(([name]) => say(ctx, `ask.${name}`));
}

// The app's own questions are whole, whatever was asked before them.
export const isSuggested = (ctx, question) =>
  Object.values(say(ctx, 'ask', { returnObjects: true })).includes(question);
