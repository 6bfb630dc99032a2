import { useTranslation } from 'react-i18next';
import { Button, Card, copy, Sheet, Text } from '@/components';

export function RecoveryCodesSheet({ codes = [], ...sheet }) {
  const { t } = useTranslation('security');
  const text = codes.join('\n');
  const footer = (
    <>
      <Button variant="secondary" icon="copy-outline" title={t('copy')} onPress={() => copy(text)} />
      <Button title={t('recovery.kept')} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} title={t('recovery.title')} footer={footer}>
      <Text>{t('recovery.help')}</Text>
      <Card>
        <Text selectable tabular variant="label" className="text-center" testID="recovery-codes">
          {text}
        </Text>
      </Card>
    </Sheet>
  );
}
