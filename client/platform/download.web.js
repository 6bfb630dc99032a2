import { shareFile } from './files';

// A browser keeps a large blob on its disk.
export async function download(url, { headers, name, mimeType }) {
  const response = await fetch(url, { headers });
  if (response.ok) await shareFile({ bytes: await response.blob(), name, mimeType });
  return response;
}
