import { isValidElement, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n';
import { makeStyles } from '../theme';
import { present, type Maybe } from './action';
import { Text } from './Text';

interface Fact {
  label: string;
  /** An empty one reads "Not set". */
  value: string | number | ReactElement | null | undefined;
  /** Takes a whole row, for notes. */
  full?: boolean;
}

function Value({ value }: Pick<Fact, 'value'>) {
  const { t } = useTranslation();
  if (isValidElement(value)) return value;
  if ((value ?? '') === '') return <Text tone="muted">{t('notSet')}</Text>;
  return <Text selectable>{value}</Text>;
}

/** Labels over values, two to a row. */
export function Facts({ items }: { items: readonly Maybe<Fact>[] }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {present(items).map(({ label, value, full }) => (
        <View key={label} style={[styles.fact, full && styles.full]}>
          <Text variant="badge" tone="muted">
            {label}
          </Text>
          <Value value={value} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg },
  fact: { width: '50%', gap: 2, paddingRight: space.md },
  full: { width: '100%', paddingRight: 0 },
}));
