import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGE_NAMES } from '#domain/languages.js';
import { wordingSchema } from '#domain/schemas/mail.js';
import { placeholderProblems } from '#domain/templates.js';
import {
  Button,
  confirm,
  FormScreen,
  goBack,
  Pill,
  QueryScreen,
  Screen,
  Section,
  Text,
  TextField,
  useForm,
} from '@/components';
import { toast, useCan } from '@/store';
import { Preview } from './Preview';
import { useResetTemplate, useSaveTemplate, useTemplate } from './queries';

const headerOf = ({ name, language }) => ({ title: name, subtitle: LANGUAGE_NAMES[language], back: '/templates' });

function Wording({ template }) {
  const { t } = useTranslation('templates');
  const { values, setValue } = useForm();
  const [cursor, setCursor] = useState({ name: 'body' });
  const isEmail = template.kind === 'email';

  const inputFor = (name) => ({
    name,
    onFocus: () => setCursor((last) => (last.name === name ? last : { name })),
    onSelectionChange: ({ nativeEvent }) => setCursor({ name, ...nativeEvent.selection }),
  });
  function insert(placeholder) {
    const { name, start = values[name].length, end = start } = cursor;
    setValue(name, values[name].slice(0, start) + placeholder + values[name].slice(end));
    setCursor({ name, start: start + placeholder.length });
  }
  return (
    <>
      <TextField {...inputFor('subject')} label={t(isEmail ? 'subject' : 'heading')} />
      <TextField {...inputFor('body')} multiline rows={isEmail ? 10 : 3} label={t('body')} />
      <Section title={t('placeholders')}>
        <Text variant="detail">{t('placeholdersHelp')}</Text>
        <View className="flex-row flex-wrap gap-x-2">
          {template.placeholders.map((name) => (
            <Pill key={name} icon="add" label={name} onPress={() => insert(`{{${name}}}`)} />
          ))}
        </View>
      </Section>
      <Preview template={template} wording={values} />
    </>
  );
}

function ResetButton({ template }) {
  const { t } = useTranslation('templates');
  const [can, reset, form] = [useCan(), useResetTemplate(), useForm()];
  if (template.isDefault || !can('templates', 'delete')) return null;
  async function ask() {
    const question = { title: t('reset'), message: t('resetMeans'), confirmLabel: t('reset'), danger: true };
    if (!(await confirm({ ...question, onConfirm: () => reset.run(template.id) }))) return;
    form?.reset();
    goBack('/templates');
  }
  return <Button writes variant="link" title={t('reset')} onPress={ask} />;
}

function Editor({ template }) {
  const { t } = useTranslation('templates');
  const save = useSaveTemplate();
  const { id, event, subject, body, version } = template;
  const checkPlaceholders = (values) =>
    Object.fromEntries(
      Object.entries(placeholderProblems(event, values) ?? {}).map(([name, { key, params }]) => [
        name,
        t(`validation:${key}`, params),
      ]),
    );
  async function submit(wording) {
    await save.run(id, wording);
    toast(t('saved'));
    goBack('/templates');
  }
  return (
    <FormScreen
      {...headerOf(template)}
      schema={wordingSchema}
      validate={checkPlaceholders}
      initialValues={{ subject, body }}
      version={version}
      draftKey={`template:${id}`}
      onSubmit={submit}
    >
      <Wording template={template} />
      <ResetButton template={template} />
    </FormScreen>
  );
}

export function TemplateScreen() {
  const { t } = useTranslation('terms');
  const [can, query] = [useCan(), useTemplate(useLocalSearchParams().id)];
  return (
    <QueryScreen query={query} title={t('module.templates')} back="/templates">
      {(template) =>
        can('templates', 'edit') ? (
          <Editor key={template.id} template={template} />
        ) : (
          <Screen {...headerOf(template)}>
            <Preview template={template} wording={template} />
            <ResetButton template={template} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
