import { connect } from './sqliteConnection.js';

// Emptying the log waits for readers while it keeps writers out, so it soon gives up.
const WAIT_MS = 50;

export default function checkpoint({ file, mode }) {
  const { handle } = connect(file);
  try {
    handle.pragma(`busy_timeout = ${WAIT_MS}`);
    handle.pragma(`wal_checkpoint(${mode})`);
  } finally {
    handle.close();
  }
}
