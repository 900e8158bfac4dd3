import {
  byExpiry,
  expiryVerdict,
  formatDate,
  type Certificate,
  type CertificateType,
} from '@sternlight/domain';
import {
  LevelPill,
  Pill,
  VerdictPill,
  type Column,
  type IconName,
  type RecordCardProps,
} from '../../components';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';
import { inOneLine } from '../../utils/inOneLine';
import type { Held } from './queries';

const t = i18n.getFixedT(null, 'certificates');

export const TYPE_ICONS: Record<CertificateType, IconName> = {
  stcw: 'school-outline',
  medical: 'medkit-outline',
  licence: 'id-card-outline',
  other: 'ribbon-outline',
};

export function ExpiryPill({ certificate, large }: { certificate: Certificate; large?: boolean }) {
  const today = useToday();
  if (!certificate.expiresAt) return <Pill label={t('status.undated')} large={large} />;
  const verdict = expiryVerdict(certificate.expiresAt, today);
  if (verdict.level !== 'green') return <VerdictPill verdict={verdict} large={large} />;
  return <LevelPill level="green" label={t('status.valid')} large={large} />;
}

export const describeExpiry = ({ expiresAt }: Certificate): string =>
  expiresAt ? t('status.expires', { date: formatDate(expiresAt) }) : '';

export const certificateCard = ({ certificate }: Held): RecordCardProps => ({
  title: certificate.title,
  subtitle: inOneLine(t(`types.${certificate.type}`), describeExpiry(certificate)),
  icon: TYPE_ICONS[certificate.type],
  pill: <ExpiryPill certificate={certificate} />,
});

const column = (title: string, textOf: (held: Held) => string, flex: number): Column<Held> => ({
  title,
  cell: textOf,
  sortBy: textOf,
  flex,
});
const soonestFirst = (a: Held, b: Held) => byExpiry(a.certificate, b.certificate);

export const certificateColumns = (withHolder: boolean): Column<Held>[] => [
  ...(withHolder ? [column(t('fields.memberId'), ({ holder }) => holder.displayName, 1.4)] : []),
  column(t('fields.title'), ({ certificate }) => certificate.title, 2.3),
  column(t('fields.type'), ({ certificate }) => t(`types.${certificate.type}`), 0.7),
  column(t('fields.number'), ({ certificate }) => certificate.number, 1.1),
  {
    title: t('fields.expiresAt'),
    cell: ({ certificate: { expiresAt } }) => expiresAt && formatDate(expiresAt),
    compare: soonestFirst,
  },
  {
    title: t('fields.status'),
    cell: ({ certificate }) => <ExpiryPill certificate={certificate} />,
    compare: soonestFirst,
    flex: 1.7,
  },
];
