const MOST_NAMED = 20;

// The folder that the owner chose, or else the inbox and the sent mail.
export async function foldersOf(session, { folder }) {
  const all = await session.folders();
  if (!folder) return all.filter(({ path, isSent }) => path === 'INBOX' || isSent);
  const found =
    all.find(({ path }) => path === folder) ?? all.find(({ path }) => path.toLowerCase() === folder.toLowerCase());
  if (found) return [found];
  const folders = all.slice(0, MOST_NAMED).map(({ path }) => path);
  throw Object.assign(new Error('No such folder'), { problem: 'noFolder', folders: folders.join(', ') });
}
