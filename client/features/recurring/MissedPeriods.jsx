import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMonth } from '#domain/dates.js';
import { Button, confirm, Notice } from '@/components';
import { useCan, useFormat } from '@/store';
import { useCatchUp } from './queries';

// A schedule that is far behind bills nothing until someone chooses here.
export function MissedPeriods({ schedule: { id, version, missed, nextDate, mode, total } }) {
  const { t } = useTranslation('recurring');
  const [can, { date, locale, money }, catchUp] = [useCan(), useFormat(), useCatchUp()];
  const button = (choice, variant, message) => {
    const label = t(`missed.${choice}.label`);
    const title = t(`missed.${choice}.title`, { amount: money(total * missed) });
    const onConfirm = () => catchUp.run({ id, version, skip: choice === 'skip' });
    const ask = () => confirm({ title, message, confirmLabel: label, onConfirm });
    return <Button writes variant={variant} title={label} onPress={ask} className="grow" />;
  };
  return (
    <>
      <Notice
        tone="waiting"
        title={t('missed.title', { missed })}
        message={t('missed.message', { date: date(nextDate) })}
      />
      {can('invoices', 'edit') ? (
        <View className="flex-row flex-wrap gap-2">
          {button('skip', 'outline', t('missed.skip.message'))}
          {button('bill', 'primary', t(`missed.bill.${mode}`, { month: formatMonth(nextDate.slice(0, 7), locale) }))}
        </View>
      ) : null}
    </>
  );
}
