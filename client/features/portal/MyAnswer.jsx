import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, useSheet } from '@/components';
import { AcceptSheet, DeclineSheet } from '@/features/proposals/AnswerSheets';
import { ButtonRow } from '@/features/proposals/ProposalButtons';
import { toast, useMe } from '@/store';
import { pathOf } from './MyDocumentRow';
import { useMyDocumentAction } from './queries';

export function MyAnswer({ proposal }) {
  const { t } = useTranslation('portal');
  const [action, accepting, declining] = [useMyDocumentAction(proposal.id), useSheet(), useSheet()];
  const mine = { proposal, name: useMe().displayName, nameLabel: t('yourName') };

  async function accept(answer) {
    const [deposit] = (await action.run('accept', answer)).followers;
    toast(t(deposit ? 'thanksPayDeposit' : 'thanks'));
    if (deposit) router.push(pathOf(deposit));
  }
  return (
    <ButtonRow>
      <Button writes variant="secondary" title={t('decline')} onPress={declining.show} className="grow" />
      <Button writes icon="checkmark" title={t('accept')} onPress={accepting.show} className="grow" />
      <AcceptSheet {...accepting.props} {...mine} onSubmit={accept} />
      <DeclineSheet {...declining.props} {...mine} onSubmit={(answer) => action.run('decline', answer)} />
    </ButtonRow>
  );
}
