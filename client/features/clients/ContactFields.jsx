import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '#domain/limits.js';
import { Button, Card, FieldError, IconButton, Section, SwitchField, Text, TextField, useForm } from '@/components';

const BLANK = { name: '', jobTitle: '', email: '', phone: '', getsInvoices: false };

export function ContactFields() {
  const { t } = useTranslation('clients');
  const { values, setValue } = useForm();
  const setContacts = (contacts) => setValue('contacts', contacts);
  return (
    <Section title={t('contacts.title')}>
      {values.contacts.map((_, index) => (
        <Card key={index} outlined className="gap-3 pt-1">
          <View className="-mb-2 -mr-3 flex-row items-center justify-between">
            <Text variant="strong">{t('contacts.numbered', { number: index + 1 })}</Text>
            <IconButton
              icon="trash-outline"
              tone="muted"
              label={t('contacts.remove', { number: index + 1 })}
              onPress={() => setContacts(values.contacts.filter((__, at) => at !== index))}
            />
          </View>
          <TextField name={`contacts[${index}].name`} label={t('contacts.name')} autoCapitalize="words" />
          <TextField name={`contacts[${index}].jobTitle`} label={t('contacts.jobTitle')} />
          <TextField name={`contacts[${index}].email`} kind="email" label={t('contacts.email')} autoComplete="off" />
          <TextField name={`contacts[${index}].phone`} kind="phone" label={t('contacts.phone')} autoComplete="off" />
          <SwitchField name={`contacts[${index}].getsInvoices`} label={t('contacts.getsInvoices')} />
        </Card>
      ))}
      <FieldError name="contacts" />
      {values.contacts.length < LIMITS.contacts ? (
        <Button
          small
          variant="secondary"
          icon="person-add-outline"
          title={t('contacts.add')}
          onPress={() => setContacts([...values.contacts, BLANK])}
        />
      ) : null}
    </Section>
  );
}
