import { useTranslation } from 'react-i18next';
import { areaOf, isIssued, sideOf } from '#domain/documents.js';
import { confirm, copy } from '@/components';
import { useShareLink } from '@/features/delivery/queries';
import { useSharing } from '@/features/delivery/useSharing';
import { openLink } from '@/platform/links';
import { toast, useCan } from '@/store';
import { useRevokeLink } from './queries';

// Opened this way, the page is not marked as viewed.
const preview = ({ url }) => openLink(`${url}?preview=true`);

export function useLinkActions({ document }) {
  const { t } = useTranslation('proposals');
  const [can, share, link, revoke] = [useCan(), useSharing(), useShareLink(), useRevokeLink()];
  if (sideOf(document) !== 'sales' || !can(areaOf(document), 'edit')) return { actions: [] };

  async function askToRevoke() {
    const question = {
      title: t('link.revokeTitle', document),
      message: t('link.revokeMessage'),
      confirmLabel: t('link.revoke'),
    };
    if (await confirm({ ...question, danger: true, onConfirm: () => revoke.run(document.id) }))
      toast(t('link.revoked'));
  }
  const row = (label, icon, onPress) => ({ label: t(label), icon, onPress, writes: true });
  // A voided document's link still opens, to say so, and can therefore still be revoked.
  const hasLink = !document.shareRevoked && (isIssued(document) || Boolean(document.sentAt));
  return {
    actions: [
      isIssued(document) && row(hasLink ? 'link.share' : 'link.shareNew', 'share-outline', () => share.link(document)),
      isIssued(document) && hasLink && row('link.copy', 'link-outline', () => share.link(document, copy)),
      isIssued(document) && hasLink && row('link.preview', 'eye-outline', () => link.run(document.id).then(preview)),
      hasLink && row('link.revoke', 'unlink-outline', askToRevoke),
    ],
  };
}
