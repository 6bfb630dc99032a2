import { openFile } from '@/api';

export const openSample = (name, look) => openFile('/workspace/sample.pdf', `${name}.pdf`, look);
