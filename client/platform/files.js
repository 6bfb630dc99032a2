import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { freshFile } from './sharedFolder';

export { forgetSharedFiles } from './sharedFolder';

// In points. Paper is Letter unless given, and only iOS reads `margins`: Android follows the page's own @page rule.
const A4 = { width: 595, height: 842 };
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

export async function shareFile({ bytes, name, mimeType }) {
  const file = freshFile(name);
  file.create();
  file.write(new Uint8Array(bytes));
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function printToPdf({ html, name, paperSize }) {
  const { uri } = await Print.printToFileAsync({ html, margins: MARGINS, ...(paperSize === 'A4' && A4) });
  const file = freshFile(name);
  await new File(uri).move(file);
  await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
