import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { areaOf, isIssued } from '#domain/documents.js';
import { Button, useSheet } from '@/components';
import { useCan, useMe } from '@/store';
import { EmailSheet, ShareInstead } from './EmailSheet';
import { EmailTrouble } from './Emails';
import { openPdf, sharePdf } from './queries';

export function DeliveryButtons({ document }) {
  const { t } = useTranslation('delivery');
  const [can, sheet] = [useCan(), useSheet()];
  const look = { small: true, writes: true, variant: 'outline', className: 'grow' };
  const pdfLabel = t(document.status === 'draft' ? 'previewPdf' : 'openPdf');
  return (
    <>
      <EmailTrouble document={document} />
      <View className="flex-row flex-wrap gap-2">
        <Button {...look} icon="document-text-outline" title={pdfLabel} onPress={() => openPdf(document)} />
        {isIssued(document) && can(areaOf(document), 'edit') ? (
          <Button {...look} icon="mail-outline" title={t('email.open')} onPress={sheet.show} />
        ) : null}
      </View>
      <EmailSheet {...sheet.props} document={document} />
    </>
  );
}

// In the sheet that follows sending.
export function DeliveryOffer({ document, onClose }) {
  const { t } = useTranslation('delivery');
  const [{ mailAvailable }, sheet] = [useMe(), useSheet()];
  if (!mailAvailable) return <ShareInstead document={document} onShared={onClose} />;
  return (
    <>
      <Button writes icon="mail-outline" title={t('email.offer')} onPress={sheet.show} />
      <Button
        writes
        variant="secondary"
        icon="share-outline"
        title={t('sharePdf')}
        onPress={() => sharePdf(document).then(onClose)}
      />
      <EmailSheet {...sheet.props} document={document} onSent={onClose} />
    </>
  );
}
