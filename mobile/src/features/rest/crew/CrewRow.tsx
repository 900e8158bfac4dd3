import {
  breachAhead,
  crewOf,
  restMonthOf,
  standingSignature,
  type MemberRestBook,
  type RestDay,
} from '@sternlight/domain';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Card,
  Icon,
  LevelPill,
  Pill,
  Row,
  Stack,
  Text,
  VerdictPill,
} from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { makeStyles, useTheme } from '../../../theme';
import { inOneLine } from '../../../utils/inOneLine';
import { lookOf, shortDate, statusOf } from '../words';

/** A month as a square a day, in the same place for everyone so that a column is a date. */
const DaySquares = memo(function DaySquares({ days }: { days: readonly RestDay[] }) {
  const { tones } = useTheme();
  const { compact } = useLayout();
  const styles = useStyles();
  const today = useToday();
  const width = `${Math.floor(10_000 / (compact ? 11 : days.length)) / 100}%` as const;
  return (
    <View style={styles.squares} aria-hidden>
      {days.map((day, index) => {
        const status = statusOf(day, today);
        const { tone, icon } = lookOf(status);
        const free = status === 'free';
        return (
          <View
            key={day.date}
            style={[styles.square, { width }, !free && { backgroundColor: tones[tone].tint }]}
          >
            <Text variant="badge" tone={free ? 'muted' : tone} allowFontScaling={false}>
              {index + 1}
            </Text>
            {!free && <Icon name={icon} size={12} tone={tone} />}
          </View>
        );
      })}
    </View>
  );
});

/** One person's month among the crew's: what needs the Master, and each day's verdict. */
export function CrewRow({ book, onPress }: { book: MemberRestBook; onPress: () => void }) {
  const { t } = useTranslation(['rest', 'common']);
  const styles = useStyles();
  const today = useToday();
  const month = useMemo(() => restMonthOf(book, today), [book, today]);
  const { days, recorded, inBreach, unapproved } = month;
  const { member } = book;
  const left = crewOf(book.vesselId, [member]).length === 0;
  const amended = days.flatMap(({ waiting }) => waiting).length;
  const warning = breachAhead(days, today);

  return (
    <Card onPress={onPress}>
      <Row wrap gap="sm">
        <Row style={styles.person}>
          <Avatar name={member.displayName} size={40} />
          <Stack grow style={styles.names}>
            <Text variant="strong">{member.displayName}</Text>
            <Text variant="caption" tone="muted">
              {inOneLine(member.rank || t(`common:roles.${member.role}`), left && t('crew.left'))}
            </Text>
          </Stack>
        </Row>
        <Row gap="xs" wrap>
          {inBreach.length > 0 && (
            <VerdictPill
              verdict={{ level: 'red', reason: { code: 'restBreach', count: inBreach.length } }}
            />
          )}
          {amended > 0 && (
            <VerdictPill
              verdict={{ level: 'amber', reason: { code: 'restAmended', count: amended } }}
            />
          )}
          {warning && (
            <LevelPill
              level="amber"
              label={t('plan.breachAhead', { date: shortDate(warning.date) })}
            />
          )}
          {standingSignature(month.seafarer) && <Pill icon="pencil" label={t('signOff.signed')} />}
          {unapproved.length > 0 ? (
            <Pill tone="accent" label={t('crew.toApprove', { count: unapproved.length })} />
          ) : (
            <Pill {...lookOf(recorded.length > 0 ? 'approved' : 'unrecorded')} />
          )}
        </Row>
      </Row>
      <DaySquares days={days} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  person: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  names: { gap: 0 },
  squares: { flexDirection: 'row', flexWrap: 'wrap' },
  square: {
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.surface,
  },
}));
