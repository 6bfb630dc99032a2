import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { useRemindNow } from '@/features/delivery/useRemindNow';
import { useSendButton } from '@/features/documents/detail/useSendButton';
import { useDocumentAction } from '@/features/documents/queries';
import { useMe } from '@/store';
import { KINDS } from './kinds';

function Action({ task, verb = task.kind, ...button }) {
  const { t } = useTranslation('home');
  const title = t(`tasks.do.${verb}`);
  return <Button small variant="outline" title={title} aria-label={`${title}: ${task.name}`} {...button} />;
}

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

function Send({ task }) {
  const { send, busy, sheets } = useSendButton(task);
  return (
    <>
      <Action writes task={task} verb="send" busy={busy} onPress={send} />
      {sheets}
    </>
  );
}

const ACTIONS = { chase: Chase, invoice: Invoice, draft: Send, offer: Send };

export function TaskAction({ task }) {
  const OfKind = ACTIONS[task.kind] ?? Open;
  return <OfKind task={task} />;
}
