import { createAdapter } from '@socket.io/postgres-adapter';
import { memoize } from '#domain/memoize.js';

const NEVER = new Promise(() => {});

// Passes events between the servers of one PostgreSQL database. The adapter gives back neither a connection that it
// has lost nor one that it gets while closing, so each would stay out of the pool, and keep the pool from ending.
export function linkToOtherServers(pool, log) {
  let isOpen = true;
  let giveBack = () => {};

  async function connect() {
    if (!isOpen) return NEVER;
    const client = await pool.connect();
    const { release } = client;
    giveBack = client.release = memoize(() => (release(true), true));
    client.once('end', client.release);
    if (isOpen) return client;
    giveBack();
    return NEVER;
  }

  const errorHandler = (error) => log.warn({ reason: error.message }, 'Could not reach the other servers');
  return {
    adapter: createAdapter({ connect, query: (...args) => pool.query(...args) }, { errorHandler }),
    close() {
      isOpen = false;
      giveBack();
    },
  };
}
