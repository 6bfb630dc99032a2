import { useTranslation } from 'react-i18next';
import { confirm } from '../overlays/layers';
import { Sheet } from '../overlays/Sheet';
import { goBack, Screen } from '../Screen';
import { Form } from './Form';
import { SubmitButton } from './SubmitButton';
import { SystemBack } from './SystemBack';

// Typing that no draft keeps is dropped only after a question.
function useLeaving(draftKey) {
  const { t } = useTranslation();
  const question = {
    title: t('form.discardTitle'),
    confirmLabel: t('form.discard'),
    cancelLabel: t('form.keepEditing'),
  };
  return (form, leave) => async () => {
    if (draftKey || !form.isDirty || (await confirm({ ...question, danger: true }))) leave();
  };
}

function frameOf(form, { submitLabel, danger, footer, children }) {
  const drawn = (part) => (typeof part === 'function' ? part(form) : part);
  return {
    children: drawn(children),
    footer: (
      <>
        <SubmitButton title={submitLabel} variant={danger ? 'danger' : 'primary'} />
        {drawn(footer)}
      </>
    ),
  };
}

export function FormScreen({ title, subtitle, back, actions, ...props }) {
  const leaving = useLeaving(props.draftKey);
  return (
    <Form {...props}>
      {(form) => {
        const leave = leaving(form, () => goBack(back));
        return (
          <>
            <Screen {...{ title, subtitle, actions }} back={leave} {...frameOf(form, props)} />
            {form.isDirty && !props.draftKey ? <SystemBack onBack={leave} /> : null}
          </>
        );
      }}
    </Form>
  );
}

// Starts afresh each time it opens, and closes after a successful submit.
export function FormSheet({ open = true, title, onClose, onSubmit, ...props }) {
  const leaving = useLeaving(props.draftKey);
  if (!open) return null;

  async function submitAndClose(...input) {
    await onSubmit(...input);
    onClose();
  }
  return (
    <Form {...props} onSubmit={submitAndClose}>
      {(form) => <Sheet title={title} onClose={leaving(form, onClose)} {...frameOf(form, props)} />}
    </Form>
  );
}
