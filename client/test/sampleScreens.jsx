import { amount, object, text } from '#domain/schemas/fields.js';
import { save, useRecord, useWrite } from '@/api';
import { FormScreen, MoneyField, QueryScreen, TextField } from '@/components';

// The smallest feature that uses the kit, so that its tests depend on no real one.
const schema = object({ name: text().required(), company: text(), price: amount() });

function SampleForm({ sample }) {
  const write = useWrite((value) => save('/samples', { ...value, id: sample?.id }));
  return (
    <FormScreen
      title="Sample"
      schema={schema}
      initialValues={sample ?? { name: '' }}
      version={sample?.version}
      draftKey="sample"
      onSubmit={(value) => write.run(value)}
    >
      <TextField name="name" label="Name" />
      <TextField name="company" label="Company" />
      <MoneyField name="price" label="Price" />
    </FormScreen>
  );
}

const SampleEditor = () => (
  <QueryScreen query={useRecord('/samples/1')}>{(sample) => <SampleForm sample={sample} />}</QueryScreen>
);

export const screens = {
  '(staff)/sample-new': SampleForm,
  '(staff)/sample-edit': SampleEditor,
};
