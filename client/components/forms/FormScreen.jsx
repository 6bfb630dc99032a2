import { goBack } from '../goBack';
import { Sheet } from '../overlays/Sheet';
import { Screen } from '../Screen';
import { Form } from './Form';
import { confirmDiscard, GuardTyping } from './leaving';
import { SubmitButton } from './SubmitButton';

const leaving = (form, leave) => async () => {
  if (!form.isAtRisk || (await confirmDiscard())) leave();
};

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
  return (
    <Form {...props}>
      {(form) => {
        const leave = leaving(form, () => goBack(back));
        return (
          <>
            <Screen {...{ title, subtitle, actions }} back={leave} {...frameOf(form, props)} />
            {form.isAtRisk ? <GuardTyping onBack={leave} /> : null}
          </>
        );
      }}
    </Form>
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
    <Form {...props} onSubmit={submitAndClose}>
      {(form) => <Sheet title={title} onClose={leaving(form, onClose)} {...frameOf(form, props)} />}
    </Form>
  );
}
