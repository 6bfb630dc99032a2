import { setTimeout as delay } from 'node:timers/promises';
import { PUSH_CHANNEL } from '#domain/push.js';

const TIMEOUT_MS = 60_000;
// At its default priority, Android holds a push back while the phone dozes.
const DELIVERY = { priority: 'high', channelId: PUSH_CHANNEL };

// The SDK has no time-out of its own.
async function inTime(call) {
  const timer = new AbortController();
  const late = delay(TIMEOUT_MS, null, { signal: timer.signal }).then(() => {
    throw new Error('The push service did not answer in time');
  });
  return Promise.race([call, late]).finally(() => timer.abort());
}

// Both calls answer Expo's { status, id, message, details: { error } }. A receipt that is not ready is undefined.
export function createPush({ expoAccessToken }) {
  let client;
  const expo = async () => (client ??= new (await import('expo-server-sdk')).Expo({ accessToken: expoAccessToken }));
  return {
    send: async (message) =>
      (await inTime((await expo()).sendPushNotificationsAsync([{ ...DELIVERY, ...message }])))[0],
    receiptOf: async (ticketId) =>
      (await inTime((await expo()).getPushNotificationReceiptsAsync([ticketId])))[ticketId],
  };
}
