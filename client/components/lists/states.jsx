import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isWithdrawn } from '@/api/queryClient';
import { messageOf } from '@/store/toasts';
import { Button } from '../Button';
import { Content } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function Skeleton({ rows = 4 }) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('loading')} className="gap-2">
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} className="h-[68px] justify-center gap-2.5 rounded-xl bg-card px-4">
          <View className="h-3.5 w-1/2 rounded-full bg-line" />
          <View className="h-3 w-1/3 rounded-full bg-chip" />
        </View>
      ))}
    </View>
  );
}

// `action` is { label, href or onPress }. It counts as a write unless it says otherwise.
// `alternative` is a second way to start, as { label, href }.
export function EmptyState({ icon = 'file-tray-outline', title, message, action, alternative }) {
  const { label, ...button } = action || {};
  return (
    <View className="w-full max-w-form items-center gap-2 self-center px-4 py-10">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-tint">
        <Icon name={icon} size={30} tone="accent-icon" />
      </View>
      <Text variant="strong" className="text-center web:text-balance">
        {title}
      </Text>
      <Content variant="detail" className="text-center">
        {message}
      </Content>
      {action ? <Button title={label} icon="add" writes className="mt-3 self-stretch" {...button} /> : null}
      {action && alternative ? <Button variant="link" title={alternative.label} href={alternative.href} /> : null}
    </View>
  );
}

// What stands in for a query that has nothing to show: a refusal, a failure, the lack of a saved copy, or a wait.
export function NoAnswer({ query: { error, isPaused, refetch }, rows }) {
  const { t } = useTranslation();
  if (isWithdrawn(error)) {
    const look = error.status === 403 ? { icon: 'lock-closed-outline' } : { icon: 'help-outline', message: t('gone') };
    return <EmptyState title={error.message} {...look} />;
  }
  if (isPaused)
    return <EmptyState icon="cloud-offline-outline" title={t('notSaved.title')} message={t('notSaved.message')} />;
  if (!error) return <Skeleton rows={rows} />;
  const retry = { label: t('retry'), icon: 'refresh', variant: 'secondary', onPress: () => refetch() };
  return <EmptyState icon="alert-circle-outline" title={t('loadFailed')} message={messageOf(error)} action={retry} />;
}

export const dataOf = (query) => (isWithdrawn(query.error) ? undefined : query.data);

export function QueryState({ query, rows, children }) {
  const data = dataOf(query);
  return data === undefined ? <NoAnswer query={query} rows={rows} /> : children(data);
}
