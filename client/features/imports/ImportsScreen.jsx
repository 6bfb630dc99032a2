import { useTranslation } from 'react-i18next';
import { Button, confirm, InlineList, ListRow, MenuGroup, MenuRow, Screen, Section, Text } from '@/components';
import { toast, useCan, useFormat } from '@/store';
import { importableKinds, KINDS } from './kinds';
import { useImports, useUndoImport } from './queries';

export function UndoButton({ id, onUndone, ...button }) {
  const { t } = useTranslation('importing');
  const undo = useUndoImport();
  async function ask() {
    const question = { title: t('undo.title'), message: t('undo.message'), confirmLabel: t('undo.confirm') };
    if (!(await confirm({ ...question, danger: true, onConfirm: () => undo.run(id) }))) return;
    toast(t('undo.done'));
    onUndone?.();
  }
  return <Button writes variant="secondary" title={t('undo.button')} onPress={ask} {...button} />;
}

function PastImport({ id, kind, area, fileName, count, createdAt, undoneAt }) {
  const { t } = useTranslation('importing');
  const [can, format] = [useCan(), useFormat()];
  return (
    <ListRow
      title={fileName}
      subtitle={t(`${kind}.count`, { count })}
      detail={format.instant(createdAt)}
      value={undoneAt ? t('undo.undone') : undefined}
      trailing={!undoneAt && can(area, 'delete') ? <UndoButton small id={id} /> : null}
    />
  );
}

export function ImportsScreen() {
  const { t } = useTranslation('importing');
  const [can, imports] = [useCan(), useImports()];
  return (
    <Screen title={t('title')} back="/more" onRefresh={imports.refetch}>
      <Text>{t('introduction')}</Text>
      <MenuGroup>
        {importableKinds(can).map((kind) => (
          <MenuRow
            key={kind}
            icon={KINDS[kind].icon}
            label={t(`${kind}.name`)}
            detail={t(`${kind}.summary`)}
            href={`/imports/${kind}`}
          />
        ))}
      </MenuGroup>
      <Section title={t('earlier')}>
        <InlineList
          query={imports}
          empty={{ icon: 'time-outline', title: t('noneYet') }}
          renderItem={(it) => <PastImport {...it} />}
        />
      </Section>
    </Screen>
  );
}
