import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { confirm } from '../overlays/layers';
import { Sheet } from '../overlays/Sheet';
import { Screen } from '../Screen';
import { Form } from './Form';
import { SubmitButton } from './SubmitButton';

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

// Covers the chevron, Android's Back and the swipe on iOS alike. A form that is saving may leave by itself.
function GuardedScreen({ form, draftKey, ...props }) {
  const [navigation, leaving] = [useNavigation(), useLeaving(draftKey)];
  usePreventRemove(!draftKey && form.isDirty && !form.busy, ({ data }) =>
    leaving(form, () => navigation.dispatch(data.action))(),
  );
  return <Screen {...props} />;
}

export function FormScreen({ title, subtitle, back, actions, ...props }) {
  return (
    <Form {...props}>
      {(form) => (
        <GuardedScreen
          {...{ form, title, subtitle, actions }}
          back={back ?? true}
          draftKey={props.draftKey}
          {...frameOf(form, props)}
        />
      )}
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
