import type { PendingInvite } from '@sternlight/domain';
import { useMemo } from 'react';
import { Avatar, IconSquare, Pill, Row, Stack, Text, type Column } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { i18n } from '../../i18n';
import { positionOf, useVesselsOf, type Berth } from './berth';
import { useEmails, useInvites } from './managing';

const t = i18n.getFixedT(null, 'members');

const LOOKS = {
  invited: { tone: 'accent', icon: 'paper-plane' },
  expired: { tone: 'amber', icon: 'time' },
  active: { tone: 'green', icon: 'checkmark-circle' },
  deactivated: { tone: 'neutral', icon: 'remove-circle' },
} as const;

/** A line of the Members list: a member, or someone who is invited. */
export interface RosterEntry {
  id: string;
  name: string;
  email?: string;
  berth: Berth;
  vessels: string;
  status: keyof typeof LOOKS;
  invite?: PendingInvite;
}

/** Invites first, then members by name, the deactivated last. Offline it has the members alone. */
export function useRoster() {
  const { members } = useViewer();
  const vesselsOf = useVesselsOf();
  const emails = useEmails();
  const invites = useInvites();

  const entries = useMemo(() => {
    if (members.length === 0) return undefined;
    const invited = (invites.data ?? []).map((invite): RosterEntry => {
      const { id, email: name, expired } = invite;
      const status = expired ? 'expired' : 'invited';
      return { id, name, status, invite, berth: invite, vessels: vesselsOf(invite) };
    });
    const joined = [...members]
      .sort((a, b) => Number(b.active) - Number(a.active))
      .map((berth): RosterEntry => {
        const { id, displayName: name, active } = berth;
        const status = active ? 'active' : 'deactivated';
        return { id, name, status, berth, email: emails.data?.[id], vessels: vesselsOf(berth) };
      });
    return [...invited, ...joined];
  }, [members, invites.data, emails.data, vesselsOf]);

  return { entries, error: invites.error ?? emails.error };
}

export function StatusPill({ status, large }: Pick<RosterEntry, 'status'> & { large?: boolean }) {
  return <Pill {...LOOKS[status]} label={t(`status.${status}`)} large={large} />;
}

const pictureOf = ({ name, invite }: RosterEntry, size?: number) =>
  invite ? <IconSquare icon="mail-outline" size={size} /> : <Avatar name={name} size={size} />;

export const rosterCard = (entry: RosterEntry) => ({
  title: entry.name,
  subtitle: `${positionOf(entry.berth)}\n${entry.vessels}`,
  leading: pictureOf(entry),
  pill: entry.status !== 'active' && <StatusPill status={entry.status} />,
});

const sortable = (title: string, text: (entry: RosterEntry) => string) => ({
  title,
  cell: text,
  sortBy: (entry: RosterEntry) => text(entry) || null,
});

export const rosterColumns = (): Column<RosterEntry>[] => [
  {
    ...sortable(t('fields.name'), ({ name }) => name),
    flex: 2,
    cell: (entry) => (
      <Row style={{ maxWidth: '100%' }}>
        {pictureOf(entry, 36)}
        <Stack gap="xs" style={{ flexShrink: 1 }}>
          <Text variant="label" numberOfLines={1}>
            {entry.name}
          </Text>
          {!!entry.email && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {entry.email}
            </Text>
          )}
        </Stack>
      </Row>
    ),
  },
  sortable(t('fields.role'), ({ berth }) => i18n.t(`roles.${berth.role}`)),
  sortable(t('fields.rank'), ({ berth }) => berth.rank),
  sortable(t('fields.vessels'), ({ vessels }) => vessels),
  {
    ...sortable(t('fields.status'), ({ status }) => t(`status.${status}`)),
    cell: ({ status }) => <StatusPill status={status} />,
  },
];
