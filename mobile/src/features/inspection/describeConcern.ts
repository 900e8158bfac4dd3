import {
  formatDate,
  hoursBetween,
  medicalGapCause,
  taskName,
  type Member,
} from '@sternlight/domain';
import type { Concern } from '@sternlight/domain/inspection';
import type { IconName } from '../../components';
import { i18n } from '../../i18n';
import type { Navigator } from '../../types/area';
import { formatDateTime, formatHours, wallClock } from '../../utils/format';
import { inOneLine } from '../../utils/inOneLine';
import { areaViews } from '../fleet/areas';

const t = i18n.getFixedT(null, 'inspection');

interface ConcernInWords {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** What is wrong, for its pill. */
  flaw: string;
  /** Opens the screen on which it is put right. */
  fix: (navigation: Navigator, vesselId: string) => void;
}

const onRestDay = ({ id: memberId, displayName }: Member, date: string) => ({
  title: displayName,
  fix: (navigation: Navigator, vesselId: string) =>
    navigation.navigate('RestDay', { vesselId, memberId, date }),
});

export function describeConcern(concern: Exclude<Concern, { code: 'finding' }>): ConcernInWords {
  switch (concern.code) {
    case 'hoursRunOut': {
      const { task, engine } = concern.scheduled;
      return {
        icon: areaViews.maintenance.icon,
        title: taskName({ task, engine }),
        subtitle: inOneLine(areaViews.maintenance.label(), t('atPace')),
        flaw: t('hoursRunOut', { date: formatDate(concern.date) }),
        fix: (navigation) => navigation.navigate('Task', { taskId: task.id }),
      };
    }
    case 'noMedical': {
      const { id: memberId, displayName, rank } = concern.gap.member;
      return {
        icon: 'medkit-outline',
        title: displayName,
        subtitle: rank,
        flaw: i18n.t(`certificates:medical.${medicalGapCause(concern.gap)}`),
        fix: (navigation) => navigation.navigate('HolderCertificates', { memberId }),
      };
    }
    case 'noMuster': {
      const [first, second] = concern.musters;
      return {
        icon: areaViews.drills.icon,
        title: concern.member.displayName,
        subtitle: t('pastMonth'),
        flaw: t(`noMuster.${first && !second ? first : 'both'}`),
        fix: (navigation, vesselId) => navigation.navigate('DrillRecordForm', { vesselId }),
      };
    }
    case 'drillDuringRest': {
      const { type, record } = concern.drill;
      return {
        ...onRestDay(concern.member, concern.date),
        icon: areaViews.drills.icon,
        subtitle: inOneLine(
          type.name,
          formatDateTime(record.at, record.utcOffset ?? 0),
          i18n.t('drills:minutes', { count: record.durationMin }),
        ),
        flaw: t('drillDuringRest'),
      };
    }
    case 'logDuringRest': {
      const times = concern.entries.map(({ at, utcOffset }) => wallClock(at, utcOffset ?? 0).time);
      return {
        ...onRestDay(concern.member, concern.date),
        icon: areaViews.logbook.icon,
        subtitle: inOneLine(formatDate(concern.date), times.join(', ')),
        flaw: t('logDuringRest', { count: times.length }),
      };
    }
    case 'fastMeter': {
      const { engine, earlier, later } = concern;
      return {
        icon: 'speedometer-outline',
        title: engine.name,
        subtitle: t('meterRise', {
          from: formatHours(earlier.hours),
          to: formatHours(later.hours),
          elapsed: formatHours(Math.max(1, Math.ceil(hoursBetween(earlier.at, later.at)))),
          date: formatDate(wallClock(later.at).date),
        }),
        flaw: t('fastMeter'),
        fix: (navigation, vesselId) =>
          navigation.navigate('Engine', { vesselId, engine: engine.key }),
      };
    }
    case 'tripUnrecorded': {
      const { member, trip, dates } = concern;
      const date = formatDate(dates[0]);
      const route = trip.from && trip.to && i18n.t('records:passage', { ...trip });
      return {
        ...onRestDay(member, dates[0]),
        icon: areaViews.rest.icon,
        subtitle: inOneLine(dates.length > 1 ? t('since', { date }) : date, route),
        flaw: t('tripUnrecorded', { count: dates.length }),
      };
    }
    case 'monthUnsigned': {
      const { member, month, by } = concern;
      return {
        icon: 'pencil-outline',
        title: member.displayName,
        subtitle: formatDate(`${month}-01`, 'MMMM yyyy'),
        flaw: t(`monthUnsigned.${by}`),
        fix: (navigation, vesselId) =>
          navigation.navigate('RestMonth', { vesselId, memberId: member.id, month }),
      };
    }
    case 'riskEdited': {
      const { id: assessmentId, title } = concern.assessment;
      return {
        icon: areaViews.risk.icon,
        title,
        subtitle: areaViews.risk.label(),
        flaw: t('riskEdited'),
        fix: (navigation) => navigation.navigate('RiskAssessment', { assessmentId }),
      };
    }
    case 'nothingOnFile': {
      const { icon, label, open } = areaViews[concern.area];
      return { icon, title: label(), flaw: t(`nothingOnFile.${concern.area}`), fix: open };
    }
  }
}
