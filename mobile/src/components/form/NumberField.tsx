import { parseDecimal } from '@sternlight/domain';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { Chip } from '../Chips';
import { Input, type InputProps } from '../Input';
import { Row } from '../layout/Stack';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { useDraft } from './useDraft';
import { useField, type FieldProps } from './useField';

interface Props<Values extends FieldValues>
  extends FieldProps<Values>, Pick<InputProps, 'icon' | 'placeholder' | 'autoFocus'> {
  unit?: string;
  /** The keys on offer. `decimal` unless given. */
  keypad?: keyof typeof KEYPADS;
  /** Its values stay under 1000, so "12,345" can only have decimals. */
  small?: boolean;
  /** A likely value, one tap away while the field is empty. */
  offer?: { value: number; label: string };
}

const KEYPADS = {
  whole: 'number-pad',
  decimal: 'decimal-pad',
  // An iPhone's number pads have no minus sign, in Safari either.
  signed: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const),
} as const;

/** For a text such as "1,230", a spelling of each meaning that cannot be misread. */
function meaningsOf(typed: string) {
  const fraction = parseDecimal(typed, { small: true });
  if (fraction === null || Number.isNaN(fraction)) return undefined;
  const isClear = parseDecimal(String(fraction)) === fraction;
  return {
    whole: typed.trim().replace(/[.,]/, ''),
    decimal: isClear ? String(fraction) : fraction.toFixed(4),
  };
}

/** A number, typed with a point or a comma. Its value is null when empty and NaN when unreadable. */
export function NumberField<Values extends FieldValues>(props: Props<Values>) {
  const { unit, keypad = 'decimal', small, icon, placeholder, autoFocus, offer } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { value = null, setValue, frame, input } = useField<number, Values>(props);
  const { typed, type } = useDraft(value, setValue, {
    read: (text: string) => parseDecimal(text, { small }),
    write: (number) => (number === null || Number.isNaN(number) ? '' : String(number)),
  });
  const meanings = Number.isNaN(value) ? meaningsOf(typed) : undefined;
  const error = meanings ? t('form.ambiguousNumber', meanings) : frame.error;
  const offered = offer && value === null && (
    <Row>
      <Chip label={offer.label} onPress={() => type(String(offer.value))} />
    </Row>
  );
  return (
    <FieldFrame {...frame} error={error} below={offered}>
      <Input
        {...input}
        {...{ icon, placeholder, autoFocus }}
        invalid={error !== undefined}
        keyboardType={KEYPADS[keypad]}
        autoComplete="off"
        value={typed}
        onChangeText={type}
        trailing={
          !!unit && (
            <Text tone="muted" style={styles.unit}>
              {unit}
            </Text>
          )
        }
      />
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ space }) => ({ unit: { paddingRight: space.md } }));
