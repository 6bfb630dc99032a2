import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

export const uploadsFolderIn = (dataDir) => path.join(dataDir, 'uploads');

// Files are named by their ids alone, so nothing that a user typed reaches the file system.
export function createFiles({ dataDir }) {
  const folderOf = (workspaceId) => path.join(uploadsFolderIn(dataDir), workspaceId);
  const pathOf = ({ workspaceId, id }) => path.join(folderOf(workspaceId), id);
  return {
    async save(upload, bytes) {
      await fs.mkdir(folderOf(upload.workspaceId), { recursive: true });
      await fs.writeFile(pathOf(upload), bytes, { flush: true });
    },
    read: (upload) => fs.readFile(pathOf(upload)),
    stream: (upload) => createReadStream(pathOf(upload)),
    remove: (upload) => fs.rm(pathOf(upload), { force: true }),
    removeWorkspace: (workspaceId) => fs.rm(folderOf(workspaceId), { recursive: true, force: true }),
  };
}
