import { hoursBetween } from '@sternlight/domain';
import { View } from 'react-native';
import { Pill, Stack, Text, TrailRow } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { formatDateTime } from '../../utils/format';
import { inOneLine } from '../../utils/inOneLine';
import type { ChangeInWords, Happening, PartInWords } from './happenings';
import { CONFLICT, lookOf } from './look';

/** A shorter delay is an ordinary slow link, and not worth a line. */
const LATE_AFTER_HOURS = 1;

const headingOf = ({ what, title }: PartInWords) => inOneLine(what, title);

function Change({ label, from, to, lost }: ChangeInWords) {
  const { t } = useTranslation('history');
  const styles = useStyles();
  const replaces = from !== undefined && lost !== 'neverApplied';
  return (
    <View style={styles.change}>
      <Text variant="caption" tone="muted" style={styles.label}>
        {label}
      </Text>
      <Stack grow gap="xs">
        <Text selectable aria-label={replaces ? t('fromTo', { label, from, to }) : undefined}>
          {replaces && <Text tone="muted">{`${from}  →  `}</Text>}
          <Text tone={lost && CONFLICT.tone}>{to}</Text>
        </Text>
        {lost && (
          <>
            <Pill {...CONFLICT} label={t('lost')} />
            <Text variant="caption" tone="muted">
              {t(lost, { kept: from ?? '' })}
            </Text>
          </>
        )}
      </Stack>
    </View>
  );
}

/** One thing that one person did, on a record's timeline. */
export function HappeningRow({ happening, last }: { happening: Happening; last: boolean }) {
  const { t } = useTranslation('history');
  const { nameOf } = useViewer();
  const styles = useStyles();
  const { parts, entry } = happening;
  const conflicted = parts.some(({ changes }) => changes.some(({ lost }) => lost));

  const body = (
    <Stack gap="sm">
      {hoursBetween(entry.at, entry.receivedAt) > LATE_AFTER_HOURS && (
        <Pill
          icon="cloud-upload-outline"
          label={t('received', { when: formatDateTime(entry.receivedAt) })}
        />
      )}
      {parts.map((part, place) => (
        <Stack key={place} gap="sm">
          {place > 0 && <Text variant="label">{headingOf(part)}</Text>}
          {part.changes.length > 0 && (
            <View style={styles.changes}>
              {part.changes.map((change) => (
                <Change key={change.field} {...change} />
              ))}
            </View>
          )}
        </Stack>
      ))}
    </Stack>
  );
  return (
    <View style={styles.joined}>
      <TrailRow
        {...(conflicted ? CONFLICT : lookOf(parts[0].effect))}
        title={headingOf(parts[0])}
        caption={inOneLine(nameOf(entry.memberId), formatDateTime(entry.at))}
        body={body}
        last={last}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  // Takes back the gap that a list leaves between cards, so that the line runs on.
  joined: { marginBottom: -space.md },
  changes: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  change: { flexDirection: 'row', gap: space.md },
  label: { width: '30%', paddingTop: 2 },
}));
