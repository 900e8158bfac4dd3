import { useNavigation } from '@react-navigation/native';
import {
  breachAhead,
  confirmingPlans,
  monthOf,
  restMonthOf,
  standingSignature,
  type CalendarDate,
  type MemberRestBook,
  type RestMonth,
  type Vessel,
} from '@sternlight/domain';
import { useMemo, useState } from 'react';
import {
  BelowTheFold,
  Card,
  Columns,
  Facts,
  MonthStepper,
  Notice,
  Screen,
} from '../../../components';
import { present, type Action } from '../../../components/action';
import { syncNow } from '../../../hooks/syncNow';
import { save } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { useViewer } from '../../../hooks/useViewer';
import { useTranslation } from '../../../i18n';
import { formatHours } from '../../../utils/format';
import { inOneLine } from '../../../utils/inOneLine';
import { ActionRow } from '../ActionRow';
import { AmendmentCard } from '../AmendmentCard';
import { BreachAhead } from '../BreachAhead';
import { RestLog } from '../RestLog';
import { useExport } from '../useRest';
import { shortDate } from '../words';
import { DayRows } from './DayRows';
import { MonthSigning, type Signing } from './MonthSigning';
import { SignOff } from './SignOff';

function Totals({ days, recorded, inBreach, unapproved, restHours }: RestMonth) {
  const { t } = useTranslation('rest');
  const share = (count: number, total: number) => t('month.share', { count, total });
  return (
    <Card>
      <Facts
        items={[
          { label: t('month.recorded'), value: share(recorded.length, days.length) },
          { label: t('month.total'), value: formatHours(restHours) },
          { label: t('month.inBreach'), value: inBreach.length },
          {
            label: t('month.approved'),
            value: share(recorded.length - unapproved.length, recorded.length),
          },
        ]}
      />
    </Card>
  );
}

interface Props {
  vessel: Vessel;
  book: MemberRestBook;
  onMonth: (month: string) => void;
}

export function MonthPage({ vessel, book, onMonth }: Props) {
  const { t } = useTranslation('rest');
  const navigation = useNavigation();
  const { can, me } = useViewer();
  const today = useToday();
  const [signing, setSigning] = useState<Signing>();
  const month = useMemo(() => restMonthOf(book, today), [book, today]);
  const { vesselId, memberId, member, span } = book;
  const exportPdf = useExport(vessel, monthOf(span.from), memberId);

  const { days, recorded, toConfirm } = month;
  const warning = breachAhead(days, today);
  const openDay = (date: CalendarDate) =>
    navigation.navigate('RestDay', { vesselId, memberId, date });
  const awaits = (signer: Signing['signer']) =>
    recorded.length > 0 && !standingSignature(month[signer]);
  const approves = awaits('master') && can('create', 'restApprovals', book);
  const actions = present<Action>([
    awaits('seafarer') &&
      can('create', 'restSignatures', book) && {
        label: t('signOff.sign'),
        variant: approves ? 'secondary' : 'primary',
        onPress: () => setSigning({ signer: 'seafarer', book, month }),
      },
    approves && {
      label: t('signOff.approveMonth'),
      onPress: () => setSigning({ signer: 'master', book, month }),
    },
  ]);

  return (
    <Screen
      title={member.displayName}
      subtitle={inOneLine(t('title'), vessel.name)}
      actions={[exportPdf]}
      footer={actions.length > 0 && <ActionRow actions={actions} />}
      onRefresh={syncNow}
    >
      <Columns
        aside={
          <BelowTheFold>
            <SignOff month={month} />
            <RestLog book={book} />
          </BelowTheFold>
        }
      >
        <MonthStepper month={monthOf(span.from)} onChange={onMonth} />
        <Totals {...month} />
        {toConfirm.length > 0 && (
          <Notice
            tone="amber"
            title={t('plan.toConfirm', { count: toConfirm.length })}
            message={toConfirm.map(({ date }) => shortDate(date)).join(', ')}
            action={
              me.id === memberId && {
                label: t('plan.confirm'),
                onPress: () => save(...confirmingPlans(toConfirm)),
              }
            }
          />
        )}
        {warning && <BreachAhead day={warning} onOpen={openDay} />}
        {days
          .flatMap(({ waiting }) => waiting)
          .map((amendment) => (
            <AmendmentCard key={amendment.id} book={book} amendment={amendment} />
          ))}
        <DayRows key={span.from} days={days} onOpen={openDay} />
      </Columns>
      {signing && <MonthSigning {...signing} onClose={() => setSigning(undefined)} />}
    </Screen>
  );
}
