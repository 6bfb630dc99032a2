import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { LIMITS } from '#domain/limits.js';
import { shareFile, viewFile } from '@/platform/files';
import { ApiError } from './errors';
import { respond } from './http';
import { post, useWrite } from './writes';

const TRANSFER_TIMEOUT = 300_000;

// The server names its own files with their /api prefix.
const fetchFile = (url, config) => respond({ url: url.replace(/^\/api\//, '/'), timeout: TRANSFER_TIMEOUT, ...config });

// `run(file, params)` sends a file from platform/pickers. `progress` goes from 0 to 1.
export function useUpload(
  url = '/uploads',
  { mostBytes = LIMITS.uploadBytes, timeout = TRANSFER_TIMEOUT, ...options } = {},
) {
  const [progress, setProgress] = useState(0);
  const write = useWrite(
    (file, params) => {
      const data = new FormData();
      // React Native percent-encodes the file's own name.
      data.append('fileName', file.name);
      data.append('file', file.part);
      return post(url, data, {
        params,
        source: file.uri, // Tells one upload from the next, which the form data does not.
        timeout,
        headers: { 'Content-Type': 'multipart/form-data' },
        onUploadProgress: (event) => setProgress(event.progress ?? 0),
      });
    },
    { refresh: url !== '/uploads', ...options },
  );

  async function run(file, params) {
    if (file.size > mostBytes) throw new ApiError({ status: 413, code: 'tooLarge', mostBytes });
    setProgress(0);
    return write.run(file, params);
  }
  return { run, busy: write.busy, progress };
}

// `name` may be a function of the file's type.
async function contentOf(url, name, params) {
  const { data, headers } = await fetchFile(url, { params, responseType: 'arraybuffer' });
  const mimeType = headers['content-type']?.split(';')[0];
  return { bytes: data, name: typeof name === 'function' ? name(mimeType) : name, mimeType };
}

// On a phone the first shows the file, and the second opens the share sheet. In a browser both download.
export const openFile = (url, name, params) => contentOf(url, name, params).then(viewFile);
export const exportFile = (url, name, params) => contentOf(url, name, params).then(shareFile);

const toDataUrl = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    Object.assign(reader, { onload: () => resolve(reader.result), onerror: reject }).readAsDataURL(blob);
  });

// An image tag cannot send the bearer token. Uploads never change, so each is fetched once.
export const useImageData = (url) =>
  useQuery({
    queryKey: [url, 'image'],
    queryFn: async () => toDataUrl((await fetchFile(url, { responseType: 'blob' })).data),
    enabled: Boolean(url),
    staleTime: 'static',
    gcTime: 60_000,
  });
