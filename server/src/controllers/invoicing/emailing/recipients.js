import { LIMITS } from '#domain/limits.js';
import { distinctAddresses } from '../../notifications/index.js';

// Where a client's documents go today, whatever address an issued one shows.
export const billingAddressesOf = (client) =>
  distinctAddresses([client.email, ...client.contacts.filter((it) => it.getsInvoices).map((it) => it.email)]).slice(
    0,
    LIMITS.mailRecipients,
  );
