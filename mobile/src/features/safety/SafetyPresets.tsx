import { SAFETY_PRESETS, type SafetyPreset } from '@sternlight/domain';
import { useTranslation } from '../../i18n';
import { inOneLine } from '../../utils/inOneLine';
import { PresetChoice, type PresetChoiceProps } from '../expiry/PresetChoice';

export function SafetyPresets(props: PresetChoiceProps<SafetyPreset>) {
  const { t } = useTranslation('safety');
  return (
    <PresetChoice
      {...props}
      label={t('form.preset')}
      presets={SAFETY_PRESETS}
      describe={({ name, serviceMonths, lifeYears }) => ({
        label: name,
        caption: inOneLine(
          !!serviceMonths && t('form.presetService', { count: serviceMonths }),
          !!lifeYears && t('form.presetLife', { count: lifeYears }),
        ),
      })}
    />
  );
}
