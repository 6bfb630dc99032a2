import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { serviceFromOf } from '#domain/countries/presets.js';
import { DateField, MoreOptions, Text, TextField, useForm } from '@/components';
import { useMe } from '@/store';

// When and where the work was done. It stays folded away until it is wanted.
export function SupplyFields({ document }) {
  const { t } = useTranslation('country');
  const { workspace } = useMe();
  const isUsed = useForm(({ values }) => Boolean(values.serviceFrom || values.serviceTo || values.deliveryAddress));
  const takesIssueDate = useForm(
    ({ values }) => !values.serviceFrom && serviceFromOf({ ...document, ...values }, workspace),
  );
  return (
    <>
      {takesIssueDate ? <Text variant="detail">{t('supply.takesIssueDate')}</Text> : null}
      <MoreOptions isUsed={isUsed} title={t('supply.add')}>
        <View className="flex-row flex-wrap gap-3">
          <DateField clearable name="serviceFrom" label={t('field.serviceFrom')} className="min-w-40 flex-1" />
          <DateField clearable name="serviceTo" label={t('field.serviceTo')} className="min-w-40 flex-1" />
        </View>
        <TextField name="deliveryAddress" label={t('letterhead:deliveryAddress')} multiline rows={2} />
      </MoreOptions>
    </>
  );
}
