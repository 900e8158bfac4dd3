import { View } from 'react-native';
import { useLingering } from '../hooks/useLingering';
import { useTranslation } from '../i18n';
import { makeStyles } from '../theme';
import { Card } from './Card';

/** The outline of cards that are still loading. */
export function Skeleton({ rows = 4 }: { rows?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const slow = useLingering(true);
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: slow ? rows : 0 }, (_, row) => (
        <Card key={row} style={[styles.card, { opacity: 1 - row / (rows + 1) }]}>
          <View style={styles.square} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: '65%' }]} />
            <View style={[styles.line, { width: '40%' }]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, target }) => ({
  list: { gap: space.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  square: { width: target, height: target, borderRadius: radius.md, backgroundColor: colors.line },
  lines: { flex: 1, gap: space.sm },
  line: { height: 12, borderRadius: radius.pill, backgroundColor: colors.line },
}));
