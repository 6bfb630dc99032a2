import { customFactsOf } from '#domain/customFields.js';
import { Fact, TextField } from '@/components';
import { useClientFields } from '../queries';

const useDefined = () => useClientFields().data?.fields ?? [];

export const CustomInputs = () =>
  useDefined().map(({ key, label }) => <TextField key={key} name={key} label={label} />);

export const CustomFacts = ({ client }) =>
  customFactsOf(client, useDefined()).map(([label, value]) => (
    <Fact key={label} icon="bookmark-outline" label={label} value={value} />
  ));
