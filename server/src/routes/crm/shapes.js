import { fields } from '#server/pipeline/shapes.js';

const CONTACT = { ...fields('string', 'name jobTitle email phone'), getsInvoices: 'boolean' };

export const CLIENT = {
  ...fields('string', 'id workspaceId name kind company email phone address taxNumber language notes ownerId'),
  ...fields('integer', 'version paymentTerms revenue balance credit payable supplierCredit'),
  tags: ['string'],
  contacts: [CONTACT],
  archived: 'boolean',
  createdAt: 'instant',
};
