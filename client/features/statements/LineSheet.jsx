import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount, Badge, Button, Card, MenuGroup, MenuRow, Notice, Section, Sheet, Text } from '@/components';
import { useWayOn } from '@/features/periods/useWayOn';
import { toast, useCan, useFormat } from '@/store';
import { OtherWays } from './OtherWays';
import { useConfirmLine, useUndoLine } from './queries';
import { useWording } from './useWording';

const LINKED_DOCUMENTS = 3;

function Facts({ line }) {
  const { date } = useFormat();
  return (
    <View className="gap-1">
      <Amount variant="figure" value={line.amount} />
      <Text variant="detail">{[date(line.date), line.counterpartyAccount].filter(Boolean).join(' · ')}</Text>
      {line.counterparty && line.text ? <Text selectable>{line.text}</Text> : null}
    </View>
  );
}

function Plan({ plan, children }) {
  const { t } = useTranslation('statements');
  const { titleOf, effectOf, reasonsOf } = useWording();
  return (
    <Card className="gap-2">
      <View className="flex-row items-start gap-2">
        <Text variant="strong" className="flex-1">
          {titleOf(plan)}
        </Text>
        {plan.sure ? <Badge label={t('sure')} tone="good" /> : null}
      </View>
      {effectOf(plan) ? <Text variant="label">{effectOf(plan)}</Text> : null}
      {plan.reasons ? <Text variant="detail">{reasonsOf(plan)}</Text> : null}
      {children}
    </Card>
  );
}

function Explained({ line: { id, explanation, bookedOn }, onClose }) {
  const { t } = useTranslation('statements');
  const [can, undo, { date }] = [useCan(), useUndoLine(), useFormat()];
  async function run() {
    await undo.run(id);
    onClose();
    toast(t('undone'));
  }
  return (
    <>
      <Plan plan={explanation}>
        {bookedOn ? <Text variant="detail">{t('bookedOn', { date: date(bookedOn) })}</Text> : null}
      </Plan>
      {explanation.documents?.length ? (
        <MenuGroup>
          {explanation.documents.slice(0, LINKED_DOCUMENTS).map((it) => (
            <MenuRow
              key={it.id}
              icon="document-text-outline"
              label={it.number}
              href={`/documents/${it.id}`}
              onPress={onClose}
            />
          ))}
        </MenuGroup>
      ) : null}
      {can('banking', 'edit') ? (
        <Button writes variant="secondary" icon="arrow-undo-outline" title={t('undo')} onPress={run} />
      ) : null}
    </>
  );
}

function Waiting({ line, onClose }) {
  const { t } = useTranslation('statements');
  const [can, confirmLine, { isClosedOn }] = [useCan(), useConfirmLine(), useWayOn()];
  const isClosed = isClosedOn(line.date);
  async function explain(plan) {
    await confirmLine.run(line.id, { ...plan, asOfToday: isClosed });
    onClose();
    toast(plan.kind === 'setAside' ? t('is.setAside') : t('confirmed', { count: 1 }));
  }
  return (
    <>
      {isClosed ? <Notice tone="neutral" icon="lock-closed-outline" message={t('inClosedPeriod')} /> : null}
      {line.suggestions.length ? (
        <Section title={t('suggested')}>
          <View className="gap-2">
            {line.suggestions.map((plan, at) => (
              <Plan key={at} plan={plan}>
                {plan.allowed ? (
                  <Button
                    writes
                    small
                    variant={at === 0 ? 'primary' : 'outline'}
                    title={t('confirm')}
                    onPress={() => explain({ ...plan, keepRest: plan.rest > 0 })}
                  />
                ) : null}
              </Plan>
            ))}
          </View>
        </Section>
      ) : null}
      {can('banking', 'edit') ? <OtherWays line={line} onExplain={explain} /> : null}
    </>
  );
}

export function LineSheet({ sheet, line }) {
  const Body = line.explained ? Explained : Waiting;
  return (
    <Sheet {...sheet.props} title={useWording().nameOf(line)}>
      <Facts line={line} />
      <Body key={line.id} line={line} onClose={sheet.hide} />
    </Sheet>
  );
}
