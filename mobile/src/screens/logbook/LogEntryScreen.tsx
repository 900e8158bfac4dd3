import { mayAmend, threadsOf } from '@sternlight/domain';
import { Button, Card, DetailScreen, Facts, Section } from '../../components';
import { deleteEntry } from '../../features/logbook/actions';
import { Addendum, LatePill } from '../../features/logbook/Addendum';
import { PHASE_ICONS } from '../../features/logbook/EntryRow';
import { useLogOfEntry } from '../../features/logbook/queries';
import { describeEntry, shipTime, tripName } from '../../features/logbook/words';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

const PARTS = ['position', 'course', 'speed', 'weather', 'seaState', 'hours', 'notes'] as const;
const LONG_PARTS: readonly string[] = ['position', 'hours', 'notes'];

export function LogEntryScreen({ navigation, route }: ScreenProps<'LogEntry'>) {
  const { entryId } = route.params;
  const { t } = useTranslation('logbook');
  const { viewer, can, nameOf } = useViewer();
  const log = useLogOfEntry(entryId);
  const thread = threadsOf(log?.entries ?? []).find(({ entry, addenda }) =>
    [entry, ...addenda].some(({ id }) => id === entryId),
  );

  return (
    <DetailScreen
      title={t('entry.title')}
      subtitle={log ? tripName(log.trip) : undefined}
      record={log && thread && { ...log, ...thread }}
      historyOf={{ table: 'logEntries', id: entryId }}
      summary={({ entry }) => ({
        icon: PHASE_ICONS[entry.phase],
        title: shipTime(entry.at, entry),
        subtitle: t(`phase.${entry.phase}`),
        pill: entry.afterClosing && <LatePill entry={entry} />,
      })}
      actions={({ trip: { id: tripId, vesselId, status }, entry }) =>
        status === 'open' && can('edit', 'logEntries', entry)
          ? [
              {
                icon: 'create-outline',
                label: t('entry.edit'),
                onPress: () =>
                  navigation.navigate('LogEntryForm', { vesselId, tripId, entryId: entry.id }),
              },
              {
                icon: 'trash-outline',
                label: t('deleteEntry.action'),
                variant: 'danger',
                onPress: async () => (await deleteEntry(entry)) && navigation.goBack(),
              },
            ]
          : []
      }
      footer={({ trip, entry }) =>
        trip.status === 'closed' &&
        mayAmend(viewer, trip.vesselId, entry) && (
          <Button
            large
            label={t('addendum.add')}
            onPress={() =>
              navigation.navigate('AddendumForm', { tripId: trip.id, amendsId: entry.id })
            }
          />
        )
      }
      aside={({ vessel, addenda }) =>
        addenda.length > 0 && (
          <Section title={t('addendum.heading')}>
            {addenda.map((addendum) => (
              <Addendum key={addendum.id} {...{ vessel, addendum, nameOf }} />
            ))}
          </Section>
        )
      }
    >
      {({ vessel, entry }) => {
        const says = describeEntry(vessel, entry);
        const late = entry.afterClosing;
        return (
          <Card>
            <Facts
              items={[
                ...PARTS.map((part) => ({
                  label: t(`part.${part}`),
                  value: says[part],
                  full: LONG_PARTS.includes(part),
                })),
                { label: t('entry.author'), value: nameOf(entry.authorId) },
                { label: t('entry.savedAt'), value: shipTime(entry.updatedAt, entry) },
                late && { label: t('entry.receivedAt'), value: shipTime(late.receivedAt, entry) },
              ]}
            />
          </Card>
        );
      }}
    </DetailScreen>
  );
}
