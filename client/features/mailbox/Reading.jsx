import { useTranslation } from 'react-i18next';
import { Button, Card, confirm, KeyValue, MenuRow, Notice, Section, Text, useSheet } from '@/components';
import { useFormat } from '@/store';
import { useStopReading } from './queries';
import { ReadingSheet } from './ReadingSheet';

const NAMED_PROBLEMS = ['signIn', 'noFolder', 'storageFull', 'notStored', 'certificate'];

function State({ mailbox: { imapHost, folder, makesInquiries, readAt, readProblem } }) {
  const { t } = useTranslation('mailbox');
  const { instant } = useFormat();
  if (!imapHost) return <Text>{t('reading.off')}</Text>;
  const problem = NAMED_PROBLEMS.includes(readProblem) ? readProblem : 'unreachable';
  return (
    <>
      {readProblem ? <Notice tone="bad" message={t(`reading.problem.${problem}`)} /> : null}
      <Card outlined className="gap-3">
        <Text>{t(makesInquiries ? 'reading.onWithInquiries' : 'reading.on')}</Text>
        <KeyValue label={t('reading.folder')} value={folder || t('reading.inboxAndSent')} />
        <KeyValue label={t('reading.readAt')} value={instant(readAt)} />
      </Card>
    </>
  );
}

export function Reading({ mailbox, mayChange }) {
  const { t } = useTranslation('mailbox');
  const [sheet, stop] = [useSheet(), useStopReading()];
  const askToStop = () =>
    confirm({
      title: t('reading.stop'),
      message: t('reading.stopHelp'),
      confirmLabel: t('reading.stop'),
      danger: true,
      onConfirm: () => stop.run(),
    });
  const actions = mailbox.imapHost ? (
    <>
      <MenuRow writes icon="options-outline" label={t('reading.change')} onPress={sheet.show} />
      <MenuRow writes danger icon="stop-circle-outline" label={t('reading.stop')} onPress={askToStop} />
    </>
  ) : (
    <Button writes icon="download-outline" title={t('reading.start')} onPress={sheet.show} />
  );
  return (
    <Section title={t('reading.title')}>
      <State mailbox={mailbox} />
      {mayChange ? actions : null}
      <ReadingSheet {...sheet.props} mailbox={mailbox} />
    </Section>
  );
}
