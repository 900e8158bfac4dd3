import type { Vessel } from '@sternlight/domain';
import { Select } from '../../components';
import { useTranslation } from '../../i18n';

export interface VesselChoiceProps {
  vessels: readonly Vessel[];
  value: string;
  onChange: (vesselId: string) => void;
  disabled?: boolean;
}

/** Shown only to someone with more than one vessel. */
export function VesselChoice({ vessels, ...select }: VesselChoiceProps) {
  const { t } = useTranslation('rest');
  if (vessels.length < 2) return null;
  const options = vessels.map(({ id, name }) => ({
    value: id,
    label: name,
    icon: 'boat-outline' as const,
  }));
  return <Select label={t('day.vessel')} options={options} {...select} />;
}
