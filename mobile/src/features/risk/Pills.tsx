import { riskBand, type Level, type RiskBand } from '@sternlight/domain';
import { LevelPill, Pill, type IconName } from '../../components';
import { useTranslation } from '../../i18n';
import type { Tone } from '../../theme';
import { describeScore, type Stage } from './words';

export const BAND_LEVELS: Record<RiskBand, Level> = { low: 'green', medium: 'amber', high: 'red' };

export const STAGE_LOOKS: Record<Stage, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'create-outline', tone: 'neutral' },
  sentBack: { icon: 'arrow-undo', tone: 'info' },
  awaiting_master: { icon: 'hourglass-outline', tone: 'amber' },
  awaiting_dpa: { icon: 'hourglass-outline', tone: 'amber' },
  approved: { icon: 'shield-checkmark', tone: 'green' },
  superseded: { icon: 'layers-outline', tone: 'neutral' },
  withdrawn: { icon: 'archive-outline', tone: 'neutral' },
};

export function StagePill({ stage, large }: { stage: Stage; large?: boolean }) {
  const { t } = useTranslation('risk');
  return <Pill {...STAGE_LOOKS[stage]} label={t(`status.${stage}`)} large={large} />;
}

export function ScorePill({ score }: { score: number }) {
  return <LevelPill level={BAND_LEVELS[riskBand(score)]} label={describeScore(score)} />;
}
