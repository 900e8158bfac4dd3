import {
  formatDate,
  residualRating,
  riskChanges,
  type HazardContent,
  type RiskContent,
  type RiskVersion,
} from '@sternlight/domain';
import { StyleSheet } from 'react-native';
import { Card, Row, Section, Stack, Text, Trail, type TrailEntry } from '../../components';
import { useTranslation } from '../../i18n';
import { describeRating } from './words';

const linesOnlyIn = (text: string, other: string) => {
  const shared = new Set(other.split('\n'));
  return text
    .split('\n')
    .filter((line) => !shared.has(line))
    .join('\n');
};

/** The lines that went and came. Where lines only moved, both texts in full. */
function Difference({ label, was, now }: { label?: string; was: string; now: string }) {
  const { t } = useTranslation('risk');
  if (was === now) return null;
  const [gone, come] = [linesOnlyIn(was, now), linesOnlyIn(now, was)];
  const sides = gone || come ? { was: gone, now: come } : { was, now };
  const shown = (['was', 'now'] as const).filter((side) => sides[side] !== '');
  return (
    <Stack gap="xs">
      {!!label && <Text variant="badge">{label}</Text>}
      {shown.map((side) => (
        <Row key={side} gap="sm" style={styles.line}>
          <Text variant="badge" tone="muted" style={styles.side}>
            {t(`changes.${shown.length > 1 ? 'replaced' : 'alone'}.${side}`)}
          </Text>
          <Text tone={side === 'was' ? 'muted' : 'default'} style={styles[side]}>
            {sides[side]}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

function HazardDifference({ was, now }: { was: HazardContent; now: HazardContent }) {
  const { t } = useTranslation('risk');
  const of = (read: (hazard: HazardContent) => string) => ({ was: read(was), now: read(now) });
  return (
    <Stack gap="sm">
      <Difference label={t('hazard.description')} {...of(({ description }) => description)} />
      <Difference label={t('matrix.before')} {...of(describeRating)} />
      <Difference label={t('hazard.controls')} {...of(({ controls }) => controls)} />
      <Difference label={t('matrix.after')} {...of((one) => describeRating(residualRating(one)))} />
    </Stack>
  );
}

/** What differs from the last approved version, so that a signer need not hunt for it. */
export function Changes({ since, content }: { since: RiskVersion; content: RiskContent }) {
  const { t } = useTranslation('risk');
  const { details, added, changed, removed } = riskChanges(since, content);
  const entries: TrailEntry[] = [
    ...details.map((name): TrailEntry => {
      const show = name === 'reviewDue' ? formatDate : String;
      const body = <Difference was={show(since[name])} now={show(content[name])} />;
      return { id: name, icon: 'pencil', title: t(`fields.${name}`), body };
    }),
    ...changed.map(({ was, now }): TrailEntry => ({
      id: now.id,
      icon: 'pencil',
      title: t('changes.changed'),
      caption: now.description,
      body: <HazardDifference was={was} now={now} />,
    })),
    ...added.map(({ id, description }): TrailEntry => ({
      id,
      icon: 'add',
      title: t('changes.added'),
      caption: description,
    })),
    ...removed.map(({ id, description }): TrailEntry => ({
      id,
      icon: 'remove',
      title: t('changes.removed'),
      caption: description,
    })),
  ];
  return (
    <Section title={t('changes.heading', { version: since.version })}>
      <Card>
        {entries.length > 0 ? (
          <Trail entries={entries} />
        ) : (
          <Text tone="muted">{t('changes.none')}</Text>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'baseline' },
  side: { minWidth: 30 },
  was: { flex: 1, textDecorationLine: 'line-through' },
  now: { flex: 1 },
});
