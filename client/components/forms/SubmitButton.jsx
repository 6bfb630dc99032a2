import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { useForm } from './Form';

export function FormNotice() {
  const { t } = useTranslation();
  const { notice, reset } = useForm(({ notice, reset }) => ({ notice, reset }));
  const discard = (label) => ({ label, onPress: () => reset() });
  if (!notice) return null;
  if (notice.kind === 'restored') return <Notice message={t('form.restored')} action={discard(t('form.startOver'))} />;
  if (notice.kind === 'saved') return <Notice tone="good" message={t('form.saved')} />;
  if (notice.kind === 'unanswered' || notice.kind === 'savedEarlier')
    return <Notice tone="waiting" message={t(`form.${notice.kind}`)} action={discard(t('form.startOver'))} />;
  if (notice.kind === 'stale')
    return <Notice tone="waiting" message={t('form.stale')} action={discard(t('form.takeTheirs'))} />;
  return <Notice tone="bad" message={notice.message ?? t('form.checkFields')} />;
}

// Also shows what belongs to no field. A form's second button says `notice={false}`, and is told apart by its `intent`.
export function SubmitButton({ title, intent, notice = true, ...props }) {
  const { t } = useTranslation();
  const { submit, busy } = useForm(({ submit, busy }) => ({ submit, busy }));
  return (
    <>
      {notice ? <FormNotice /> : null}
      <Button
        writes
        title={title ?? t('save')}
        busy={busy && notice}
        onPress={() => submit(intent)}
        {...props}
        disabled={props.disabled || (busy && !notice)}
      />
    </>
  );
}
