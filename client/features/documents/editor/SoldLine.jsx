import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, DecimalField, MoneyField, Pills, Text, useForm } from '@/components';
import { useFormat } from '@/store';
import { LineSummary } from '../Lines';
import { pathOf } from './returnValues';

// One line of the invoice, of which a return takes a quantity or an amount.
export function SoldLine({ choice: { sold, way, path, most }, includesTax }) {
  const { t } = useTranslation('documents');
  const [{ decimal, money }, setValue] = [useFormat(), useForm((form) => form.setValue)];
  const byAmount = way !== 'qty';
  const field = { hideLabel: true, name: path, className: 'flex-1' };
  return (
    <Card className="gap-2">
      <LineSummary line={sold} includesTax={includesTax} />
      <Pills
        wrap
        label={sold.description}
        options={['goods', 'money'].map((value) => ({ value, label: t(`return.${value}`) }))}
        value={byAmount ? 'money' : 'goods'}
        onChange={(value) => setValue(pathOf(sold, 'byAmount'), value === 'money')}
      />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label">{t(byAmount ? `return.${sold.tax ? way : 'plainAmount'}` : 'return.count')}</Text>
          {byAmount ? <Text variant="caption">{t('return.upTo', { left: money(most) })}</Text> : null}
        </View>
        {byAmount ? (
          <MoneyField {...field} label={t('return.amountOf', { name: sold.description })} />
        ) : (
          <DecimalField
            {...field}
            label={t('return.countOf', { name: sold.description })}
            placeholder="0"
            suffix={t('return.outOf', { left: decimal(most) })}
          />
        )}
      </View>
    </Card>
  );
}
