import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import type { Option, OptionValue } from '../option';
import { FieldFrame } from './FieldFrame';
import { OptionRow } from './OptionRow';
import { useField, type FieldProps } from './useField';

const SELECT_ALL_FROM = 3;

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option[];
}

/** A choice of several. Values that are not among the options are left as they are. */
export function ChecklistField<Values extends FieldValues>(props: Props<Values>) {
  const { label, options, disabled } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, setValue, frame, anchor } = useField<OptionValue[], Values>(props);
  const chosen = new Set(value);
  const offered = options.map((option) => option.value);
  const count = offered.filter((one) => chosen.has(one)).length;

  const box = (values: OptionValue[]) => {
    const checked = values.every((one) => chosen.has(one));
    const onPress = () => {
      const others = [...chosen].filter((one) => !values.includes(one));
      setValue(checked ? others : [...others, ...values]);
    };
    return { role: 'checkbox', checked, disabled, onPress } as const;
  };

  return (
    <FieldFrame {...frame} anchor={anchor}>
      {options.length > 0 && (
        <View
          role="group"
          aria-label={label}
          style={[styles.list, !!frame.error && styles.invalid]}
        >
          {options.length >= SELECT_ALL_FROM && (
            <View style={styles.all}>
              <OptionRow
                {...box(offered)}
                label={t('form.selectAll')}
                caption={t('form.selected', { count, total: options.length })}
              />
            </View>
          )}
          {options.map((option) => (
            <OptionRow
              key={option.value}
              {...box([option.value])}
              label={option.label}
              caption={option.caption}
            />
          ))}
        </View>
      )}
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius }) => ({
  list: {
    padding: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: tones.red.ink },
  all: {
    marginBottom: space.xs,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
