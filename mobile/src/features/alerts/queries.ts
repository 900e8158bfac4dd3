import {
  expiriesInCharge,
  readReminderSettings,
  reminderDays,
  type CalendarDate,
  type ExpiringArea,
} from '@sternlight/domain';
import { useMemo } from 'react';
import { useLocal } from '../../hooks/useRecords';
import { notifier } from '../../services/notifier/device';
import { DEVICE_STATE } from '../../services/notifier/permission';
import { currentSession } from '../../store/session';

const myId = () => currentSession().member.id;

export const useReminderSettings = () =>
  useLocal(['reminderSettings'], (source) => readReminderSettings(source, myId()));

/** What this member is reminded of, in one area or in all. */
export const useExpiries = (area?: ExpiringArea) =>
  useLocal(['expiries', area], (source) => expiriesInCharge(source, myId(), area && [area]));

export function useReminderDays(from: CalendarDate) {
  const expiries = useExpiries();
  const leadDays = useReminderSettings()?.leadDays;
  return useMemo(
    () => expiries && leadDays && reminderDays(expiries, leadDays, from),
    [expiries, leadDays, from],
  );
}

export const usePermission = () =>
  useLocal([DEVICE_STATE], (source) => {
    source.dependOn(DEVICE_STATE);
    return notifier.permission();
  });
