import { LEAD_TIMES, REMINDER_TIME, type ReminderSettings } from '@sternlight/domain';
import { LevelPill, MenuGroup, MenuRow, Notice, Screen, Skeleton, Text } from '../../components';
import { DigestNotice } from '../../features/alerts/DigestNotice';
import { NextReminders } from '../../features/alerts/NextReminders';
import { PermissionNotice } from '../../features/alerts/PermissionNotice';
import { usePermission, useReminderSettings } from '../../features/alerts/queries';
import { switchDigest, switchLead } from '../../features/alerts/switches';
import { describeLead } from '../../features/alerts/words';
import { useTranslation } from '../../i18n';
import { useSyncStatus } from '../../store/sync';

function Choices({ settings: { leadDays, digest } }: { settings: ReminderSettings }) {
  const { t } = useTranslation('alerts');
  const permission = usePermission();
  return (
    <>
      <MenuGroup title={t('reminders.when')}>
        {LEAD_TIMES.map((lead) => (
          <MenuRow
            key={lead}
            label={describeLead(lead)}
            checked={leadDays.includes(lead)}
            onPress={() => switchLead(lead, !leadDays.includes(lead))}
          />
        ))}
      </MenuGroup>

      <MenuGroup title={t('reminders.how')}>
        {(permission === 'granted' || permission === 'unavailable') && (
          <MenuRow
            icon="notifications-outline"
            label={t('device.label')}
            caption={t(`device.${permission}`, { time: REMINDER_TIME })}
            value={
              permission === 'granted' ? (
                <LevelPill level="green" label={t('device.on')} />
              ) : undefined
            }
          />
        )}
        <MenuRow
          icon="mail-outline"
          label={t('digest.label')}
          caption={t('digest.hint')}
          checked={digest}
          onPress={() => switchDigest(!digest)}
        />
      </MenuGroup>
      {digest && <DigestNotice />}

      <NextReminders />
    </>
  );
}

export function RemindersScreen() {
  const { t } = useTranslation('alerts');
  const settings = useReminderSettings();
  // Before then the defaults would show, and one switch would overwrite the member's real choices.
  const complete = useSyncStatus((status) => status.complete);
  return (
    <Screen narrow title={t('reminders.title')}>
      <Text tone="muted">{t('reminders.intro')}</Text>
      <PermissionNotice />
      {!complete && <Notice tone="info" message={t('reminders.downloading')} />}
      {complete && settings ? <Choices settings={settings} /> : <Skeleton />}
    </Screen>
  );
}
