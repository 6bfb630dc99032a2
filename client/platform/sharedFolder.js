import { Directory, File, Paths } from 'expo-file-system';

// A phone's share sheet takes only files, so what is shared waits here until sign-out.
const sharedFolder = () => new Directory(Paths.cache, 'shared');

export function freshFile(name) {
  sharedFolder().create({ idempotent: true });
  const file = new File(sharedFolder(), name.replace(/[\\/:*?"<>|%#]/g, '-'));
  if (file.exists) file.delete();
  return file;
}

export function forgetSharedFiles() {
  if (sharedFolder().exists) sharedFolder().delete();
}
