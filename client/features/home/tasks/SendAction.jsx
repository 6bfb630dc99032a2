import { useSendButton } from '@/features/documents/detail/useSendButton';
import { Action } from './Action';

export function SendAction({ task }) {
  const { send, busy, sheets } = useSendButton(task);
  return (
    <>
      <Action writes task={task} verb="send" busy={busy} onPress={send} />
      {sheets}
    </>
  );
}
