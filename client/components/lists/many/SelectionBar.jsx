import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../Button';
import { useIsWide } from '../../layout';
import { confirm } from '../../overlays/layers';
import { ActionSheet, useSheet } from '../../overlays/Sheet';
import { Text } from '../../Text';
import { useExport } from '../ExportButton';
import { RunSheet } from './RunSheet';
import { useRun } from './useRun';

function Bar({ selection, buttons }) {
  const { t } = useTranslation();
  const [isWide, menu] = [useIsWide(), useSheet()];
  const title = t('many.selected', { count: selection.rows.length });
  return (
    <View role="toolbar" aria-label={title} className="flex-row flex-wrap items-center gap-x-2 gap-y-1 bg-tint p-2">
      <IconButton icon="close" label={t('many.clear')} onPress={selection.clear} />
      <Text variant="label" tone="title" className={isWide ? 'pr-2' : 'flex-1'}>
        {title}
      </Text>
      {isWide ? (
        buttons.map(({ label, ...button }) => <Button key={label} small variant="outline" title={label} {...button} />)
      ) : (
        <>
          {selection.isAll ? null : <Button small variant="outline" title={t('all')} onPress={selection.toggleAll} />}
          <Button small title={t('many.actions')} onPress={menu.show} />
          <ActionSheet {...menu.props} title={title} actions={buttons} />
        </>
      )}
    </View>
  );
}

// What can be done to the ticked rows. An action shows if it applies to any of them.
export function SelectionBar({ selection, query, many: { actions = [], nameOf } }) {
  const { t } = useTranslation();
  const [{ run, start, close }, asking, exportRows] = [useRun(selection.select), useSheet(), useExport(query)];
  const { rows } = selection;
  const fitFor = ({ whyNot }) => rows.filter((row) => !whyNot?.(row));

  async function choose(action) {
    if (action.all) return action.all(rows);
    if (action.Form) return asking.show(action);
    const { label, question } = action;
    if (await confirm({ title: label, message: question(fitFor(action)), confirmLabel: label })) start(action, rows);
  }
  const buttons = [...actions, { icon: 'download-outline', label: t('exportCsv'), all: exportRows }]
    .filter((action) => action && fitFor(action).length)
    .map((action) => ({ icon: action.icon, label: action.label, writes: true, onPress: () => choose(action) }));
  const asked = asking.value;
  return (
    <>
      {rows.length ? <Bar {...{ selection, buttons }} /> : null}
      {asked ? (
        <asked.Form
          title={asked.label}
          rows={fitFor(asked)}
          onClose={asking.hide}
          onSubmit={(values) => void start(asked, rows, values)}
        />
      ) : null}
      {run ? <RunSheet {...{ run, nameOf }} onClose={close} /> : null}
    </>
  );
}
