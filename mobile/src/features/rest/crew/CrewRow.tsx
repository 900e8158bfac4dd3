import {
  breachAhead,
  crewOf,
  restMonthOf,
  standingSignature,
  type MemberRestBook,
} from '@sternlight/domain';
import { memo, useMemo } from 'react';
import { Avatar, Card, LevelPill, Pill, Row, Stack, Text, VerdictPill } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { inOneLine } from '../../../utils/inOneLine';
import { lookOf, shortDate } from '../words';
import { DaySquares } from './DaySquares';

interface Props {
  book: MemberRestBook;
  onOpen: (book: MemberRestBook) => void;
}

/** One person's month among the crew's: what needs the Master, and each day's verdict. */
export const CrewRow = memo(function CrewRow({ book, onOpen }: Props) {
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
    <Card onPress={() => onOpen(book)}>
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
});

const useStyles = makeStyles(() => ({
  person: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  names: { gap: 0 },
}));
