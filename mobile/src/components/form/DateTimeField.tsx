import { formatDate } from '@sternlight/domain';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { formatOffset, wallClock } from '../../utils/format';
import { DateInput, TimeInput, type DateRange } from './DateInputs';
import { FieldFrame } from './FieldFrame';
import { instantAt, readDate, readTime } from './typedDates';
import { useDraft } from './useDraft';
import { useField, type FieldProps } from './useField';

interface Props<Values extends FieldValues> extends FieldProps<Values>, DateRange {
  /** The clock to show it by, in minutes east of Greenwich. The device's unless given. */
  offset?: number;
}

interface Typed {
  date: string;
  time: string;
}

function read(typed: Typed, offset?: number): string | null {
  if (`${typed.date}${typed.time}`.trim() === '') return null;
  const [date, time] = [readDate(typed.date), readTime(typed.time)];
  return date && time ? instantAt(date, time, offset) : '';
}

function write(instant: string | null, offset?: number): Typed {
  if (!instant) return { date: '', time: '' };
  const { date, time } = wallClock(instant, offset);
  return { date: formatDate(date), time };
}

function ByOneClock<Values extends FieldValues>(props: Props<Values>) {
  const { label, offset, min, max } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { value = null, setValue, frame, input } = useField<string, Values>(props);
  const { typed, type, tidy } = useDraft(value, setValue, {
    read: (texts: Typed) => read(texts, offset),
    write: (instant) => write(instant, offset),
  });

  const onBlur = () => {
    if (value) tidy();
    input.onBlur();
  };
  const timeIsWrong = value === '' && readDate(typed.date) !== undefined;
  const advice = t(timeIsWrong ? 'form.unreadableTime' : 'form.unreadableDate');
  return (
    <FieldFrame
      {...frame}
      label={offset === undefined ? label : `${label} (${formatOffset(offset)})`}
      error={frame.error && value === '' ? advice : frame.error}
    >
      <View style={styles.pair}>
        <View style={styles.date}>
          <DateInput
            title={props.label}
            {...input}
            {...{ min, max, onBlur }}
            label={t('form.dateOf', { label })}
            invalid={input.invalid && !timeIsWrong}
            value={typed.date}
            onChangeText={(date) => type({ ...typed, date })}
          />
        </View>
        <View style={styles.time}>
          <TimeInput
            title={props.label}
            {...input}
            inputRef={undefined}
            onBlur={onBlur}
            label={t('form.timeOf', { label })}
            value={typed.time}
            onChangeText={(time) => type({ ...typed, time })}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

/**
 * A moment, typed or picked. Its value is an ISO instant, null when empty and '' while unreadable.
 * A new `offset` keeps the moment and shows it by the new clock.
 */
export function DateTimeField<Values extends FieldValues>(props: Props<Values>) {
  return <ByOneClock key={props.offset} {...props} />;
}

const useStyles = makeStyles(({ space }) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  date: { flexGrow: 3, flexShrink: 1, flexBasis: 180 },
  time: { flexGrow: 2, flexShrink: 1, flexBasis: 128 },
}));
