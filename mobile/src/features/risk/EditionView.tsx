import { formatDate, highestResidual, MOST_HAZARDS, type RiskContent } from '@sternlight/domain';
import { Blank, Card, Facts, Section } from '../../components';
import { useInStages } from '../../hooks/useInStages';
import { useTranslation } from '../../i18n';
import { HazardCard } from './HazardCard';
import { ScorePill } from './Pills';
import { RiskProfile } from './RiskProfile';

export function Particulars({ content }: { content: RiskContent }) {
  const { t } = useTranslation('risk');
  const { activity, reviewDue, justification, hazards } = content;
  return (
    <Facts
      items={[
        activity !== '' && { label: t('fields.activity'), value: activity, full: true },
        { label: t('fields.reviewDue'), value: formatDate(reviewDue) },
        hazards.length > 0 && {
          label: t('fields.highestResidual'),
          value: <ScorePill score={highestResidual(hazards)} />,
        },
        justification !== '' && {
          label: t('fields.justification'),
          value: justification,
          full: true,
        },
      ]}
    />
  );
}

interface Props {
  content: RiskContent;
  /** Opens a hazard's form, or that of a new one. Without it the hazards can only be read. */
  onEdit?: (hazardId?: string) => void;
}

export function Hazards({ content: { hazards }, onEdit }: Props) {
  const { t } = useTranslation('risk');
  const shown = useInStages(hazards, 1);
  const add =
    onEdit &&
    hazards.length < MOST_HAZARDS &&
    ({ label: t('hazard.add'), icon: 'add', onPress: () => onEdit() } as const);

  if (hazards.length === 0) {
    return (
      <Section title={t('hazard.heading')}>
        <Card>
          <Blank
            icon="warning-outline"
            title={t('hazard.none')}
            message={t('hazard.noneHint')}
            action={add}
          />
        </Card>
      </Section>
    );
  }
  return (
    <>
      <RiskProfile hazards={hazards} />
      <Section title={t('hazard.heading')} action={add}>
        {shown.map((hazard, index) => (
          <HazardCard
            key={hazard.id}
            number={index + 1}
            hazard={hazard}
            onEdit={onEdit && (() => onEdit(hazard.id))}
          />
        ))}
      </Section>
    </>
  );
}
