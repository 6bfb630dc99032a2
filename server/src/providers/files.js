import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

export const uploadsFolderIn = (dataDir) => path.join(dataDir, 'uploads');

// Files are named by their ids alone, so nothing that a user typed reaches the file system.
export const uploadFileIn = (dataDir, { workspaceId, id }) => path.join(uploadsFolderIn(dataDir), workspaceId, id);

export function createFiles({ dataDir }) {
  const folderOf = (workspaceId) => path.join(uploadsFolderIn(dataDir), workspaceId);
  const pathOf = (upload) => uploadFileIn(dataDir, upload);
  return {
    async save(upload, bytes) {
      await fs.mkdir(folderOf(upload.workspaceId), { recursive: true, mode: 0o700 });
      await fs.writeFile(pathOf(upload), bytes, { mode: 0o600, flush: true });
    },
    read: (upload) => fs.readFile(pathOf(upload)),
    stream: (upload) => createReadStream(pathOf(upload)),
    remove: (upload) => fs.rm(pathOf(upload), { force: true }),
    removeWorkspace: (workspaceId) => fs.rm(folderOf(workspaceId), { recursive: true, force: true }),
  };
}
