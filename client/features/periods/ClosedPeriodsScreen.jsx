import { useTranslation } from 'react-i18next';
import { REPORT_PERIODS } from '#domain/periods.js';
import { lockSchema } from '#domain/schemas/workspace.js';
import { Button, confirm, DateField, FormSheet, Notice, onlyFor, Screen, Text, useSheet } from '@/components';
import { useFormat, useMe } from '@/store';
import { useClosing } from './useClosing';

function LockSheet({ lockDate, onMove, ...sheet }) {
  const { t } = useTranslation('periods');
  const { date, today } = useFormat();
  const suggested = REPORT_PERIODS.lastMonth(today()).to;
  return (
    <FormSheet
      {...sheet}
      title={t(lockDate ? 'move' : 'close')}
      schema={lockSchema}
      initialValues={{ lockDate: lockDate > suggested ? lockDate : suggested }}
      onSubmit={(values) => onMove(values.lockDate)}
    >
      {({ values }) => (
        <>
          <DateField name="lockDate" label={t('lastDay')} />
          {values.lockDate && values.lockDate < lockDate ? (
            <Notice tone="waiting" message={t('reopensPart', { date: date(values.lockDate) })} />
          ) : null}
        </>
      )}
    </FormSheet>
  );
}

function ClosedPeriods() {
  const { t } = useTranslation('periods');
  const [{ role, workspace }, { date }, { moveLock }, sheet] = [useMe(), useFormat(), useClosing(), useSheet()];
  const { lockDate } = workspace;
  const reopen = () =>
    confirm({
      title: t('reopen.title'),
      message: t('reopen.message'),
      confirmLabel: t('reopen.action'),
      danger: true,
      onConfirm: () => moveLock(null),
    });
  return (
    <Screen title={t('title')}>
      <Notice
        tone={lockDate ? 'good' : 'neutral'}
        icon={lockDate ? 'lock-closed-outline' : 'lock-open-outline'}
        title={lockDate ? t('closedThrough', { date: date(lockDate) }) : t('allOpen')}
        message={t(lockDate ? 'whenClosed' : 'whenOpen')}
      />
      <Text>{t('help')}</Text>
      {role.isOwner ? (
        <>
          <Button writes title={t(lockDate ? 'move' : 'close')} onPress={() => sheet.show()} />
          {lockDate ? <Button writes variant="secondary" title={t('reopen.action')} onPress={reopen} /> : null}
        </>
      ) : (
        <Text variant="detail">{t('ownerOnly')}</Text>
      )}
      <LockSheet {...sheet.props} lockDate={lockDate} onMove={moveLock} />
    </Screen>
  );
}

export const ClosedPeriodsScreen = onlyFor('settings', 'view', ClosedPeriods);
