import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { areaOf } from '#domain/documents.js';
import { LIMITS } from '#domain/limits.js';
import { Button, Card, EmptyState, Notice, ProgressBar, Screen, Text } from '@/components';
import { useCan, useFormat } from '@/store';
import { messageOf } from '@/store/toasts';
import { Choices } from './Choices';
import { Columns } from './Columns';
import { Encoding } from './Encoding';
import { UndoButton } from './ImportsScreen';
import { importableKinds, KINDS } from './kinds';
import { Figures, Rows } from './Outcome';
import { useImportSteps } from './useImportSteps';

export function Progress({ progress, stored }) {
  const { t } = useTranslation('importing');
  const label = stored ? t('progress.storing', stored) : t(progress < 1 ? 'progress.sending' : 'progress.reading');
  return (
    <>
      <Text variant="detail">{label}</Text>
      <ProgressBar label={label} value={stored ? stored.done / stored.total : progress} />
    </>
  );
}

function Start({ kind, steps: { error, previewing, pickFile } }) {
  const { t } = useTranslation('importing');
  const { decimal } = useFormat();
  const choose = { label: t('chooseFile'), icon: 'document-outline', onPress: pickFile };
  return (
    <Screen title={t(`${kind}.title`)} back="/imports">
      {error ? <Notice tone="bad" message={messageOf(error)} /> : null}
      <EmptyState
        icon={KINDS[kind].icon}
        title={t([`${kind}.pickTitle`, 'pickTitle'])}
        message={t(`${kind}.help`)}
        action={choose}
      />
      {previewing.busy ? <Progress {...previewing} /> : null}
      <Card>
        <Text variant="detail">
          {t('fileHelp', { megabytes: LIMITS.importBytes / 2 ** 20, rows: decimal(LIMITS.importRows) })}
        </Text>
      </Card>
    </Screen>
  );
}

function Preview({ kind, steps }) {
  const { t } = useTranslation('importing');
  const { file, preview, error, isCurrent, previewing, importing } = steps;
  const isAsking = preview.questions.length > 0 || preview.rates?.some(({ exchangeRate }) => !exchangeRate);
  const awaited = (preview.missing.length && 'matchFirst') || (isAsking && 'answerFirst');
  const isReady = isCurrent && preview.created > 0 && !awaited;
  const records = t(`${kind}.count`, { count: preview.created });
  const title = t(awaited || (preview.created ? 'start' : 'nothingToImport'), { records });
  const footer = (
    <>
      {error ? <Notice tone="bad" message={messageOf(error)} /> : null}
      {importing.busy ? <Progress {...importing} /> : null}
      <Button writes title={title} busy={previewing.busy} disabled={!isReady} onPress={steps.start} />
    </>
  );
  const choices = { preview, options: steps.options, onChoose: steps.choose, disabled: importing.busy };
  return (
    <Screen title={t(`${kind}.title`)} subtitle={file.name} back="/imports" footer={footer}>
      <Choices kind={kind} {...choices} />
      {preview.missing.length ? <Notice tone="waiting" message={preview.errors[0].message} /> : null}
      {awaited ? null : <Figures outcome={preview} />}
      <Encoding {...choices} />
      <Columns {...choices} />
      {awaited ? null : <Rows outcome={preview} />}
      <Button variant="link" title={t('anotherFile')} disabled={importing.busy} onPress={steps.pickFile} />
    </Screen>
  );
}

function Result({ kind, steps: { file, result, reset } }) {
  const { t } = useTranslation('importing');
  const can = useCan();
  const area = result.type ? areaOf(result) : KINDS[kind].areas[0];
  const footer = can(area) ? <Button title={t('seeThem')} href={KINDS[kind].list(result)} /> : null;
  return (
    <Screen title={t(`${kind}.title`)} subtitle={file.name} back="/imports" footer={footer}>
      <Notice
        tone="good"
        title={t('imported', { records: t(`${kind}.count`, { count: result.created }) })}
        message={result.failed ? t('fixAndRepeat') : undefined}
      />
      <Figures outcome={result} isDone />
      <Rows outcome={result} isDone />
      <Button variant="secondary" title={t('importAnother')} onPress={reset} />
      {result.id && can(area, 'delete') ? <UndoButton id={result.id} onUndone={reset} /> : null}
    </Screen>
  );
}

function Steps({ kind }) {
  const steps = useImportSteps(`/imports/${kind}`);
  if (steps.result) return <Result kind={kind} steps={steps} />;
  return steps.preview ? <Preview kind={kind} steps={steps} /> : <Start kind={kind} steps={steps} />;
}

export function ImportScreen() {
  const [{ kind }, can] = [useLocalSearchParams(), useCan()];
  return importableKinds(can).includes(kind) ? <Steps key={kind} kind={kind} /> : <Redirect href="/imports" />;
}
