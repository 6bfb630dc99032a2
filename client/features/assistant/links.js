const LIST_OF_TYPE = {
  document: '/documents',
  client: '/clients',
  inquiry: '/inquiries',
  item: '/items',
  warehouse: '/warehouses',
  bankAccount: '/bank-accounts',
  ticket: '/tickets',
  employee: '/employees',
};

export const hrefOf = ({ type, id, href }) => (id && type in LIST_OF_TYPE ? `${LIST_OF_TYPE[type]}/${id}` : href);
