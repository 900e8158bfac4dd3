import { useNavigation } from '@react-navigation/native';
import { spanOfMonth, type MemberRestBook } from '@sternlight/domain';
import { Icon, ListScreen, MonthStepper, NoRecord, Row, Screen, Text } from '../../../components';
import { syncNow } from '../../../hooks/syncNow';
import { useSteady } from '../../../hooks/useSteady';
import { useTranslation } from '../../../i18n';
import { useExport, useMonthParam, useRestBooks } from '../useRest';
import { VesselChoice, type VesselChoiceProps } from '../VesselChoice';
import { lookOf, type DayStatus } from '../words';
import { CrewRow } from './CrewRow';

const KEYED: DayStatus[] = ['compliant', 'approved', 'breach', 'leave', 'planned', 'unrecorded'];

function Key() {
  return (
    <Row wrap>
      {KEYED.map(lookOf).map(({ icon, tone, label }) => (
        <Row key={label} gap="xs">
          <Icon name={icon} size={14} tone={tone} />
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

interface Props {
  vesselId: string;
  month: string | undefined;
  onMonth: (month: string) => void;
  choice?: VesselChoiceProps;
}

/** A vessel's whole crew by day, for the Master and those ashore. */
export function CrewMonth({ vesselId, onMonth, choice, ...props }: Props) {
  const { t } = useTranslation('rest');
  const navigation = useNavigation();
  const month = useMonthParam(props.month);
  const shelf = useRestBooks(vesselId, spanOfMonth(month));
  const exportPdf = useExport(shelf?.vessel, month);
  const open = useSteady(({ memberId }: MemberRestBook) =>
    navigation.navigate('RestMonth', { vesselId, memberId, month }),
  );

  if (shelf === null) {
    return (
      <Screen title={t('crew.title')}>
        <NoRecord loading={false} />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('crew.title')}
      subtitle={shelf?.vessel.name}
      actions={[!!shelf?.books.length && exportPdf]}
      header={
        <>
          {choice && <VesselChoice {...choice} />}
          <MonthStepper month={month} onChange={onMonth} />
          <Key />
        </>
      }
      items={shelf?.books}
      keyOf={({ memberId }) => memberId}
      tall
      card={(book) => <CrewRow book={book} onOpen={open} />}
      empty={{ icon: 'people-outline', title: t('crew.empty'), message: t('crew.emptyHint') }}
      onRefresh={syncNow}
    />
  );
}
