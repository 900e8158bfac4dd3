import { useNavigation } from '@react-navigation/native';
import type { EntryThread, LogEntry, Vessel } from '@sternlight/domain';
import { memo } from 'react';
import { shallow } from 'zustand/shallow';
import { Icon, Row, Stack, Text, TrailRow, type IconName } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { inOneLine } from '../../utils/inOneLine';
import { Addendum, LatePill } from './Addendum';
import { describeEntry, type NameOf } from './words';

export const PHASE_ICONS: Record<LogEntry['phase'], IconName> = {
  pre_trip: 'clipboard-outline',
  transit: 'navigate-outline',
  post_trip: 'flag-outline',
  addendum: 'attach',
};

type Figure = [IconName, string];

interface Props extends EntryThread {
  vessel: Vessel;
  nameOf: NameOf;
  last: boolean;
}

/** Threads are made afresh for each new entry, mostly of the records that were in them before. */
const isUnchanged = ({ addenda: before, ...was }: Props, { addenda: after, ...now }: Props) =>
  shallow(was, now) && shallow(before, after);

/** One entry on a trip's timeline, with its addenda. */
export const EntryRow = memo(function EntryRow({ entry, addenda, vessel, nameOf, last }: Props) {
  const { t } = useTranslation('logbook');
  const navigation = useNavigation();
  const styles = useStyles();
  const says = describeEntry(vessel, entry);
  const figures: Figure[] = [
    ['location-outline', says.position],
    ['compass-outline', inOneLine(says.course, says.speed)],
    ['partly-sunny-outline', says.weather],
    ['water-outline', says.seaState],
    ...says.hours.split('\n').map((hours): Figure => ['speedometer-outline', hours]),
  ];
  const given = figures.filter(([, text]) => text);
  const body = (
    <Stack gap="sm">
      <LatePill entry={entry} />
      {given.length > 0 && (
        <Row wrap gap="xs">
          {given.map(([icon, text]) => (
            <Row key={icon + text} gap="xs" style={styles.figure}>
              <Icon name={icon} size={16} tone="muted" />
              <Text variant="caption" selectable style={styles.words}>
                {text}
              </Text>
            </Row>
          ))}
        </Row>
      )}
      {!!says.notes && <Text selectable>{says.notes}</Text>}
      {addenda.map((addendum) => (
        <Addendum key={addendum.id} {...{ vessel, addendum, nameOf }} />
      ))}
    </Stack>
  );
  return (
    <TrailRow
      last={last}
      onPress={() => navigation.navigate('LogEntry', { entryId: entry.id })}
      icon={PHASE_ICONS[entry.phase]}
      tone={entry.phase === 'transit' ? 'neutral' : 'accent'}
      title={says.time}
      caption={inOneLine(t(`phase.${entry.phase}`), nameOf(entry.authorId))}
      body={body}
    />
  );
}, isUnchanged);

const useStyles = makeStyles(({ space }) => ({
  words: { flexShrink: 1 },
  figure: { flexShrink: 1, alignItems: 'flex-start', marginRight: space.sm },
}));
