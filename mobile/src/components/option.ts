import type { IconName } from './Icon';

export type OptionValue = string | number;

/** One of the things to choose from. */
export interface Option<Value = OptionValue> {
  value: Value;
  label: string;
  /** A second line, where options are listed one under another. */
  caption?: string;
  icon?: IconName;
}

export interface ChooserProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
