import type { Level, Reason, Verdict } from '@sternlight/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n';
import { makeStyles, useTint, type Tone } from '../theme';
import { describeReason } from '../utils/describeReason';
import { Icon, type IconName } from './Icon';
import { Row } from './layout/Stack';
import { Text } from './Text';

/** Each level has its own shape, for people who cannot tell the colours apart. */
export const LEVEL_ICONS = {
  red: 'alert-circle',
  amber: 'warning',
  green: 'checkmark-circle',
} as const satisfies Record<Level, IconName>;

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  large?: boolean;
}

/** A word on a tint: a role, a category, a stage. */
export const Pill = memo(function Pill({ label, tone = 'neutral', icon, large }: Props) {
  const tint = useTint(tone);
  const styles = useStyles();
  return (
    <View style={styles.holder}>
      <View style={[styles.pill, large && styles.large, tint]}>
        {icon && <Icon name={icon} size={large ? 18 : 14} tone={tone} />}
        <Text variant={large ? 'label' : 'badge'} tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
});

/** Red, amber or green as an icon, a word and a colour. */
export function LevelPill(props: { level: Level; label?: string; large?: boolean }) {
  const { t } = useTranslation();
  const { level, label = t(`level.${level}`), large } = props;
  return <Pill tone={level} icon={LEVEL_ICONS[level]} label={label} large={large} />;
}

/** A level with its reason: "12 h overdue". */
export function VerdictPill({ verdict, large }: { verdict: Verdict; large?: boolean }) {
  return <LevelPill level={verdict.level} label={describeReason(verdict.reason)} large={large} />;
}

interface TallyProps {
  tally: { red: number; amber: number };
  /** What was counted. Where all of one colour are faults, say, its pill calls them that. */
  of?: readonly Verdict[];
}

const NOT_DEADLINES: Partial<
  Record<Reason['code'], 'fault' | 'breach' | 'incomplete' | 'unsigned'>
> = {
  fault: 'fault',
  highFault: 'fault',
  restBreach: 'breach',
  restUnrecorded: 'incomplete',
  restUnapproved: 'incomplete',
  awaitsMaster: 'unsigned',
  awaitsDpa: 'unsigned',
};

function wordFor(level: 'red' | 'amber', verdicts: readonly Verdict[]) {
  const [word, ...others] = new Set(
    verdicts.filter((one) => one.level === level).map(({ reason }) => NOT_DEADLINES[reason.code]),
  );
  return word && others.length === 0 ? word : level;
}

/** "2 overdue" and "1 due soon", or "All clear" when there is nothing to count. */
export function TallyPills({ tally, of = [] }: TallyProps) {
  const { t } = useTranslation();
  const levels = (['red', 'amber'] as const).filter((level) => tally[level] > 0);
  if (levels.length === 0) return <LevelPill level="green" />;
  return (
    <Row gap="xs" wrap>
      {levels.map((level) => (
        <LevelPill
          key={level}
          level={level}
          label={t(`tally.${wordFor(level, of)}`, { count: tally[level] })}
        />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  large: { gap: 6, paddingHorizontal: space.md, paddingVertical: 6, borderRadius: radius.lg },
  label: { flexShrink: 1 },
}));
