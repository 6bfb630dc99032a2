import { openFile } from '@/api';

export { useUpload } from '@/api';

export const openAttachment = (url, name) => openFile(url, (mimeType) => `${name}.${mimeType.split('/')[1]}`);
