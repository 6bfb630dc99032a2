import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, shareOrCopy, Text } from '@/components';
import { openLink } from '@/platform/links';
import { useFormat } from '@/store';
import { useInvoiceAction } from './queries';

export function PaymentLinkSheet({ invoice, amount, providers, onClose }) {
  const { t } = useTranslation('payments');
  const [{ money }, act, [url, setUrl]] = [useFormat(), useInvoiceAction(), useState(null)];
  const create = async (provider) => setUrl((await act.run(invoice.id, 'payment-link', { provider })).url);

  function step() {
    if (providers.length === 0)
      return ['link.connectFirst', <Button key="connect" title={t('connections.title')} href="/settings/payments" />];
    if (!url) {
      const buttonFor = (provider, index) => (
        <Button
          key={provider}
          writes
          variant={index ? 'secondary' : 'primary'}
          title={t('link.with', { provider: t(`terms:method.${provider}`) })}
          disabled={act.busy}
          onPress={() => create(provider)}
        />
      );
      return ['link.choose', providers.map(buttonFor)];
    }
    return [
      'link.ready',
      <>
        <Button icon="open-outline" title={t('link.open')} onPress={() => openLink(url)} />
        <Button variant="secondary" icon="share-outline" title={t('link.share')} onPress={() => shareOrCopy(url)} />
      </>,
    ];
  }
  const [message, buttons] = step();
  return (
    <Sheet title={t('link.title')} onClose={onClose} footer={buttons}>
      <Text>{t(message, { amount: money(amount), number: invoice.number })}</Text>
    </Sheet>
  );
}
