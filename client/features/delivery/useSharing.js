import { shareOrCopy } from '@/components';
import { sharePdf, useRecordSharing, useShareLink } from './queries';

// Hands an issued document to the share sheet, after which it no longer reads "Not sent yet".
export function useSharing() {
  const [record, link] = [useRecordSharing(), useShareLink()];
  const noteOf = ({ id, deliveredAt }) => deliveredAt || record.run(id);
  return {
    async pdf(document) {
      await sharePdf(document);
      await noteOf(document);
    },
    async link(document, handOver = shareOrCopy) {
      await handOver((await link.run(document.id)).url);
      await noteOf(document);
    },
  };
}
