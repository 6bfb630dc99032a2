import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupBy } from '#domain/groupBy.js';
import { Button } from '../../Button';
import { Notice } from '../../Notice';
import { Sheet } from '../../overlays/Sheet';
import { ProgressBar } from '../../ProgressBar';
import { Text } from '../../Text';

export function RunSheet({ run: { label, all, done, failures, isOver }, nameOf, onClose }) {
  const { t } = useTranslation();
  const progress = t('many.progress', { done, all });
  const button = (
    <Button title={t(isOver ? 'done' : 'many.stop')} variant={isOver ? 'primary' : 'secondary'} onPress={onClose} />
  );
  return (
    <Sheet title={label} onClose={onClose} footer={button}>
      <ProgressBar value={(done + failures.length) / all} label={progress} />
      <Text role="status" variant="strong">
        {progress}
      </Text>
      {failures.length ? (
        <View className="gap-2">
          <Text variant="detail">{t('many.failed', { count: failures.length })}</Text>
          {[...groupBy(failures, ({ reason }) => reason)].map(([reason, alike]) => (
            <Notice
              key={reason}
              tone="waiting"
              title={reason}
              message={alike.map(({ row }) => nameOf(row)).join('\n')}
            />
          ))}
        </View>
      ) : null}
    </Sheet>
  );
}
