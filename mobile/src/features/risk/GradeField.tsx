import { RISK_SCALE, type DraftOf, type RiskRating } from '@sternlight/domain';
import { FieldFrame, Row, Text, Touchable, useField, type FieldProps } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { gradeName } from './words';

type Hazard = DraftOf<'hazards'>;

/** A likelihood or severity from 1 to 5, with the word for the chosen grade beneath. */
export function GradeField(props: FieldProps<Hazard> & { scale: keyof RiskRating }) {
  const { label, scale } = props;
  const { t } = useTranslation('risk');
  const { value, setValue, frame, anchor } = useField<number, Hazard>(props);
  const styles = useStyles();
  const hint = value
    ? gradeName(scale, value)
    : t('hazard.scaleHint', { least: gradeName(scale, 1), most: gradeName(scale, 5) });
  return (
    <FieldFrame {...frame} hint={hint} anchor={anchor}>
      <Row gap="sm" role="radiogroup" aria-label={label}>
        {RISK_SCALE.map((grade) => (
          <Touchable
            key={grade}
            role="radio"
            aria-checked={grade === value}
            aria-label={t('hazard.grade', { label, grade, name: gradeName(scale, grade) })}
            onPress={() => setValue(grade)}
            style={[styles.grade, grade === value && styles.chosen]}
            activeStyle={grade === value ? styles.chosen : undefined}
          >
            <Text variant="strong" tone={grade === value ? 'onAccent' : 'muted'}>
              {grade}
            </Text>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  grade: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.surface,
    outlineOffset: 2,
  },
  chosen: { backgroundColor: colors.gradientFrom, borderColor: colors.gradientFrom },
}));
