const employees = { label: 'hr:employees', icon: 'id-card-outline', href: '/employees', area: 'hr' };

export const tiles = [{ ...employees, label: 'terms:module.hr', order: 55 }];

export const menuRows = [
  employees,
  { label: 'hr:schedule', icon: 'calendar-outline', href: '/schedule', area: 'hr' },
  { label: 'hr:hierarchy', icon: 'git-network-outline', href: '/hierarchy', area: 'hr' },
].map((row) => ({ ...row, group: 'team' }));
