import { optionalText, text } from '../tables.js';

export async function up({ addColumn }) {
  await addColumn('workspaces', 'brandColor', optionalText());
  await addColumn('workspaces', 'pdfLayout', text('classic'));
}
