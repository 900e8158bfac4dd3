import { tally } from '@sternlight/domain';
import { View } from 'react-native';
import { Row, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';
import { inOneLine } from '../../utils/inOneLine';
import type { Standing } from './useFleet';
import { describeTally } from './words';

/** How one vessel or several stand, in one line after a dot of the worst colour. */
export function SummaryLine({ standings, lead }: { standings: Standing[]; lead?: string }) {
  const { t } = useTranslation('fleet');
  const { tones } = useTheme();
  const styles = useStyles();

  const known = standings.every(({ findings }) => findings);
  // A certificate counts on each of its holder's vessels, but only once in their sum.
  const counts = tally([...new Set(standings.flatMap(({ findings = [] }) => findings))]);
  const silent = standings.filter(({ contact }) => contact?.warning);
  const silence =
    standings.length === 1
      ? silent[0]?.contact?.label
      : silent.length > 0 && t('contact.count', { count: silent.length });
  const news = inOneLine(describeTally(counts), silence) || t('nothingDue');
  const level = counts.level === 'green' && silence ? 'amber' : counts.level;

  return (
    <Row gap="sm">
      <View style={[styles.dot, { backgroundColor: tones[known ? level : 'neutral'].fill }]} />
      <Text variant="strong" style={styles.words}>
        {inOneLine(lead, known ? news : t('checking'))}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  dot: { width: 10, height: 10, marginHorizontal: 3, borderRadius: radius.pill },
  words: { flexShrink: 1 },
}));
