import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, IconButton, ProgressBar, Text, Touchable, useSheet } from '@/components';
import { NoLinkNotice } from '@/features/delivery/EmailSheet';
import { FirmSheet, MailboxSheet, PayWaySheet } from './heavyParts';
import { useFirstSteps, useHideFirstSteps } from './queries';

const STARTS = { tax: '/tax-rates', client: '/clients/new', invoice: '/documents/new?type=salesInvoice' };

function Step({ step: { name, done, documentId }, isNext, onPress }) {
  const { t } = useTranslation('home');
  const href = documentId ? `/documents/${documentId}` : STARTS[name];
  const isOpen = !done && Boolean(href || onPress);
  const Frame = isOpen ? Touchable : View;
  return (
    <Frame {...(isOpen && { wide: true, href, onPress })} className="min-h-11 flex-row items-center gap-3 py-1">
      <Icon name={done ? 'checkmark-circle' : 'ellipse-outline'} size={24} tone={done ? 'good' : 'muted'} />
      <View className="flex-1">
        <Text variant={isNext ? 'strong' : 'body'} tone={isOpen ? 'title' : 'muted'}>
          {t(`firstSteps.${name}.${done ? 'done' : 'title'}`)}
        </Text>
        {isNext ? <Text variant="detail">{t(`firstSteps.${name}.help`)}</Text> : null}
      </View>
      {isOpen ? <Icon name="chevron-forward" size={18} /> : null}
    </Frame>
  );
}

export function FirstSteps() {
  const { t } = useTranslation('home');
  const [steps, hide] = [useFirstSteps().data?.steps, useHideFirstSteps()];
  const sheets = { firm: useSheet(), payWay: useSheet(), mail: useSheet() };
  if (!steps?.length) return null;
  const count = { done: steps.filter(({ done }) => done).length, all: steps.length };
  const progress = t('firstSteps.progress', count);
  const next = steps.find(({ done }) => !done);
  return (
    <Card outlined className="gap-2">
      <View className="flex-row items-start">
        <View className="flex-1">
          <Text variant="heading">{t('firstSteps.title')}</Text>
          <Text variant="detail">{progress}</Text>
        </View>
        <IconButton
          writes
          icon="close"
          tone="muted"
          label={t('firstSteps.hide')}
          onPress={() => hide.run()}
          className="-mr-3 -mt-2"
        />
      </View>
      <ProgressBar value={count.done / count.all} label={progress} />
      <View>
        {steps.map((step) => (
          <Step key={step.name} step={step} isNext={step === next} onPress={sheets[step.name]?.show} />
        ))}
      </View>
      <NoLinkNotice />
      <FirmSheet {...sheets.firm.props} />
      <PayWaySheet {...sheets.payWay.props} />
      <MailboxSheet {...sheets.mail.props} />
    </Card>
  );
}
