import type { FieldValues } from 'react-hook-form';
import { Chips } from '../Chips';
import type { Option, OptionValue } from '../option';
import { FieldFrame } from './FieldFrame';
import { Select } from './Select';
import { useField, type FieldProps } from './useField';

const MOST_CHIPS = 6;

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option[];
  /** Offers a first option with this label, whose value is null. */
  noneLabel?: string;
  placeholder?: string;
}

/** A choice of one: chips for a few options, and a sheet with a search box for more. */
export function ChoiceField<Values extends FieldValues>(props: Props<Values>) {
  const { label, noneLabel, placeholder, disabled } = props;
  const { value = null, setValue, frame, anchor } = useField<OptionValue, Values>(props);
  const options: readonly Option<OptionValue | null>[] = noneLabel
    ? [{ value: null, label: noneLabel }, ...props.options]
    : props.options;
  const chooser = { label, options, value, disabled, onChange: setValue };
  return (
    <FieldFrame {...frame} anchor={anchor}>
      {options.length <= MOST_CHIPS ? (
        <Chips {...chooser} />
      ) : (
        <Select {...chooser} placeholder={placeholder} invalid={frame.error !== undefined} />
      )}
    </FieldFrame>
  );
}
