import type { RestDay } from '@sternlight/domain';
import { ScrollView } from 'react-native';
import { Chip, Row } from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { useTranslation } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { copying, usePatterns, type Pattern } from './usePatterns';

interface Props {
  yesterday: RestDay | undefined;
  onFill: (hours: Pattern['hours']) => void;
}

/** Fills the grid in one tap. */
export function QuickFill({ yesterday, onFill }: Props) {
  const { t } = useTranslation('rest');
  const { compact } = useLayout();
  const styles = useStyles();
  const chips = [...copying(yesterday, t('pattern.yesterday')), ...usePatterns()].map(
    ({ value, label, icon, hours }) => (
      <Chip key={value} label={label} icon={icon} onPress={() => onFill(hours)} />
    ),
  );
  if (!compact) {
    return (
      <Row gap="sm" wrap>
        {chips}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bleed: { flexGrow: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
}));
