import { addIssued, line } from './records.js';

export const addProposal = (caller, lines = [line(1, 100_000, 20)], details) =>
  addIssued(caller, lines, { type: 'proposal', ...details });

// act(owner, proposal, 'deposit', { percent: 30 })
export const act = (caller, { id }, action, body) => caller.post(`/documents/${id}/${action}`, body);

// Answers the code of the business rule that refuses the action.
export const refusalOf = async (caller, { id }, action, body) =>
  (await caller.refused(409, 'POST', `/documents/${id}/${action}`, body)).code;

export const addAccepted = async (caller, lines, details) =>
  act(caller, await addProposal(caller, lines, details), 'accept');

export const linkTo = async (caller, document) => (await act(caller, document, 'share-link')).url;

// Opens a shared page as a browser would, or posts a form to it. Redirects are not followed.
export async function visit(url, form, headers) {
  const posting = form && { method: 'POST', body: new URLSearchParams(form) };
  const response = await fetch(url, { ...posting, headers, redirect: 'manual' });
  const { status } = response;
  return { status, headers: response.headers, location: response.headers.get('location'), text: await response.text() };
}

export const wordsOf = ({ text }) => text.replace(/<style>.*?<\/style>|<[^>]+>/g, ' ').replace(/\s+/g, ' ');
