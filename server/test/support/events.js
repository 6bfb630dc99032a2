// Answers eventsOf(owner): the public events of that workspace's committed changes, from now on.
export function hearEvents(server) {
  const heard = [];
  const hear = (ctx, event) => ctx.afterCommit(() => heard.push([ctx.workspace.id, event]));
  server.app.services.listeners.get('*').push(hear);
  return ({ workspace }) => heard.filter(([id]) => id === workspace.id).map(([, event]) => event);
}
