import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, EmptyState, InlineList, ListRow, Notice, onlyFor, Screen, Section } from '@/components';
import { useAccount } from '@/features/banking/queries';
import { Progress } from '@/features/imports/ImportScreen';
import { useImportSteps } from '@/features/imports/useImportSteps';
import { toast, useCan, useFormat } from '@/store';
import { messageOf } from '@/store/toasts';
import { statementsUrl, useStatements, useUndoStatement } from './queries';
import { StatementPreview } from './StatementPreview';

function PastStatement({ id, fileName, count, firstDate, lastDate }) {
  const { t } = useTranslation('importing');
  const [can, { date }, undo] = [useCan(), useFormat(), useUndoStatement()];
  async function ask() {
    const question = {
      title: t('undo.title'),
      message: t('statements:import.undoHelp'),
      confirmLabel: t('undo.confirm'),
    };
    if (await confirm({ ...question, danger: true, onConfirm: () => undo.run(id) })) toast(t('undo.done'));
  }
  return (
    <ListRow
      title={fileName}
      subtitle={t('statements:import.count', { count })}
      detail={`${date(firstDate)} – ${date(lastDate)}`}
      trailing={
        can('banking', 'delete') ? (
          <Button writes small variant="secondary" title={t('undo.button')} onPress={ask} />
        ) : null
      }
    />
  );
}

function Start({ id, steps: { error, previewing, pickFile }, back }) {
  const { t } = useTranslation('statements');
  const [account, statements] = [useAccount(id).data, useStatements(id)];
  const choose = { label: t('importing:chooseFile'), icon: 'document-outline', onPress: pickFile };
  return (
    <Screen title={t('import.title')} subtitle={account?.name} back={back}>
      {error ? <Notice tone="bad" message={messageOf(error)} /> : null}
      <EmptyState icon="push-outline" title={t('import.pick')} message={t('import.help')} action={choose} />
      {previewing.busy ? <Progress {...previewing} /> : null}
      {statements.items?.length ? (
        <Section title={t('importing:earlier')}>
          <InlineList query={statements} renderItem={(it) => <PastStatement {...it} />} />
        </Section>
      ) : null}
    </Screen>
  );
}

export const StatementImportScreen = onlyFor('banking', 'create', function StatementImport() {
  const { t } = useTranslation('statements');
  const { id } = useLocalSearchParams();
  const steps = useImportSteps(statementsUrl(id));
  const [{ result }, back] = [steps, `/bank-accounts/${id}`];
  useEffect(() => {
    if (!result) return;
    toast(t('importing:imported', { records: t('import.count', { count: result.created }) }));
    router.dismissTo(`/statements/${id}`);
  }, [result, id, t]);
  return steps.preview ? <StatementPreview {...{ steps, back }} /> : <Start {...{ id, steps, back }} />;
});
