import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { errand } from './errands';
import { asHandedOver } from './photo';

// `part` is what FormData takes: a File in a browser, a description of one on a phone.
function pickedFile({ uri, file, mimeType }, name, size) {
  const type = mimeType ?? 'application/octet-stream';
  return { uri, name, size, mimeType: type, part: file ?? { uri, name, type } };
}

export async function pickImage() {
  // iOS would otherwise hand over HEIC, which browsers cannot show.
  const options = { mediaTypes: ['images'], quality: 0.8, preferredAssetRepresentationMode: 'compatible' };
  const [image] = (await errand(ImagePicker.launchImageLibraryAsync(options))).assets?.map(asHandedOver) ?? [];
  return image ? pickedFile(image, image.fileName ?? image.uri.split('/').pop(), image.fileSize) : null;
}

export async function pickDocument(type = '*/*') {
  const [picked] = (await errand(DocumentPicker.getDocumentAsync({ type, base64: false }))).assets ?? [];
  return picked ? pickedFile(picked, picked.name, picked.size) : null;
}
