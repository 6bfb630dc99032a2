import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/components';
import { entriesOf } from '../../registry/additions';
import { useToday } from '../queries';
import { KINDS } from './kinds';

// The list of entries is fixed at build time, so their hooks always run in the same order.
export const useAddedTasks = () => entriesOf('tasks').map(({ hook }) => hook());

// Bank lines are listed by account, so with only one to look at the list of accounts is skipped.
function listOf(kind, tasks) {
  const accounts = kind === 'bank' ? tasks.filter((task) => task.kind === kind) : [];
  return accounts.length === 1 ? KINDS.bank.hrefOf(accounts[0]) : KINDS[kind].all;
}

// The way to the whole list of each kind of task.
export function Waiting() {
  const { t } = useTranslation('home');
  const [{ waiting = [], tasks } = {}, added] = [useToday().data, useAddedTasks()];
  const lists = [
    ...waiting.map(({ kind, count }) => ({ label: t(`tasks.all.${kind}`, { count }), href: listOf(kind, tasks) })),
    ...added.flatMap(({ rows, all }) => (rows.length ? [all] : [])),
  ];
  if (!lists.length) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {lists.map((list) => (
        <Pill key={list.href} trailingIcon="chevron-forward" {...list} />
      ))}
    </View>
  );
}
