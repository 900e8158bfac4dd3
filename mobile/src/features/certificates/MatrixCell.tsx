import {
  expiryVerdict,
  formatDate,
  type CalendarDate,
  type Certificate,
  type Level,
} from '@sternlight/domain';
import { Icon, Text, Touchable } from '../../components';
import { LEVEL_ICONS } from '../../components/Pill';
import { i18n } from '../../i18n';
import { makeStyles, useTint } from '../../theme';
import { describeReason } from '../../utils/describeReason';

const t = i18n.getFixedT(null, 'certificates');

interface Props {
  /** The person and the qualification, for screen readers. */
  name: string;
  title: string;
  certificate: Certificate | undefined;
  /** Everyone aboard needs a medical, and one with a date. */
  isMedical: boolean;
  today: CalendarDate;
  onPress: () => void;
}

function standingOf(props: Props): { level?: Level; label?: string; status: string } {
  const { certificate, isMedical, today } = props;
  if (certificate?.expiresAt) {
    const { level, reason } = expiryVerdict(certificate.expiresAt, today);
    const label = formatDate(certificate.expiresAt, 'MMM yyyy');
    return { level, label, status: describeReason(reason) };
  }
  if (isMedical) {
    return certificate
      ? { level: 'red', label: t('matrix.undated'), status: t('medical.undated') }
      : { level: 'red', label: t('matrix.missing'), status: t('matrix.notOnFile') };
  }
  return certificate
    ? { label: t('status.undated'), status: t('status.undated') }
    : { status: t('matrix.notOnFile') };
}

/** How one person stands with one qualification. */
export function MatrixCell(props: Props) {
  const { name, title, onPress } = props;
  const styles = useStyles();
  const { level, label, status } = standingOf(props);
  const tone = level ?? 'neutral';
  const tint = useTint(tone);
  const plainIcon = label ? 'checkmark' : 'remove';
  return (
    <Touchable
      aria-label={t('matrix.cell', { name, title, status })}
      onPress={onPress}
      style={[styles.cell, !!label && tint]}
    >
      <Icon name={level ? LEVEL_ICONS[level] : plainIcon} size={16} tone={tone} />
      {!!label && (
        <Text variant="badge" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  cell: {
    flexGrow: 1,
    height: 0,
    margin: 3,
    marginTop: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.sm,
    outlineOffset: -2,
  },
}));
