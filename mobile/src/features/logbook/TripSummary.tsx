import type { Trip, TripLog, Vessel } from '@sternlight/domain';
import { Facts, Notice, Pill, RecordCard, Text } from '../../components';
import { useMinute } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { inOneLine } from '../../utils/inOneLine';
import { useEntries } from './queries';
import { describeClosing, describeTotals, shipTime, tripName, type NameOf } from './words';

const useNow = () => new Date(useMinute()).toISOString();

export function TripPill({ trip: { status } }: { trip: Trip }) {
  const { t } = useTranslation('logbook');
  return status === 'open' ? (
    <Pill tone="accent" icon="navigate" label={t('status.open')} />
  ) : (
    <Pill icon="lock-closed" label={t('status.closed')} />
  );
}

/** A trip's totals in a list. Each row reads its own entries, so only those in view are read. */
export function TripFigures({ trip, vessel }: { trip: Trip; vessel?: Vessel | null }) {
  const { t } = useTranslation('logbook');
  const entries = useEntries(trip.id);
  const log = vessel && entries && { vessel, trip, entries };
  const now = useNow();
  const totals = log && describeTotals(log, now);
  const count = log && t('trip.count', { count: log.entries.length });
  return (
    <Text variant="caption" tone="muted">
      {inOneLine(totals?.duration, totals?.distance, count) || ' '}
    </Text>
  );
}

/** The head of a trip's screen. */
export function TripSummary({ log, nameOf }: { log: TripLog; nameOf: NameOf }) {
  const { t } = useTranslation('logbook');
  const { trip, entries } = log;
  const totals = describeTotals(log, useNow());
  const closing = describeClosing(trip, nameOf);
  const footer = (
    <>
      <Facts
        items={[
          { label: t('trip.duration'), value: totals.duration },
          { label: t('trip.distance'), value: totals.distance || '–' },
          { label: t('trip.personsAboard'), value: trip.personsAboard },
          { label: t('trip.hoursRun'), value: totals.hoursRun || '–' },
        ]}
      />
      {entries.some(({ phase }) => phase === 'addendum') && (
        <Text variant="caption" tone="muted">
          {t('trip.totalsNote')}
        </Text>
      )}
    </>
  );
  return (
    <>
      <RecordCard
        icon="boat-outline"
        title={tripName(trip)}
        subtitle={shipTime(trip.startedAt, trip)}
        pill={<TripPill trip={trip} />}
        footer={footer}
      />
      {!!closing && (
        <Notice tone="neutral" icon="lock-closed" message={`${closing} ${t('trip.locked')}`} />
      )}
    </>
  );
}
