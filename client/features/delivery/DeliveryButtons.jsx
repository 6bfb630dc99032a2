import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { areaOf, isIssued } from '#domain/documents.js';
import { Button, useSheet } from '@/components';
import { useCan } from '@/store';
import { EmailSheet, NoLinkNotice } from './EmailSheet';
import { EmailTrouble } from './Emails';
import { openPdf } from './queries';
import { useSharing } from './useSharing';

export function DeliveryButtons({ document }) {
  const { t } = useTranslation('delivery');
  const [can, sheet, share] = [useCan(), useSheet(), useSharing()];
  const look = { small: true, writes: true, variant: 'outline', className: 'grow' };
  const pdfLabel = t(document.status === 'draft' ? 'previewPdf' : 'openPdf');
  const sharePdf = () => share.pdf(document).then(sheet.hide);
  return (
    <>
      <EmailTrouble document={document} />
      <View className="flex-row flex-wrap gap-2">
        <Button {...look} icon="document-text-outline" title={pdfLabel} onPress={() => openPdf(document)} />
        {isIssued(document) && can(areaOf(document), 'edit') ? (
          <>
            <Button {...look} icon="mail-outline" title={t('email.open')} onPress={sheet.show} />
            <Button {...look} icon="share-outline" title={t('share')} onPress={sharePdf} />
          </>
        ) : null}
      </View>
      <EmailSheet
        {...sheet.props}
        path={`/documents/${document.id}`}
        title={t('email.title', document)}
        attached={t('email.attached', document)}
        instead={<Button writes icon="share-outline" title={t('sharePdf')} onPress={sharePdf} />}
      >
        <NoLinkNotice />
      </EmailSheet>
    </>
  );
}
