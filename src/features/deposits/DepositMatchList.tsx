import { DepositMatchCard } from './DepositMatchCard';
import type { DepositAllocations } from './useDepositAllocations';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';

interface DepositMatchListProps {
  depositAllocations: DepositAllocations;
  hasSender: boolean;
}

export function DepositMatchList({ depositAllocations, hasSender }: DepositMatchListProps) {
  const { t } = useLocalization();
  const { matches, selectedMatch, selectMatch, manual } = depositAllocations;
  const [bestCard, ...otherCards] = matches.map((match) => (
    <DepositMatchCard
      key={match.id}
      match={match}
      hasSender={hasSender && match.client !== ''}
      isSelected={match === selectedMatch}
      onPress={() => selectMatch(match.id)}
    />
  ));

  return (
    <>
      <Section title={t('deposits.match.best')} color="received">
        {bestCard}
      </Section>
      {otherCards.length > 0 && <Section title={t('deposits.match.others')}>{otherCards}</Section>}
      <Button
        label={t('deposits.manual.start')}
        variant="plain"
        size="small"
        onPress={manual.selection.startSelection}
      />
    </>
  );
}
