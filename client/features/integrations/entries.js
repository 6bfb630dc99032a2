const row = (name, icon, path, order) => ({
  group: 'workspace',
  label: `integrations:${name}.title`,
  icon,
  href: `/settings/${path}`,
  area: 'settings',
  order,
});

export const menuRows = [
  row('keys', 'key-outline', 'api-keys', 65),
  row('webhooks', 'git-network-outline', 'webhooks', 66),
];
