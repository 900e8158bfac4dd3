import { isAlertFor, tally, waitsFor, type AreaFinding } from '@sternlight/domain';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useFindings } from '../../hooks/useFindings';
import { i18n } from '../../i18n';
import { currentSession } from '../../store/session';
import { useTheme } from '../../theme';

const MOST_ON_BADGE = 99;

/** What waits for this member, and then all else that is due, most urgent first. */
export function useAlerts(): AreaFinding[] | undefined {
  const findings = useFindings();
  const { id } = currentSession().member;
  return useMemo(
    () =>
      findings
        ?.filter((finding) => isAlertFor(id, finding))
        .sort((a, b) => Number(waitsFor(id, b)) - Number(waitsFor(id, a))),
    [findings, id],
  );
}

/** The tab's options for a count of the alerts, in the colour of the worst. */
export function useAlertsBadge() {
  const alerts = useAlerts() ?? [];
  const { colors, tones, fonts } = useTheme();
  if (alerts.length === 0) return {};
  const { level } = tally(alerts);
  const badge = alerts.length > MOST_ON_BADGE ? `${MOST_ON_BADGE}+` : String(alerts.length);
  return {
    tabBarBadge: badge,
    // A browser names the tab by what it shows, the badge included.
    tabBarAccessibilityLabel:
      Platform.OS === 'web' ? undefined : i18n.t('alerts:tab', { count: alerts.length }),
    tabBarBadgeStyle: {
      backgroundColor: tones[level === 'green' ? 'accent' : level].ink,
      color: colors.surface,
      fontFamily: fonts.semibold,
      fontSize: 11,
      // It grows away from the bell, as far as the sidebar's label allows.
      end: badge.length > 1 ? -10 : -5,
    },
  };
}
