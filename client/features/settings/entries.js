const row = (group, name, icon, path, more) => ({
  group,
  label: `settings:${name}.title`,
  icon,
  href: `/settings/${path}`,
  ...more,
});
const ofWorkspace = (order, action, ...place) => row('workspace', ...place, { area: 'settings', action, order });

export const portalRows = [
  row('account', 'profile', 'person-outline', 'profile'),
  row('account', 'preferences', 'language-outline', 'preferences'),
  row('account', 'deletion', 'trash-outline', 'delete-account', { order: 90 }),
];

export const menuRows = [
  ofWorkspace(10, 'edit', 'workspace', 'business-outline', 'workspace'),
  ofWorkspace(11, 'edit', 'modules', 'apps-outline', 'modules'),
  ofWorkspace(12, 'view', 'people', 'people-circle-outline', 'people'),
  ofWorkspace(13, 'view', 'roles', 'shield-checkmark-outline', 'roles'),
  ofWorkspace(70, 'view', 'audit', 'footsteps-outline', 'audit'),
  ...portalRows,
];
