import { bindingReviewDate, formatDate, highestResidual } from '@sternlight/domain';
import { useMemo, useState } from 'react';
import {
  ListScreen,
  Pill,
  VerdictPill,
  type Column,
  type Filter,
  type RecordCardProps,
} from '../../components';
import {
  byGroup,
  groupTitle,
  listAssessments,
  type ListedAssessment,
} from '../../features/risk/listing';
import { ScorePill, StagePill } from '../../features/risk/Pills';
import { useAssessments } from '../../features/risk/queries';
import { StarterSheet } from '../../features/risk/StarterSheet';
import { stageOf } from '../../features/risk/words';
import { syncNow } from '../../hooks/syncNow';
import { useToday } from '../../hooks/useToday';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

const STATUSES = ['draft', 'awaiting_master', 'awaiting_dpa', 'approved'] as const;

const textOf = ({ title, activity, hazards }: ListedAssessment) =>
  [title, activity, ...hazards.map(({ description }) => description)].join(' ');

export function RiskAssessmentsScreen({ route, navigation }: ScreenProps<'RiskAssessments'>) {
  const { vesselId } = route.params;
  const { t } = useTranslation('risk');
  const { me, can } = useViewer();
  const today = useToday();
  const vessel = useVessel(vesselId);
  const assessments = useAssessments(vesselId);
  const items = useMemo(
    () => assessments && listAssessments(assessments, me, today),
    [assessments, me, today],
  );
  const [starting, setStarting] = useState(false);
  const mayAdd = can('create', 'riskAssessments', { vesselId });

  const filters: Filter<ListedAssessment>[] = STATUSES.map((status) => ({
    label: t(`status.${status}`),
    test: (item) => !item.deleted && item.status === status,
  }));
  const withdrawn = {
    label: t('status.withdrawn'),
    test: (item: ListedAssessment) => item.deleted,
  };

  const card = (item: ListedAssessment): RecordCardProps => ({
    title: item.title,
    subtitle: t('list.summary', {
      version: item.version,
      count: item.hazards.length,
      date: formatDate(bindingReviewDate(item)),
    }),
    pill: (
      <>
        <StagePill stage={stageOf(item)} />
        {item.review && <VerdictPill verdict={item.review} />}
      </>
    ),
  });

  const columns: Column<ListedAssessment>[] = [
    {
      title: t('list.assessment'),
      flex: 3,
      cell: ({ title }) => title,
      sortBy: ({ title }) => title,
    },
    {
      title: t('list.status'),
      flex: 2,
      compare: byGroup,
      cell: (item) =>
        item.group === 'yours' ? (
          <Pill tone="amber" icon="pencil" label={t('list.yours')} />
        ) : (
          <StagePill stage={stageOf(item)} />
        ),
    },
    {
      title: t('report.version'),
      cell: ({ version }) => version,
      sortBy: ({ version }) => version,
    },
    {
      title: t('list.residual'),
      flex: 1.7,
      cell: ({ hazards }) => hazards.length > 0 && <ScorePill score={highestResidual(hazards)} />,
      sortBy: ({ hazards }) => highestResidual(hazards),
    },
    {
      title: t('fields.reviewDue'),
      flex: 2.6,
      cell: (item) =>
        item.review ? <VerdictPill verdict={item.review} /> : formatDate(bindingReviewDate(item)),
      sortBy: bindingReviewDate,
    },
  ];

  return (
    <>
      <ListScreen
        title={t('title')}
        subtitle={vessel?.name}
        items={items}
        keyOf={({ id }) => id}
        card={card}
        columns={columns}
        groupOf={groupTitle}
        search={{ placeholder: t('list.search'), textOf }}
        filters={items?.some(withdrawn.test) ? [...filters, withdrawn] : filters}
        onOpen={({ id }) => navigation.navigate('RiskAssessment', { assessmentId: id })}
        onRefresh={syncNow}
        add={mayAdd && { label: t('add'), onPress: () => setStarting(true) }}
        empty={{
          icon: 'shield-checkmark-outline',
          title: t('list.empty'),
          message: t(mayAdd ? 'list.emptyHint' : 'list.emptyHintReadOnly'),
        }}
      />
      {starting && <StarterSheet vesselId={vesselId} onClose={() => setStarting(false)} />}
    </>
  );
}
