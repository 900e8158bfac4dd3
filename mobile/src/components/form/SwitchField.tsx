import type { FieldValues } from 'react-hook-form';
import type { IconName } from '../Icon';
import { MenuGroup, MenuRow } from '../Menu';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

/** Yes or no. */
export function SwitchField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'optional'> & { icon?: IconName },
) {
  const { label, hint, icon, disabled } = props;
  const { value, setValue, frame, anchor } = useField<boolean, Values>(props);
  return (
    <FieldFrame error={frame.error} anchor={anchor}>
      <MenuGroup>
        <MenuRow
          {...{ label, icon, disabled }}
          caption={hint}
          checked={value === true}
          onPress={() => setValue(!value)}
        />
      </MenuGroup>
    </FieldFrame>
  );
}
