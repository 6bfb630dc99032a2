import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

export function freshFile(name) {
  sharedFolder().create({ idempotent: true });
  const file = new File(sharedFolder(), name.replace(/[\\/:*?"<>|%#]/g, '-'));
  if (file.exists) file.delete();
  return file;
}

export async function shareFile({ bytes, name, mimeType }) {
  const file = freshFile(name);
  file.create();
  file.write(new Uint8Array(bytes));
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function printToPdf({ html, name }) {
  const { uri } = await Print.printToFileAsync({ html });
  const file = freshFile(name);
  await new File(uri).move(file);
  await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}

export function forgetSharedFiles() {
  if (sharedFolder().exists) sharedFolder().delete();
}
