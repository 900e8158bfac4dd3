import { enginesOf, formatDate, type Engine, type Vessel } from '@sternlight/domain';
import { useWindowDimensions, View } from 'react-native';
import { Card, Section, Text } from '../../components';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToday } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { formatHours, wallClock } from '../../utils/format';
import { useCurrentReading } from './queries';

const LEAST_WIDTH = 100;

function EngineCard({ vesselId, engine }: { vesselId: string; engine: Engine }) {
  const { t } = useTranslation(['maintenance', 'common']);
  const navigation = useStackNavigation();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const styles = useStyles();
  const reading = useCurrentReading(vesselId, engine);
  const readOn = reading && wallClock(reading.at).date;
  const when = readOn && (readOn === today ? t('common:today') : formatDate(readOn));
  return (
    <Card
      style={[styles.card, { flexBasis: LEAST_WIDTH * fontScale }]}
      onPress={() => navigation.navigate('Engine', { vesselId, engine: engine.key })}
    >
      <Text variant="badge" tone="accent" numberOfLines={2}>
        {engine.name}
      </Text>
      <Text variant="strong">{reading ? formatHours(reading.hours) : '–'}</Text>
      <Text variant="caption" tone="muted">
        {when === null ? t('hours.never') : (when ?? ' ')}
      </Text>
    </Card>
  );
}

/** Each engine's current hours, leading to its readings. */
export function EngineStrip({ vessel }: { vessel: Vessel }) {
  const { t } = useTranslation('maintenance');
  const navigation = useStackNavigation();
  const { can } = useViewer();
  const styles = useStyles();
  const place = { vesselId: vessel.id };
  const record = can('create', 'engineHoursReadings', place) && {
    label: t('hours.record'),
    onPress: () => navigation.navigate('RecordHours', place),
  };
  return (
    <Section title={t('hours.title')} action={record}>
      <View style={styles.cards}>
        {enginesOf(vessel).map((engine) => (
          <EngineCard key={engine.name} {...place} engine={engine} />
        ))}
      </View>
    </Section>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  card: {
    flexGrow: 1,
    gap: 0,
    padding: space.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
