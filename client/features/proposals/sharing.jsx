import { useTranslation } from 'react-i18next';
import { areaOf, isIssued, sideOf } from '#domain/documents.js';
import { Button, confirm, copy, shareOrCopy } from '@/components';
import { openLink } from '@/platform/links';
import { toast, useCan } from '@/store';
import { useRevokeLink, useShareLink } from './queries';

// Opened this way, the page is not marked as viewed.
const preview = (url) => openLink(`${url}?preview=true`);

function useLink(document) {
  const [can, share] = [useCan(), useShareLink()];
  return {
    mayShare: sideOf(document) === 'sales' && can(areaOf(document), 'edit'),
    passTo: (deliver) => async () => deliver((await share.run(document.id)).url),
  };
}

export function ShareLinkButton({ document }) {
  const { t } = useTranslation('proposals');
  const { mayShare, passTo } = useLink(document);
  return mayShare ? (
    <Button writes variant="secondary" icon="link-outline" title={t('link.share')} onPress={passTo(shareOrCopy)} />
  ) : null;
}

export function useLinkActions({ document }) {
  const { t } = useTranslation('proposals');
  const [{ mayShare, passTo }, revoke] = [useLink(document), useRevokeLink()];
  if (!mayShare) return { actions: [] };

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
      isIssued(document) && row(hasLink ? 'link.share' : 'link.shareNew', 'share-outline', passTo(shareOrCopy)),
      isIssued(document) && hasLink && row('link.copy', 'link-outline', passTo(copy)),
      isIssued(document) && hasLink && row('link.preview', 'eye-outline', passTo(preview)),
      hasLink && row('link.revoke', 'unlink-outline', askToRevoke),
    ],
  };
}
