import { riskBand, riskScore, type DraftOf, type RiskRating } from '@sternlight/domain';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Notice, Row, Stack, Text, TextField, type FieldProps } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { GradeField } from './GradeField';
import { Matrix, sameRating, type Square } from './Matrix';
import { ScorePill } from './Pills';

type Control = FieldProps<DraftOf<'hazards'>>['control'];

const scoreSoFar = ({ likelihood = 0, severity = 0 }: Partial<RiskRating>) =>
  riskScore({ likelihood, severity });

function StageHeading({ title, score }: { title: string; score: number }) {
  const styles = useStyles();
  return (
    <Row aria-live="polite" style={styles.heading}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {score > 0 && <ScorePill score={score} />}
    </Row>
  );
}

function LiveMatrix({ before, after }: Record<'before' | 'after', Partial<RiskRating>>) {
  const { t } = useTranslation('risk');
  const styles = useStyles();
  const squareAt = (here: RiskRating): Square => ({
    figure: riskScore(here),
    mark: sameRating(after, here) ? 'solid' : sameRating(before, here) ? 'ring' : undefined,
  });
  return (
    <Stack style={styles.centred}>
      <Matrix label={t('matrix.heading')} pitch={44} squareAt={squareAt} />
      <Row gap="sm" wrap>
        <View style={styles.key} />
        <Text variant="caption">{t('matrix.before')}</Text>
        <View style={[styles.key, styles.solidKey]} />
        <Text variant="caption">{t('matrix.after')}</Text>
      </Row>
      <Text variant="caption" tone="muted" centered>
        {t('matrix.bandsKey')}
      </Text>
    </Stack>
  );
}

/** A hazard's fields, scored as they are filled in. */
export function HazardFields({ control }: { control: Control }) {
  const { t } = useTranslation('risk');
  const [likelihood, severity, residualLikelihood, residualSeverity] = useWatch({
    control,
    name: ['likelihood', 'severity', 'residualLikelihood', 'residualSeverity'],
  });
  const before = { likelihood, severity };
  const after = { likelihood: residualLikelihood, severity: residualSeverity };
  const [initial, residual] = [scoreSoFar(before), scoreSoFar(after)];
  return (
    <>
      <TextField
        control={control}
        name="description"
        label={t('hazard.description')}
        hint={t('hazard.descriptionHint')}
      />
      <StageHeading title={t('matrix.before')} score={initial} />
      <GradeField
        control={control}
        name="likelihood"
        scale="likelihood"
        label={t('hazard.likelihood')}
      />
      <GradeField control={control} name="severity" scale="severity" label={t('hazard.severity')} />
      <TextField
        control={control}
        name="controls"
        label={t('hazard.controls')}
        hint={t('hazard.controlsHint')}
        multiline
      />
      <StageHeading title={t('matrix.after')} score={residual} />
      <GradeField
        control={control}
        name="residualLikelihood"
        scale="likelihood"
        label={t('hazard.residualLikelihood')}
      />
      <GradeField
        control={control}
        name="residualSeverity"
        scale="severity"
        label={t('hazard.residualSeverity')}
      />
      {initial > 0 && residual > initial && <Notice tone="amber" message={t('hazard.rises')} />}
      {riskBand(residual) === 'high' && <Notice tone="amber" message={t('hazard.staysHigh')} />}
      <LiveMatrix before={before} after={after} />
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  heading: {
    justifyContent: 'space-between',
    paddingTop: space.xl,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  centred: { alignItems: 'center' },
  key: {
    width: 14,
    height: 14,
    borderRadius: space.xs,
    borderWidth: 2,
    borderColor: colors.inkMuted,
  },
  solidKey: { marginLeft: space.sm, backgroundColor: colors.inkMuted },
}));
