import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inviteSchema } from '#domain/schemas/workspace.js';
import {
  Badge,
  confirm,
  FormSheet,
  IconButton,
  ListRow,
  ListScreen,
  TextField,
  useSearch,
  useSheet,
  useSorting,
} from '@/components';
import { useCan, useFormat } from '@/store';
import { InvitedSheet } from './InvitedSheet';
import { useInvite, useInvites, usePeople, useWithdrawInvite } from '../queries';
import { RoleField } from '../roles/RoleField';
import { PersonSheet, useMayManage } from './PersonSheet';

const staffInviteSchema = inviteSchema.shape({ roleId: inviteSchema.fields.roleId.required() });

const NAME = { key: 'displayName', kind: 'name', heading: 'name' };
const EMAIL = { key: 'email', kind: 'text', flex: 3 };
const ROLE = { key: 'roleName', kind: 'text', heading: 'role' };
const DISABLED = { key: 'badge', kind: 'badge', heading: null };
const COLUMNS = {
  staff: [NAME, EMAIL, ROLE, DISABLED],
  client: [NAME, EMAIL, { key: 'clientName', kind: 'text', heading: 'client' }, DISABLED],
  invites: [{ ...EMAIL, strong: true }, ROLE, { key: 'expiresAt', kind: 'time', heading: 'validUntil' }],
};

function InviteRow({ invite: { id, email, roleName, expiresAt } }) {
  const { t } = useTranslation('settings');
  const [can, { date, dayOf }, withdraw] = [useCan(), useFormat(), useWithdrawInvite()];
  const label = t('people.withdrawFrom', { email });
  const ask = () =>
    confirm({
      title: label,
      message: t('people.withdrawHelp'),
      confirmLabel: t('people.withdraw'),
      danger: true,
      onConfirm: () => withdraw.run(id),
    });
  return (
    <ListRow
      icon="mail-unread-outline"
      title={email}
      subtitle={`${roleName} · ${t('portal:access.invitedUntil', { date: date(dayOf(expiresAt)) })}`}
      trailing={
        can('settings', 'delete') ? <IconButton writes icon="close-circle-outline" label={label} onPress={ask} /> : null
      }
    />
  );
}

function PersonRow({ person, onPress }) {
  const { t } = useTranslation('settings');
  const { displayName, email, status, roleName, clientName } = person;
  const badge = status === 'disabled' ? <Badge tone="bad" label={t('people.disabled')} /> : null;
  return (
    <ListRow
      avatar={displayName}
      title={displayName}
      subtitle={roleName ?? clientName}
      detail={email}
      badge={badge}
      onPress={onPress}
    />
  );
}

export function PeopleScreen() {
  const { t } = useTranslation('settings');
  const [can, mayManage, { search, q }] = [useCan(), useMayManage(), useSearch()];
  const [shown, show] = useState('staff');
  const [invite, inviting, invited, editing] = [useInvite(), useSheet(), useSheet(), useSheet()];
  const isInvites = shown === 'invites';
  const asked = { q, ...useSorting(COLUMNS[shown]) };
  const people = usePeople({ ...(isInvites ? { q } : asked), kind: shown === 'client' ? 'client' : 'staff' });
  const invites = useInvites(isInvites ? asked : { q });
  async function submit(value) {
    invited.show(await invite.run(value));
    show('invites');
  }
  const options = ['staff', 'invites', 'client'].map((value) => ({ value, label: t(`people.show.${value}`) }));
  return (
    <ListScreen
      title={t('people.title')}
      query={isInvites ? invites : people}
      search={search}
      pills={{ label: t('people.title'), options, value: shown, onChange: show }}
      filtered={Boolean(q)}
      create={can('settings', 'create') && shown !== 'client' && { label: t('people.invite'), onPress: inviting.show }}
      empty={{ icon: 'people-outline', title: t(isInvites ? 'people.noInvites' : 'people.noPortalUsers') }}
      columns={COLUMNS[shown]}
      sortedBy={isInvites ? 'expiresAt' : 'email'}
      rowButtons={isInvites ? 1 : 0}
      renderItem={(row) =>
        isInvites ? (
          <InviteRow invite={row} />
        ) : (
          <PersonRow person={row} onPress={mayManage(row) ? () => editing.show(row.id) : undefined} />
        )
      }
    >
      <FormSheet
        {...inviting.props}
        title={t('people.invite')}
        submitLabel={t('people.makeInvite')}
        schema={staffInviteSchema}
        initialValues={{ email: '' }}
        onSubmit={submit}
      >
        <TextField name="email" kind="email" label={t('workspace.email')} />
        <RoleField name="roleId" />
      </FormSheet>
      <InvitedSheet {...invited.props} invite={invited.value} />
      <PersonSheet {...editing.props} person={people.items?.find(({ id }) => id === editing.value)} />
    </ListScreen>
  );
}
