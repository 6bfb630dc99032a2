import { router } from 'expo-router';
import { useRemindNow } from '@/features/delivery/useRemindNow';
import { useDocumentAction } from '@/features/documents/queries';
import { useMe } from '@/store';
import { Action } from './Action';
import { SendAction } from './heavyParts';
import { KINDS } from './kinds';

const Open = ({ task, verb }) => <Action {...{ task, verb }} href={KINDS[task.kind].hrefOf(task)} />;

// Without a mailbox the invoices open, each of which can be shared.
function Chase({ task }) {
  const [{ mailAvailable }, remindNow] = [useMe(), useRemindNow(`/clients/${task.id}`)];
  return mailAvailable ? <Action writes task={task} onPress={remindNow} /> : <Open task={task} verb="open" />;
}

function Invoice({ task }) {
  const action = useDocumentAction();
  const convert = async () => router.push(`/documents/${(await action.run(task.id, 'convert')).id}`);
  return <Action writes task={task} onPress={convert} />;
}

const Send = ({ task }) => <SendAction task={task} meanwhile={<Action disabled task={task} verb="send" />} />;

const ACTIONS = { chase: Chase, invoice: Invoice, draft: Send, offer: Send };

export function TaskAction({ task }) {
  const OfKind = ACTIONS[task.kind] ?? Open;
  return <OfKind task={task} />;
}
