import {
  formatDate,
  residualRating,
  RISK_SCALE,
  RISK_SIGNERS,
  riskBand,
  riskScore,
  type CalendarDate,
  type RiskEdition,
  type RiskRating,
  type Vessel,
} from '@sternlight/domain';
import { i18n } from '../../i18n';
import type { Block, Cell, Report, Section } from '../../services/reports';
import { declarationOf, describeScore, gradeName, stageOfVersion } from './words';

const t = i18n.getFixedT(null, 'risk');

export interface RiskReportInput {
  vessel: Pick<Vessel, 'name' | 'imo'>;
  /** Assessments from `readRiskAssessments`, or any of their versions, such as `lastApproved`. */
  editions: readonly RiskEdition[];
  today: CalendarDate;
}

function particulars(edition: RiskEdition, { vessel }: RiskReportInput): Block {
  return {
    kind: 'facts',
    columns: 6,
    facts: [
      { label: t('fields.title'), value: edition.title, span: 6 },
      { label: t('report.vessel'), value: vessel.name, span: 2 },
      { label: t('report.imo'), value: vessel.imo ?? '' },
      { label: t('report.version'), value: String(edition.version) },
      { label: t('list.status'), value: t(`status.${stageOfVersion(edition)}`) },
      { label: t('fields.reviewDue'), value: formatDate(edition.reviewDue) },
    ],
  };
}

const ratingCell = ({ likelihood, severity }: RiskRating): Cell => ({
  content: [
    { text: describeScore(riskScore({ likelihood, severity })), style: 'strong' },
    { text: t('working', { likelihood, severity }), style: 'small' },
  ],
});

const hazardTable = ({ hazards }: RiskEdition): Block => ({
  kind: 'table',
  columns: [
    { title: t('report.number'), width: 26, align: 'center' },
    { title: t('hazard.description'), share: 2 },
    { title: t('matrix.before'), width: 66, align: 'center' },
    { title: t('hazard.controls'), share: 4 },
    { title: t('matrix.after'), width: 66, align: 'center' },
  ],
  rows: hazards.map((hazard, index) => {
    const residual = residualRating(hazard);
    const after = { ...ratingCell(residual), flagged: riskBand(riskScore(residual)) === 'high' };
    return {
      cells: [String(index + 1), hazard.description, ratingCell(hazard), hazard.controls, after],
    };
  }),
});

function scoringKey(): Block {
  const scales = (['likelihood', 'severity'] as const).map((scale) =>
    t('report.scale', {
      name: t(`hazard.${scale}`),
      grades: RISK_SCALE.map((grade) => `${grade} ${gradeName(scale, grade)}`).join(', '),
    }),
  );
  return { kind: 'paragraph', style: 'note', text: [t('matrix.bandsKey'), ...scales].join('\n') };
}

const signatures = (edition: RiskEdition): Block => ({
  kind: 'signatures',
  declaration: RISK_SIGNERS.map((signer) =>
    t('report.declaration', {
      role: i18n.t(`roles.${signer}`),
      words: declarationOf(signer, edition),
    }),
  ).join('\n'),
  boxes: RISK_SIGNERS.map((signer) => ({
    label: i18n.t(`roles.${signer}`),
    signature: edition[`${signer}Sign`],
  })),
});

const passage = (heading: string, text: string): Block[] =>
  text === ''
    ? []
    : [
        { kind: 'heading', text: heading },
        { kind: 'paragraph', text },
      ];

/** What a reader of the paper must not miss. */
function cautions({ status, reviewDue, sendBacks }: RiskEdition, today: CalendarDate): Block[] {
  const lines = sendBacks.map(({ role, comment }): string =>
    t('report.sentBack', { role: i18n.t(`roles.${role}`), comment }),
  );
  if (status !== 'approved') lines.unshift(t('report.notInForce'));
  else if (reviewDue < today) lines.unshift(t('report.overdue'));
  return lines.map((text) => ({ kind: 'paragraph', style: 'strong', text }));
}

function sectionOf(edition: RiskEdition, input: RiskReportInput): Section {
  const { title, version } = edition;
  const vessel = input.vessel.name;
  return {
    title: t('one'),
    subject: vessel,
    orientation: 'portrait',
    footer: t('report.footer', { vessel, title, version, today: formatDate(input.today) }),
    blocks: [
      particulars(edition, input),
      ...cautions(edition, input.today),
      ...passage(t('fields.activity'), edition.activity),
      { kind: 'heading', text: t('hazard.heading') },
      hazardTable(edition),
      scoringKey(),
      ...passage(t('fields.justification'), edition.justification),
      { kind: 'heading', text: t('signOff.heading') },
      signatures(edition),
    ],
  };
}

/** Risk assessments on paper, each from a new page, with the signatures it was given. */
export function riskReport(input: RiskReportInput): Report {
  const [first, ...others] = input.editions;
  return {
    title:
      first && others.length === 0
        ? t('report.fileTitle', { title: first.title, version: first.version })
        : t('report.packTitle', { vessel: input.vessel.name }),
    sections: input.editions.map((edition) => sectionOf(edition, input)),
  };
}
