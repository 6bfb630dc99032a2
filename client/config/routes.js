const PORTAL_HOME = '/my-invoices';

export function homePathOf(me) {
  if (!me) return '/sign-in';
  if (!me.workspace) return '/welcome';
  return me.kind === 'client' ? PORTAL_HOME : '/';
}
