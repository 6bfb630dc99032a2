import { FollowUpRow } from './FollowUpRow';
import { useFollowUps } from './queries';

const SHOWN = 3;

export function ClientFollowUps({ client }) {
  const { items = [] } = useFollowUps({ clientId: client.id, limit: SHOWN });
  return items.map((followUp) => <FollowUpRow key={followUp.id} followUp={followUp} onClientPage />);
}
