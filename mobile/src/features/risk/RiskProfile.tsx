import {
  residualRating,
  riskBand,
  riskScore,
  type RatedHazard,
  type RiskBand,
  type RiskRating,
} from '@sternlight/domain';
import { StyleSheet } from 'react-native';
import { Card, Row, Section, Stack, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { Matrix, sameRating, type Square } from './Matrix';

function Spread({ stage, ratings }: { stage: string; ratings: readonly RiskRating[] }) {
  const { t } = useTranslation('risk');
  const inBand = (band: RiskBand) =>
    ratings.filter((rating) => riskBand(riskScore(rating)) === band).length;
  const counts = { high: inBand('high'), medium: inBand('medium'), low: inBand('low') };
  const squareAt = (here: RiskRating): Square => {
    const figure = ratings.filter((rating) => sameRating(rating, here)).length;
    return figure > 0 ? { figure, mark: 'solid' } : {};
  };
  return (
    <Stack grow gap="sm" style={styles.centred}>
      <Text variant="label">{stage}</Text>
      <Matrix label={t('matrix.counts', { stage, ...counts })} pitch={28} squareAt={squareAt} />
    </Stack>
  );
}

/** Where an assessment's hazards lie on the matrix, without their controls and with them. */
export function RiskProfile({ hazards }: { hazards: readonly RatedHazard[] }) {
  const { t } = useTranslation('risk');
  return (
    <Section title={t('matrix.heading')}>
      <Card>
        <Row>
          <Spread stage={t('matrix.before')} ratings={hazards} />
          <Spread stage={t('matrix.after')} ratings={hazards.map(residualRating)} />
        </Row>
        <Text variant="caption" tone="muted" centered>
          {t('matrix.countsKey')}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
