import {
  CERTIFICATE_TYPES,
  crewOf,
  currentCertificates,
  currentRevisions,
  documentVerdict,
  expiryVerdict,
  groupBy,
  medicalGapCause,
  ROLES,
  withoutValidMedical,
  type Certificate,
  type Member,
} from '@sternlight/domain';
import { i18n } from '../../../i18n';
import type { Block, Row } from '../../../services/reports';
import { inOneLine } from '../../../utils/inOneLine';
import type { PartMaker } from './binder';
import { asOf, byText, chapter, day, listing, noted, status, strong, t, WIDTH } from './pieces';

const byTitle = byText(({ title }: { title: string }) => title);

export const vesselCertificates: PartMaker = async (binder) => {
  const { source, vessel, today } = binder;
  const shelves = await Promise.all(
    [vessel.id, null].map((vesselId) => source.find('documents', { where: { vesselId } })),
  );
  const rows = currentRevisions(shelves.flat())
    .filter(({ category }) => category === 'certificate')
    .sort(byTitle)
    .map((document) => ({
      cells: [
        noted(strong(document.title), !document.vesselId && t('certificates.fleetWide')),
        day(document.nextSurveyAt),
        day(document.expiresAt),
        status([documentVerdict(document, today)], t('certificates.noExpiry')),
      ],
    }));
  const { date } = WIDTH;
  const columns = { certificate: 0, nextSurvey: date, expires: date, status: WIDTH.status };
  const blocks = [listing(columns, rows, t('certificates.none'))];
  return [chapter(binder, { title: t('parts.vesselCertificates'), subject: asOf(binder), blocks })];
};

const HELD = {
  certificate: 0,
  number: 130,
  issued: WIDTH.date,
  expires: WIDTH.date,
  status: WIDTH.status,
};

function holderBlocks(holder: Member, held: Certificate[], today: string): Block[] {
  const placeOf = ({ type }: Certificate) => CERTIFICATE_TYPES.indexOf(type);
  const rows = held
    .sort((a, b) => placeOf(a) - placeOf(b) || byTitle(a, b))
    .map(({ title, number, issuer, issuedAt, expiresAt }) => ({
      cells: [
        title,
        noted(number || '–', issuer),
        day(issuedAt),
        day(expiresAt),
        status(expiresAt ? [expiryVerdict(expiresAt, today)] : [], t('certificates.noExpiry')),
      ],
    }));
  const gaps = withoutValidMedical([holder], held, today).map((gap): Row => {
    const content = [i18n.t(`certificates:medical.${medicalGapCause(gap)}`)];
    return { cells: [{ content, flagged: true, span: Object.keys(HELD).length }] };
  });
  const rank = holder.rank || i18n.t(`roles.${holder.role}`);
  return [
    { kind: 'heading', text: inOneLine(holder.displayName, rank) },
    listing(HELD, [...rows, ...gaps], t('certificates.none')),
  ];
}

export const crewCertificates: PartMaker = async (binder) => {
  const { source, vessel, members, today } = binder;
  const crew = crewOf(vessel.id, members)
    .sort(byText(({ displayName }) => displayName))
    .sort((a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role));
  const ids = crew.map(({ id }) => id);
  const held = groupBy(await currentCertificates(source, ids), ({ memberId }) => memberId);
  const blocks = crew.flatMap((holder) => holderBlocks(holder, held.get(holder.id) ?? [], today));
  if (crew.length === 0) blocks.push({ kind: 'paragraph', text: t('certificates.noCrew') });
  return [chapter(binder, { title: t('parts.crewCertificates'), subject: asOf(binder), blocks })];
};
