import { useTranslation } from 'react-i18next';
import { Button, Card, KeyValue, Notice, Screen, SelectInput, SwitchInput } from '@/components';
import { Choices } from '@/features/imports/Choices';
import { Columns } from '@/features/imports/Columns';
import { Encoding } from '@/features/imports/Encoding';
import { Progress } from '@/features/imports/ImportScreen';
import { Entries } from '@/features/imports/Outcome';
import { useFormat } from '@/store';
import { messageOf } from '@/store/toasts';
import { Closing } from './Closing';
import { useWording } from './useWording';

function WhichAccount({ preview: { accounts, account }, options, onChoose, disabled }) {
  const { t } = useTranslation('statements');
  if (accounts.length < 2) return null;
  const choices = accounts.map(({ number, currency, count }) => ({
    value: number,
    label: number,
    detail: [t('import.count', { count }), currency].filter(Boolean).join(' · '),
  }));
  return (
    <SelectInput
      label={t('import.whichAccount')}
      options={choices}
      value={options.account ?? account ?? null}
      disabled={disabled}
      onChange={(value) => onChoose({ account: value })}
    />
  );
}

function Outcome({ preview: { created, skipped, failed, moneyIn, moneyOut, closing, notices, errors, preview } }) {
  const { t } = useTranslation('statements');
  const [{ decimal, money, date }, { nameOf }] = [useFormat(), useWording()];
  const rows = preview.map((line) => ({ title: nameOf(line), detail: date(line.date), amount: line.amount }));
  return (
    <>
      {notices.map(({ message }) => (
        <Notice key={message} tone="waiting" message={message} />
      ))}
      <Card>
        <KeyValue label={t('import.new')} value={decimal(created)} />
        <KeyValue label={t('import.known')} value={skipped ? decimal(skipped) : null} />
        <KeyValue label={t('importing:figures.failed')} value={failed ? decimal(failed) : null} tone="bad" />
        <KeyValue label={t('moneyIn')} value={created ? money(moneyIn) : null} />
        <KeyValue label={t('moneyOut')} value={created ? money(moneyOut) : null} />
      </Card>
      <Closing closing={closing} />
      {failed ? <Entries entries={errors} count={failed} tone="bad" /> : null}
      <Entries entries={rows} count={created} />
    </>
  );
}

export function StatementPreview({ steps, back }) {
  const { t } = useTranslation('statements');
  const { file, preview, options, error, isCurrent, previewing, importing } = steps;
  const awaited = (preview.missing.length && 'matchFirst') || (preview.questions.length && 'answerFirst');
  const records = t('import.count', { count: preview.created });
  const title = t(`importing:${awaited || (preview.created ? 'start' : 'nothingToImport')}`, { records });
  const isReady = isCurrent && preview.created > 0 && !awaited;
  const footer = (
    <>
      {error ? <Notice tone="bad" message={messageOf(error)} /> : null}
      {importing.busy ? <Progress {...importing} /> : null}
      <Button writes title={title} busy={previewing.busy} disabled={!isReady} onPress={steps.start} />
    </>
  );
  const choices = { preview, options, onChoose: steps.choose, disabled: importing.busy };
  return (
    <Screen title={t('import.title')} subtitle={file.name} back={back} footer={footer}>
      <WhichAccount {...choices} />
      <Choices {...choices} />
      {preview.missing.length ? <Notice tone="waiting" message={preview.errors[0].message} /> : null}
      {preview.signs === 'reversed' && !awaited ? <Notice message={t('import.turnedRound')} /> : null}
      {awaited ? null : <Outcome preview={preview} />}
      {preview.signs && !awaited ? (
        <SwitchInput
          label={t('import.reversed')}
          help={t('import.reversedHelp')}
          value={(options.signs ?? preview.signs) === 'reversed'}
          disabled={importing.busy}
          onChange={(isOn) => steps.choose({ signs: isOn ? 'reversed' : 'asWritten' })}
        />
      ) : null}
      {preview.columns.length ? <Columns {...choices} /> : null}
      <Encoding {...choices} />
      <Button variant="link" title={t('importing:anotherFile')} disabled={importing.busy} onPress={steps.pickFile} />
    </Screen>
  );
}
