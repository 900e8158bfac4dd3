import {
  riskBand,
  riskScore,
  type RiskAssessment,
  type RiskEdition,
  type RiskRating,
  type RiskSigner,
  type RiskStatus,
} from '@sternlight/domain';
import { i18n } from '../../i18n';

const t = i18n.getFixedT(null, 'risk');

/** A status as people speak of it, which also tells how a draft or an old version came about. */
export type Stage = RiskStatus | 'sentBack' | 'withdrawn';

export const stageOfVersion = ({ status, sendBacks }: RiskEdition): Stage =>
  sendBacks.length > 0 ? 'sentBack' : status;

export function stageOf({ deleted, latest, status }: RiskAssessment): Stage {
  if (deleted) return 'withdrawn';
  return latest && latest.sendBacks.length > 0 ? 'sentBack' : status;
}

/** `Likely`, for a likelihood of 4. */
export const gradeName = (scale: keyof RiskRating, grade: number): string =>
  t(scale, { returnObjects: true })[grade - 1] ?? '';

/** `High · 20` */
export const describeScore = (score: number): string =>
  t('score', { score, band: t(`band.${riskBand(score)}`) });

/** `High · 20 (4 × 5)` */
export const describeRating = (rating: RiskRating): string =>
  `${describeScore(riskScore(rating))} (${rating.likelihood} × ${rating.severity})`;

/** What a signer states by signing. */
export const declarationOf = (signer: RiskSigner, { title, version }: RiskEdition): string =>
  t(`signOff.declaration.${signer}`, { title, version });
