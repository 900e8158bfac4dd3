import { View } from 'react-native';
import { Text } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';

const INKS = {
  add: 'green',
  added: 'green',
  update: 'accent',
  updated: 'accent',
  skip: 'default',
  leftOut: 'default',
  problem: 'red',
} as const;

type Name = keyof typeof INKS;

/** An import's counts, side by side in the order given. */
export function Figures({ counts }: { counts: Partial<Record<Name, number>> }) {
  const { t } = useTranslation('transfer');
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {(Object.keys(counts) as Name[]).map((name) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${t(`counts.${name}`)}: ${counts[name]}`}
          style={styles.figure}
        >
          <Text variant="title" tone={counts[name] ? INKS[name] : 'muted'}>
            {counts[name]}
          </Text>
          <Text variant="badge" tone="muted" centered>
            {t(`counts.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  figure: { flexGrow: 1, minWidth: '25%', alignItems: 'center' },
}));
