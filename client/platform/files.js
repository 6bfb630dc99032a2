import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { errand } from './errands';
import { freshFile } from './sharedFolder';

export { forgetSharedFiles } from './sharedFolder';

// In points. Paper is Letter unless given, and only iOS reads `margins`: Android follows the page's own @page rule.
const A4 = { width: 595, height: 842 };
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

const GRANT_READ_URI_PERMISSION = 1;

function written({ bytes, name }) {
  const file = freshFile(name);
  file.create();
  file.write(new Uint8Array(bytes));
  return file;
}

const share = (file, { name, mimeType, UTI }) =>
  errand(Sharing.shareAsync(file.uri, { mimeType, UTI, dialogTitle: name }));

// The share sheet of iOS shows a file, and Android's does not. It still serves where no app can open the type.
function view(file, about) {
  if (Platform.OS !== 'android') return share(file, about);
  // The server names no type for an attachment that a browser must not run, but its extension does.
  const type = (about.mimeType === 'application/octet-stream' && file.type) || about.mimeType;
  const intent = { data: file.contentUri, type, flags: GRANT_READ_URI_PERMISSION };
  return errand(startActivityAsync('android.intent.action.VIEW', intent)).catch(() => share(file, about));
}

export const shareFile = async (content) => share(written(content), content);

export const viewFile = async (content) => view(written(content), content);

export async function printToPdf({ html, name, paperSize }) {
  const { uri } = await Print.printToFileAsync({ html, margins: MARGINS, ...(paperSize === 'A4' && A4) });
  const file = freshFile(name);
  await new File(uri).move(file);
  await view(file, { name, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
