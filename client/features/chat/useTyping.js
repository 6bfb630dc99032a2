import { useEffect, useState } from 'react';
import { useMe } from '@/store';
import { tellTyping, useSocketEvent } from './queries';

const TELL_TYPING_EVERY = 2500;
const SHOWN_FOR = TELL_TYPING_EVERY + 1500;

let told = { channelId: null, at: 0 };

// Called on each keystroke, of which the server hears one every few seconds.
export function keepTelling(channelId) {
  if (told.channelId === channelId && Date.now() - told.at < TELL_TYPING_EVERY) return;
  told = { channelId, at: Date.now() };
  tellTyping(channelId);
}

// The names of those who are typing in a channel. One goes when their message comes, or when they fall silent.
export function useTyping(channelId) {
  const me = useMe();
  const [typists, setTypists] = useState([]);
  const without = (id) => (all) => all.filter(({ userId }) => userId !== id);

  useSocketEvent('typing', (event) => {
    if (event.channelId !== channelId || event.userId === me.id) return;
    setTypists((all) => [...without(event.userId)(all), { ...event, until: Date.now() + SHOWN_FOR }]);
  });
  useSocketEvent('message.new', ({ authorId }) => setTypists(without(authorId)));
  useEffect(() => {
    const [first] = typists;
    const timer = first && setTimeout(() => setTypists(without(first.userId)), first.until - Date.now());
    return () => clearTimeout(timer);
  }, [typists]);
  return typists.map(({ name }) => name).sort();
}
