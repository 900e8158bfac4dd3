import type { LogEntry, Vessel } from '@sternlight/domain';
import { View } from 'react-native';
import { Pill, Row, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { describeAddendum, describeLateness, describeWriting, type NameOf } from './words';

export function LatePill({ entry }: { entry: LogEntry }) {
  const label = describeLateness(entry);
  return label ? <Pill tone="info" icon="time-outline" label={label} /> : null;
}

interface Props {
  vessel: Vessel;
  addendum: LogEntry;
  nameOf: NameOf;
}

/** A correction, set beside the entry that it amends. */
export function Addendum({ vessel, addendum, nameOf }: Props) {
  const { t } = useTranslation('logbook');
  const styles = useStyles();
  return (
    <View style={styles.slip}>
      <Row gap="sm" wrap>
        <Text variant="overline" tone="accent">
          {t('phase.addendum')}
        </Text>
        <LatePill entry={addendum} />
      </Row>
      {describeAddendum(vessel, addendum).map((line) => (
        <Text key={line} selectable>
          {line}
        </Text>
      ))}
      <Text variant="caption" tone="muted">
        {describeWriting(addendum, nameOf)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  slip: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
