import { connect } from './sqliteConnection.js';

export default function checkpoint(file) {
  const { handle } = connect(file);
  try {
    handle.pragma('wal_checkpoint');
  } finally {
    handle.close();
  }
}
