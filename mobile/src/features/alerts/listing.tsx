import { byUrgency, type AreaFinding } from '@sternlight/domain';
import { useMemo } from 'react';
import { IconSquare, Row, Stack, Text, type Column } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { i18n } from '../../i18n';
import { describeReason } from '../../utils/describeReason';
import { inOneLine } from '../../utils/inOneLine';
import { areaViews } from '../fleet/areas';
import { FindingPill, particularsOf, toneOf } from '../fleet/FindingRow';
import { useWhereabouts } from './words';

const t = i18n.getFixedT(null, 'alerts');

const kindOf = ({ area }: AreaFinding) => areaViews[area]?.label() ?? '';

function ItemCell({ alert, particulars }: { alert: AreaFinding; particulars: string }) {
  const view = areaViews[alert.area];
  return (
    <Row>
      {view && <IconSquare icon={view.icon} tone={toneOf(alert)} size={36} />}
      <Stack grow gap="xs">
        <Text variant="label" numberOfLines={2}>
          {alert.title}
        </Text>
        {!!particulars && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {particulars}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

/** How alerts are searched, narrowed to a vessel, and laid out as a table. */
export function useAlertListing() {
  const { nameOf } = useViewer();
  const { namesOf, placeOf } = useWhereabouts();
  return useMemo(() => {
    const textOf = (alert: AreaFinding) =>
      inOneLine(
        alert.title,
        kindOf(alert),
        particularsOf(alert, nameOf),
        describeReason(alert.reason),
        ...namesOf(alert),
      );
    const columns: Column<AreaFinding>[] = [
      {
        title: t('columns.item'),
        flex: 4,
        cell: (alert) => <ItemCell alert={alert} particulars={particularsOf(alert, nameOf)} />,
        sortBy: ({ title }) => title,
      },
      { title: t('columns.kind'), flex: 1.6, cell: kindOf, sortBy: kindOf },
      { title: t('columns.vessel'), flex: 1.8, cell: placeOf, sortBy: placeOf },
      {
        title: t('columns.status'),
        flex: 2.4,
        cell: (alert) => <FindingPill finding={alert} />,
        compare: byUrgency,
      },
    ];
    return {
      columns,
      search: { placeholder: t('search'), textOf },
      facet: { label: t('columns.vessel'), allLabel: t('allVessels'), textOf: namesOf },
    };
  }, [nameOf, namesOf, placeOf]);
}
