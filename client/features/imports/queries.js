import { useState } from 'react';
import { LIMITS } from '#domain/limits.js';
import { LONG_WORK, post, usePagedList, useSocketEvent, useUpload, useWrite } from '@/api';

export const useImports = () => usePagedList('/imports');
export const useUndoImport = () => useWrite((id) => post(`/imports/${id}/undo`, undefined, LONG_WORK));
export const useWarehouseChoices = (isWanted) =>
  usePagedList(isWanted ? '/warehouses' : null, { limit: LIMITS.pageSize });

const UPLOAD = { ...LONG_WORK, mostBytes: LIMITS.importBytes, quiet: true };

export const usePreview = (url) => useUpload(url, { ...UPLOAD, refresh: false });

// `stored` is { done, total } once the server has begun to store rows.
export function useImport(url) {
  const upload = useUpload(url, UPLOAD);
  const [stored, setStored] = useState(null);
  useSocketEvent('import.progress', setStored);
  function run(file, options) {
    setStored(null);
    return upload.run(file, options);
  }
  return { ...upload, run, stored };
}
