import { NamedPickerField } from '@/components';
import { useClients } from './queries';

export const subtitleOf = ({ company, email, phone }) => company || email || phone;

export const describeClient = (client) => ({ label: client.name, detail: subtitleOf(client) });

export const ClientField = (props) => (
  <NamedPickerField icon="business-outline" useOptions={useClients} describe={describeClient} {...props} />
);
