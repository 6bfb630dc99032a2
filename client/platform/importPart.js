// Sets up import() in a browser.
import 'expo';

const RETRY_AFTER = 3000;

// A server keeps only the files of its present build.
async function isBuildReplaced() {
  const { src } = document.querySelector('script[src]');
  const answer = await fetch(src, { method: 'HEAD', cache: 'no-store' }).catch(() => null);
  return answer?.status === 404;
}

// Fetches a part of the web app by `load`, for as long as that takes. After an upgrade, only a reload can get it.
export async function importPart(load) {
  try {
    return await load();
  } catch (error) {
    if (error.name !== 'AsyncRequireError') throw error;
    if (await isBuildReplaced()) {
      window.location.reload();
      // The person may choose to stay, to save what they typed.
      return new Promise(() => {});
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_AFTER));
    return importPart(load);
  }
}
