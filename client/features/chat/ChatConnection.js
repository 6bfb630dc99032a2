import { useEffect } from 'react';
import { sendWaiting } from './outbox';
import { addToHistory, catchUp, refreshChannels, useSocketEvent } from './queries';

// Keeps the chat current on every screen, and empties the outbox whenever it can.
export function ChatConnection() {
  useEffect(() => void sendWaiting(), []);
  useSocketEvent('connect', () => {
    catchUp();
    sendWaiting();
  });
  useSocketEvent('channel.created', refreshChannels);
  useSocketEvent('message.new', (message) => {
    addToHistory(message);
    refreshChannels();
  });
  return null;
}
