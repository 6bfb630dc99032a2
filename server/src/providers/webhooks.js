import http from 'node:http';
import https from 'node:https';

const ANSWER_WITHIN_MS = 10_000;

// Posts to an address that a user typed, and answers the status alone. Node follows no redirect by itself.
export async function postGuarded(addressGuard, address, { headers, body }) {
  const url = new URL(address);
  const guarded = await addressGuard.optionsFor(url.hostname);
  const options = { ...guarded, method: 'POST', headers, agent: false, signal: AbortSignal.timeout(ANSWER_WITHIN_MS) };
  return new Promise((resolve, reject) => {
    (url.protocol === 'https:' ? https : http)
      .request(url, options, (response) => {
        resolve(response.statusCode);
        response.destroy();
      })
      .on('error', reject)
      // A receiver may also end the exchange with neither an answer nor an error, as by switching protocols.
      .on('close', () => reject(new Error('The connection closed without an answer')))
      .end(body);
  });
}
