import { useTranslation } from 'react-i18next';
import { isModuleOn, mayHavePortal, mayInviteToPortal } from '#domain/permissions.js';
import { inviteSchema } from '#domain/schemas/workspace.js';
import { Button, confirm, FormSheet, IconButton, ListRow, Section, TextField, useSheet } from '@/components';
import { useCan, useFormat, useMe } from '@/store';
import { usePortalAccess } from '../clients/queries';
import { InvitedSheet } from '../settings/people/InvitedSheet';
import { useInviteToPortal, useWithdrawAccess } from './queries';

function People({ client }) {
  const { t } = useTranslation('portal');
  const [can, { date, dayOf }, people] = [useCan(), useFormat(), usePortalAccess(client.id).items];
  const [invite, withdraw, inviting, invited] = [
    useInviteToPortal(),
    useWithdrawAccess(client.id),
    useSheet(),
    useSheet(),
  ];
  const mayInvite = mayInviteToPortal(useMe().role) && mayHavePortal(client);
  const mayWithdraw = can('crm', 'edit') || can('settings', 'delete');
  if (!people || (people.length === 0 && !mayInvite)) return null;

  const askToWithdraw = (person) =>
    confirm({
      title: t('access.withdrawTitle'),
      message: t('access.withdrawMessage', person),
      confirmLabel: t('access.withdraw'),
      danger: true,
      onConfirm: () => withdraw.run(person.id),
    });
  return (
    <Section title={t('terms:module.portal')}>
      {people.map((person) => (
        <ListRow
          key={person.id}
          icon={person.expiresAt ? 'mail-unread-outline' : 'key-outline'}
          title={person.displayName ?? person.email}
          subtitle={person.expiresAt ? t('access.invitedUntil', { date: date(dayOf(person.expiresAt)) }) : person.email}
          trailing={
            mayWithdraw ? (
              <IconButton
                writes
                icon="close-circle-outline"
                label={t('access.withdrawFrom', person)}
                onPress={() => askToWithdraw(person)}
              />
            ) : null
          }
        />
      ))}
      {mayInvite ? (
        <Button
          writes
          variant="secondary"
          icon="person-add-outline"
          title={t('access.invite')}
          onPress={inviting.show}
        />
      ) : null}
      <FormSheet
        {...inviting.props}
        title={t('access.invite')}
        submitLabel={t('access.submit')}
        schema={inviteSchema}
        initialValues={{ email: client.email, clientId: client.id }}
        onSubmit={async (value) => invited.show(await invite.run(value))}
      >
        <TextField name="email" kind="email" label={t('access.email')} help={t('access.help')} />
      </FormSheet>
      <InvitedSheet {...invited.props} invite={invited.value} />
    </Section>
  );
}

// On a client's page: who can sign in to the portal for this client.
export function PortalAccess({ client }) {
  const isOn = isModuleOn(useMe().workspace, 'portal');
  return isOn ? <People client={client} /> : null;
}
