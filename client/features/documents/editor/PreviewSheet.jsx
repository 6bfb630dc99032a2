import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { isCalendarDate } from '#domain/dates.js';
import { serviceFromOf } from '#domain/countries/presets.js';
import { footerOf, howToPay, standingWordingOf, titleOf } from '#domain/letterhead.js';
import { ServerImage, Sheet, Text, useDebounced, useForm } from '@/components';
import { useMe } from '@/store';
import { Facts } from '../detail/Summary';
import { Addresses, SmallPrint } from '../letterhead/Letterhead';
import { LinesCard, Note } from '../Lines';
import { useParty } from '../queries';
import { isUnusedSpare, pricedValues } from './lineValues';

// What the other party will read, from the form as it stands. Nothing is saved, so no number is used.
const Preview = memo(function Preview({ number, values }) {
  const { t } = useTranslation('documents');
  const { workspace } = useMe();
  const party = useParty(values.partyId).data ?? {};
  const dateOf = (name) => (isCalendarDate(values[name]) ? values[name] : null);
  const [priced, serviceFrom] = [pricedValues(values), serviceFromOf(values, workspace)];
  return (
    <>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="stat" tone="accent" className="shrink">
          {[titleOf(values, workspace, t), number].filter(Boolean).join(' ')}
        </Text>
        {workspace.logoUrl ? (
          <ServerImage url={workspace.logoUrl} label={workspace.name} className="h-12 w-24" />
        ) : null}
      </View>
      <Addresses type={values.type} firm={workspace} party={{ ...party, name: values.partyName }} />
      <Facts document={{ ...values, serviceFrom, issueDate: dateOf('issueDate'), dueDate: dateOf('dueDate') }} />
      {values.introduction ? <Text>{values.introduction}</Text> : null}
      <LinesCard
        document={{ ...values, ...priced, lines: priced.lines.filter((_, at) => !isUnusedSpare(values.lines[at])) }}
      />
      <SmallPrint text={standingWordingOf(values, workspace)} />
      <Note label={t('notes')} text={values.notes} />
      <Note label={t('preview.terms')} text={values.terms} />
      {values.type === 'salesInvoice' ? <Note label={t('preview.howToPay')} text={howToPay(workspace)} /> : null}
      <SmallPrint text={footerOf(workspace, t)} />
    </>
  );
});

export function PreviewSheet({ number, onClose }) {
  const { t } = useTranslation('documents');
  return (
    <Sheet title={t('preview.title')} onClose={onClose}>
      <Preview number={number} values={useForm().values} />
    </Sheet>
  );
}

const PAUSE_IN_TYPING = 300;

function AtEachPause({ number }) {
  const values = useDeferredValue(useDebounced(useForm().values, PAUSE_IN_TYPING));
  return <Preview {...{ number, values }} />;
}

// A sheet of paper beside the form.
export function LivePreview({ number }) {
  const { t } = useTranslation('documents');
  return (
    <ScrollView tabIndex={0} role="region" aria-label={t('preview.title')} className="own-layer bg-chip">
      <View className="m-5 gap-3 rounded-lg border border-line bg-page p-5">
        <AtEachPause number={number} />
      </View>
    </ScrollView>
  );
}
