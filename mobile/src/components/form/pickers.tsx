import { calendarDateOf, type CalendarDate } from '@sternlight/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, enGB, registerTranslation, TimePicker } from 'react-native-paper-dates';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { Button } from '../Button';
import { clockTime } from './typedDates';

const LOCALE = 'en-GB';
const CALENDAR_HEIGHT = 400;
/** The calendar draws its whole list of years as it opens. Others can be typed. */
const YEARS = { back: 15, ahead: 11 };

registerTranslation(LOCALE, enGB);

/** Noon, because in some zones summer time skips midnight. */
const onDevice = (date: CalendarDate | undefined) =>
  date ? new Date(`${date}T12:00:00`) : undefined;

interface DayProps {
  date?: CalendarDate;
  min?: CalendarDate;
  max?: CalendarDate;
  onPick: (date: CalendarDate) => void;
}

export function DayPicker({ date, min, max, onPick }: DayProps) {
  const paper = useTheme();
  const years = [useToday(), date].flatMap((day) => (day ? parseInt(day) : []));
  // The calendar fades its month and weekdays, so they start from the full ink.
  const colors = { ...paper.colors, onSurfaceVariant: paper.colors.onSurface };
  return (
    <View style={{ height: CALENDAR_HEIGHT }}>
      <ThemeProvider theme={{ ...paper, colors }}>
        <Calendar
          locale={LOCALE}
          mode="single"
          startWeekOnMonday
          startYear={Math.min(...years) - YEARS.back}
          endYear={Math.max(...years) + YEARS.ahead}
          date={onDevice(date)}
          validRange={{ startDate: onDevice(min), endDate: onDevice(max) }}
          onChange={(picked) => picked.date && onPick(calendarDateOf(picked.date))}
        />
      </ThemeProvider>
    </View>
  );
}

export function ClockPicker({ time, onPick }: { time: string; onPick: (time: string) => void }) {
  const { t } = useTranslation();
  const [hand, setHand] = useState<'hours' | 'minutes'>('hours');
  const [shown, setShown] = useState(time);
  return (
    <>
      <View style={{ alignItems: 'center' }}>
        <TimePicker
          locale={LOCALE}
          use24HourClock
          inputType="picker"
          hours={Number(shown.slice(0, 2))}
          minutes={Number(shown.slice(3))}
          focused={hand}
          onFocusInput={setHand}
          onChange={({ hours, minutes, focused }) => {
            setShown(clockTime(hours % 24, minutes));
            if (focused) setHand(focused);
          }}
        />
      </View>
      <Button label={t('done')} onPress={() => onPick(shown)} />
    </>
  );
}
