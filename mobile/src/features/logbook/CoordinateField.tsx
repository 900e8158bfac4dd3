import {
  AXES,
  LEADING_MINUS,
  readCoordinate,
  writeCoordinate,
  type Axis,
  type WrittenCoordinate,
} from '@sternlight/domain';
import { View } from 'react-native';
import { FieldFrame, Input, Row, Segments, Text, useField } from '../../components';
import { useDraft } from '../../components/form/useDraft';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import type { EntryForm, EntryValues } from './useEntryForm';

interface Props {
  control: EntryForm['control'];
  axis: Axis;
  /** The last one logged, whose hemisphere an empty field starts in. */
  near?: number;
}

/** A latitude or longitude in degrees and decimal minutes. Its value is NaN while unreadable. */
export function CoordinateField({ control, axis, near = 0 }: Props) {
  const { t } = useTranslation('logbook');
  const styles = useStyles();
  const label = t(`position.${axis}`);
  const { positive, negative } = AXES[axis];
  const {
    value = null,
    setValue,
    frame,
    input,
  } = useField<number, EntryValues>({ control, name: axis, label });
  const { typed, type } = useDraft(value, setValue, {
    read(written: WrittenCoordinate) {
      const read = readCoordinate(axis, written);
      return 'value' in read ? read.value : NaN;
    },
    write: (number) =>
      number === null || Number.isNaN(number)
        ? { ...writeCoordinate(axis, near, 0), degrees: '', minutes: '' }
        : writeCoordinate(axis, number, 3),
  });
  const read = readCoordinate(axis, typed);
  const box = (part: 'degrees' | 'minutes', sign: string) =>
    ({
      ...input,
      label: t(`position.${part}`, { axis: label }),
      placeholder: t(`position.placeholder.${part}`),
      value: typed[part],
      keyboardType: 'decimal-pad',
      autoComplete: 'off',
      trailing: (
        <Text tone="muted" style={styles.sign}>
          {sign}
        </Text>
      ),
    }) as const;

  return (
    <FieldFrame {...frame} error={frame.error && 'problem' in read ? read.problem : frame.error}>
      <Row gap="sm" wrap>
        <View style={styles.degrees}>
          <Input
            {...box('degrees', '°')}
            onChangeText={(degrees) =>
              type({
                ...typed,
                degrees,
                ...(LEADING_MINUS.test(degrees) && { hemisphere: negative }),
              })
            }
          />
        </View>
        <View style={styles.minutes}>
          <Input
            {...box('minutes', '′')}
            inputRef={undefined}
            onChangeText={(minutes) => type({ ...typed, minutes })}
          />
        </View>
        <View style={styles.hemisphere}>
          <Segments
            label={t('position.hemisphere', { axis: label })}
            options={[positive, negative].map((letter) => ({ value: letter, label: letter }))}
            value={typed.hemisphere}
            onChange={(hemisphere) =>
              type({ ...typed, hemisphere, degrees: typed.degrees.replace(LEADING_MINUS, '') })
            }
          />
        </View>
      </Row>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ space }) => ({
  degrees: { flexGrow: 1, flexBasis: 78 },
  minutes: { flexGrow: 1, flexBasis: 100 },
  hemisphere: { flexBasis: 104 },
  sign: { paddingRight: space.sm },
}));
