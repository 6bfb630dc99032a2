import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { areaOf, titleKeyOf } from '#domain/documents.js';
import { nameOf } from '#domain/numbering.js';
import {
  ActionSheet,
  Button,
  IconButton,
  MenuRow,
  QueryScreen,
  QueryState,
  Screen,
  useSheet,
  useRecordId,
} from '@/components';
import { openAttachment } from '@/features/attachments/queries';
import { Slot, useSlotActions } from '@/features/registry/Slot';
import { InCurrency, useCan } from '@/store';
import { LinesCard, Note } from '../Lines';
import { refreshAll, useDocument, useHistory } from '../queries';
import { sendLabelOf } from '../sending/useSending';
import { Settlement } from '../Settlement';
import { History } from './History';
import { Summary } from './Summary';
import { useOwnActions } from './useOwnActions';
import { useSendButton } from './useSendButton';

function Detail({ document }) {
  const { t } = useTranslation('documents');
  const [can, menu, history] = [useCan(), useSheet(), useHistory(document.id)];
  const [sending, own] = [useSendButton(document), useOwnActions(document)];
  const added = useSlotActions('documentActions', { document });
  const actions = [...added.flatMap((entry) => entry.actions), ...own.everyday, ...own.corrections].filter(Boolean);

  const footer = (
    <>
      {document.status === 'draft' && can(areaOf(document), 'edit') ? (
        <View className="flex-row flex-wrap gap-2">
          <Button
            writes
            variant="secondary"
            icon="create-outline"
            title={t('edit')}
            href={`/documents/${document.id}/edit?from=detail`}
            disabled={sending.busy}
            className="grow"
          />
          <Button
            writes
            icon="paper-plane-outline"
            title={t(sendLabelOf(document))}
            busy={sending.busy}
            onPress={sending.send}
            className="grow"
          />
        </View>
      ) : null}
      <Slot name="documentButtons" document={document} />
    </>
  );
  return (
    <Screen
      title={nameOf(document, t)}
      subtitle={t(document.number ? titleKeyOf(document) : 'noNumber')}
      back={`/documents?type=${document.type}`}
      actions={
        actions.length ? <IconButton icon="ellipsis-horizontal" label={t('moreActions')} onPress={menu.show} /> : null
      }
      footer={footer}
      onRefresh={refreshAll}
    >
      <Summary document={document} />
      <Slot name="documentNotices" document={document} />
      <LinesCard document={document}>
        <Settlement document={document} />
      </LinesCard>
      <Note label={t('notes')} text={document.notes} />
      <Note label={t('privateNotes')} text={document.privateNotes} />
      {document.attachmentUrl ? (
        <MenuRow
          writes
          icon="attach-outline"
          label={t('attachment.open')}
          onPress={() => openAttachment(document.attachmentUrl, nameOf(document, t))}
        />
      ) : null}
      <Slot name="documentSections" document={document} />
      <QueryState query={history} rows={1}>
        {(data) => <History document={document} history={data} />}
      </QueryState>

      <ActionSheet {...menu.props} title={nameOf(document, t)} actions={actions} />
      {[sending, own, ...added].map(({ sheets }, index) => (
        <Fragment key={index}>{sheets}</Fragment>
      ))}
    </Screen>
  );
}

export function DocumentScreen() {
  const { t } = useTranslation('documents');
  const query = useDocument(useRecordId());
  return (
    <QueryScreen query={query} title={t('document')} back="/documents">
      {(document) => (
        <InCurrency currency={document.currency}>
          <Detail key={document.id} document={document} />
        </InCurrency>
      )}
    </QueryScreen>
  );
}
