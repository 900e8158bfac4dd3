import { FieldFrame, Select, type Option } from '../../components';
import { useTranslation } from '../../i18n';

export interface PresetChoiceProps<Preset> {
  value: Preset | undefined;
  onChange: (preset: Preset) => void;
}

interface Props<Preset> extends PresetChoiceProps<Preset> {
  label: string;
  presets: readonly Preset[];
  describe: (preset: Preset) => Omit<Option, 'value'>;
}

/** Starts a form from one of the usual things to enter in it. */
export function PresetChoice<Preset>({ label, presets, describe, value, onChange }: Props<Preset>) {
  const { t } = useTranslation('expiry');
  return (
    <FieldFrame label={label} optional>
      <Select
        label={label}
        placeholder={t('preset')}
        options={presets.map((preset, place) => ({ ...describe(preset), value: place }))}
        value={presets.findIndex((preset) => preset === value)}
        onChange={(place) => {
          const chosen = presets[place];
          if (chosen) onChange(chosen);
        }}
      />
    </FieldFrame>
  );
}
