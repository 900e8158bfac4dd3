import { View } from 'react-native';
import { Row, Text } from '../../components';
import { makeStyles } from '../../theme';

/** A line with a few words in it, between the main way on and the others. */
export function OrRule({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <Row>
      <View style={styles.line} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { flex: 1, height: 1, backgroundColor: colors.line },
}));
