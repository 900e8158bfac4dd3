import { formatDate, type CalendarDate } from '@sternlight/domain';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { onDemand } from '../../hooks/onDemand';
import { useTranslation } from '../../i18n';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from '../Input';
import { ScreenBoundary } from '../ScreenBoundary';
import { Sheet } from '../Sheet';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import type * as Pickers from './pickers';
import { readDate, readTime } from './typedDates';

const usePickers = onDemand(() => import('./pickers'));

function WithPickers({ children }: { children: (pickers: typeof Pickers) => ReactNode }) {
  const pickers = usePickers();
  return pickers ? children(pickers) : <Skeleton />;
}

interface Props extends InputProps {
  /** Over the picker, in place of the label. */
  title?: string;
  value: string;
  onChangeText: (text: string) => void;
}

interface PickerProps extends Props {
  opener: { icon: IconName; label: string };
  broad?: boolean;
  picker: (pickers: typeof Pickers, pick: (text: string) => void) => ReactNode;
}

/** A text box with a button that opens a picker, whose choice is typed in for the person. */
function PickerInput({ opener, title, picker, broad, ...input }: PickerProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const show = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const pick = (text: string) => {
    setOpen(false);
    input.onChangeText(text);
  };
  return (
    <>
      <Input
        {...input}
        autoComplete="off"
        autoCorrect={false}
        trailing={input.editable && <IconButton {...opener} tone="accent" onPress={show} />}
      />
      <Sheet open={open} broad={broad} title={title ?? input.label} onClose={() => setOpen(false)}>
        <ScreenBoundary fallback={<Text tone="muted">{t('form.noPicker')}</Text>}>
          <WithPickers>{(pickers) => picker(pickers, pick)}</WithPickers>
        </ScreenBoundary>
      </Sheet>
    </>
  );
}

/** The days that the calendar offers. The schema decides what may be saved. */
export interface DateRange {
  min?: CalendarDate;
  max?: CalendarDate;
}

export function DateInput({ min, max, ...input }: Props & DateRange) {
  const { t } = useTranslation();
  return (
    <PickerInput
      {...input}
      placeholder={t('form.datePlaceholder')}
      opener={{ icon: 'calendar-outline', label: t('form.openCalendar') }}
      picker={({ DayPicker }, pick) => (
        <DayPicker
          date={readDate(input.value)}
          min={min}
          max={max}
          onPick={(date) => pick(formatDate(date))}
        />
      )}
    />
  );
}

export function TimeInput(input: Props) {
  const { t } = useTranslation();
  return (
    <PickerInput
      {...input}
      broad
      inputMode="numeric"
      placeholder={t('form.timePlaceholder')}
      opener={{ icon: 'time-outline', label: t('form.openClock') }}
      picker={({ ClockPicker }, pick) => (
        <ClockPicker time={readTime(input.value) ?? '12:00'} onPick={pick} />
      )}
    />
  );
}
