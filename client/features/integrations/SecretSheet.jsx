import { useTranslation } from 'react-i18next';
import { Button, Card, copy, Notice, Sheet, Text } from '@/components';

// The server answers a secret once. A repeat after a lost answer has none.
export function SecretSheet({ secret, help, ...sheet }) {
  const { t } = useTranslation('integrations');
  const footer = secret ? <Button icon="copy-outline" title={t('copy')} onPress={() => copy(secret)} /> : null;
  return (
    <Sheet {...sheet} footer={footer}>
      {secret ? (
        <>
          <Text>{help}</Text>
          <Card>
            <Text selectable variant="label" testID="secret">
              {secret}
            </Text>
          </Card>
        </>
      ) : (
        <Notice tone="waiting" message={t('secretLost')} />
      )}
    </Sheet>
  );
}
