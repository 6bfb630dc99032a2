export { openArchive } from './archives';
export { exportFile, openFile, useUpload } from './files';
export { request } from './http';
export { queryClient, refreshAll } from './queryClient';
export { usePagedList, useRecord } from './reads';
export { beforeSignOut, endSession, reloadMe, showAs, signOut, startSession, tellAtSessionEnd } from './session';
export { emitWithAck, socket, useSocketEvent } from './socket';
export { del, LONG_WORK, mayHaveRun, patch, post, put, save, useWrite } from './writes';
