import { residualRating, riskScore, type HazardContent, type RiskRating } from '@sternlight/domain';
import { View } from 'react-native';
import { Card, IconButton, Row, Stack, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { ScorePill } from './Pills';

function Rating({ label, rating }: { label: string; rating: RiskRating }) {
  const { t } = useTranslation('risk');
  const { likelihood, severity } = rating;
  return (
    <Stack grow gap="xs">
      <Text variant="badge" tone="muted">
        {label}
      </Text>
      <Row gap="sm" wrap>
        <ScorePill score={riskScore(rating)} />
        <Text variant="caption" tone="muted">
          {t('working', { likelihood, severity })}
        </Text>
      </Row>
    </Stack>
  );
}

interface Props {
  number: number;
  hazard: HazardContent;
  onEdit?: () => void;
}

export function HazardCard({ number, hazard, onEdit }: Props) {
  const { t } = useTranslation('risk');
  const styles = useStyles();
  const { description } = hazard;
  const controls = hazard.controls.split('\n').filter((line) => line.trim() !== '');
  return (
    <Card>
      <Row style={styles.top}>
        <View style={styles.number}>
          <Text variant="badge" tone="accent">
            {number}
          </Text>
        </View>
        <Text variant="strong" selectable style={styles.words}>
          {description}
        </Text>
        {onEdit && (
          <View style={styles.edit}>
            <IconButton
              icon="create-outline"
              tone="accent"
              label={t('hazard.editNamed', { description })}
              onPress={onEdit}
            />
          </View>
        )}
      </Row>
      <Stack gap="xs">
        {controls.length === 0 && <Text tone="muted">{t('hazard.noControls')}</Text>}
        {controls.map((control, index) => (
          <Row key={index} style={styles.top}>
            <Text tone="muted" aria-hidden centered style={styles.bullet}>
              •
            </Text>
            <Text selectable style={styles.words}>
              {control}
            </Text>
          </Row>
        ))}
      </Stack>
      <Row style={[styles.top, styles.ratings]}>
        <Rating label={t('matrix.before')} rating={hazard} />
        <Rating label={t('matrix.after')} rating={residualRating(hazard)} />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  top: { alignItems: 'flex-start' },
  number: {
    minWidth: space.xxl,
    minHeight: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.accentTint,
  },
  bullet: { width: space.xxl },
  words: { flex: 1 },
  edit: { margin: -10 },
  ratings: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
}));
