import { useRoute } from 'expo-router';
import { useState } from 'react';
import { goBack } from '../goBack';
import { Sheet } from '../overlays/Sheet';
import { Screen } from '../Screen';
import { Form } from './Form';
import { confirmDiscard, GuardTyping } from './leaving';
import { SubmitButton } from './SubmitButton';

const leaving = (form, leave) => async () => {
  if (form.isAtRisk) {
    if (!(await confirmDiscard())) return;
    form.reset();
  }
  leave();
};

// A browser's Back closes a form without a question, so its typing waits until the same form is opened again.
function RememberedForm({ title, ...props }) {
  const { name, params } = useRoute();
  const [memoryKey] = useState(() => JSON.stringify([name, params?.id, title, props.initialValues]));
  return <Form {...props} memoryKey={memoryKey} />;
}

function frameOf(form, { submitLabel, danger, footer, children }) {
  const drawn = (part) => (typeof part === 'function' ? part(form) : part);
  return {
    children: drawn(children),
    footer: (
      <>
        <SubmitButton title={drawn(submitLabel)} variant={danger ? 'danger' : 'primary'} />
        {drawn(footer)}
      </>
    ),
  };
}

export function FormScreen({ title, subtitle, back, actions, ...props }) {
  return (
    <RememberedForm title={title} {...props}>
      {(form) => {
        const leave = leaving(form, () => goBack(back));
        return (
          <>
            <Screen {...{ title, subtitle, actions }} back={leave} {...frameOf(form, props)} />
            {form.isAtRisk ? <GuardTyping onBack={leave} onDiscard={form.reset} /> : null}
          </>
        );
      }}
    </RememberedForm>
  );
}

// Starts afresh each time it opens, and closes after a successful submit.
export function FormSheet({ open = true, title, onClose, onSubmit, ...props }) {
  if (!open) return null;

  async function submitAndClose(...input) {
    await onSubmit(...input);
    onClose();
  }
  return (
    <RememberedForm title={title} {...props} onSubmit={submitAndClose}>
      {(form) => <Sheet title={title} onClose={leaving(form, onClose)} {...frameOf(form, props)} />}
    </RememberedForm>
  );
}
