import { keepServerUrl } from '@/platform/serverAddress';
import { reactions, transport } from './http';
import { finishSignOut, forgetLateSignOut } from './lateSignOut';
import { endSession } from './session';
import { moveSocket } from './socket';
import { waitAtMost } from './waitAtMost';

const LAST_TRY = 2000;

// Asks with no token and no header of ours. Answers its settings, or null if it is not one of our servers.
export async function settingsAt(url) {
  const answer = await transport.get('/settings', { baseURL: `${url}/api`, timeout: 8000 }).catch(() => null);
  return typeof answer?.data?.maintenance === 'boolean' ? answer.data : null;
}

// Everything from the old server is gone before the address changes, so none of it can reach the new one.
export async function changeServer(url) {
  await endSession();
  await waitAtMost(LAST_TRY, finishSignOut()).catch(() => {});
  await forgetLateSignOut();
  await keepServerUrl(url);
  moveSocket();
  reactions.noAnswer();
}
