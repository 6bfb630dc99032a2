import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  FormSheet,
  Notice,
  onlyFor,
  ProgressBar,
  RateField,
  Screen,
  Text,
  useSheet,
} from '@/components';
import { pickDocument } from '@/platform/pickers';
import { useImportEInvoice } from './queries';

function Import() {
  const { t } = useTranslation('eInvoices');
  const [upload, rateSheet, [failure, setFailure]] = [useImportEInvoice(), useSheet(), useState(null)];

  async function send(file, params) {
    const { id, isPlain } = await upload.run(file, params);
    router.replace(isPlain ? `/documents/${id}/edit` : `/documents/${id}`);
  }
  async function choose() {
    const file = await pickDocument();
    if (!file) return;
    setFailure(null);
    await send(file).catch(({ message, fields }) =>
      fields?.exchangeRate ? rateSheet.show({ file, message }) : setFailure({ title: file.name, message }),
    );
  }

  return (
    <Screen title={t('import.title')} back="/documents?type=purchaseInvoice">
      <EmptyState
        icon="document-attach-outline"
        title={t('import.pick')}
        message={t('import.what')}
        action={{ icon: 'document-outline', label: t('import.choose'), onPress: choose }}
      />
      <Card>
        <Text variant="detail">{t('import.plain')}</Text>
      </Card>
      {upload.busy ? <ProgressBar value={upload.progress} label={t('import.title')} /> : null}
      {failure ? <Notice tone="bad" {...failure} /> : null}
      <FormSheet
        {...rateSheet.props}
        title={t('import.rate')}
        initialValues={{}}
        onSubmit={({ exchangeRate }) => send(rateSheet.value.file, { exchangeRate })}
      >
        <RateField name="exchangeRate" label={t('import.rate')} help={rateSheet.value?.message} />
      </FormSheet>
    </Screen>
  );
}

export const ImportEInvoiceScreen = onlyFor('purchases', 'create', Import);
