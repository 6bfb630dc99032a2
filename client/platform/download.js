import { fetch } from 'expo/fetch';
import * as Sharing from 'expo-sharing';
import { errand } from './errands';
import { freshFile } from './sharedFolder';

// For a file too large to hold in memory: it goes to the disk as it arrives, and then to the share sheet.
// Answers the response, which has not been read if it is a refusal.
export async function download(url, { headers, name, mimeType }) {
  const response = await fetch(url, { headers });
  if (!response.ok) return response;
  const file = freshFile(name);
  file.create();
  await response.body.pipeTo(file.writableStream());
  await errand(Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name }));
  return response;
}
