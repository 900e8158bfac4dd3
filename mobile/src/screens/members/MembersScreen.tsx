import { useNavigation } from '@react-navigation/native';
import { isAshore } from '@sternlight/domain';
import { useMemo, useState } from 'react';
import { ListScreen, type Filter } from '../../components';
import { ConnectionNotice } from '../../features/accounts/ConnectionNotice';
import { positionOf } from '../../features/members/berth';
import { InviteSheet } from '../../features/members/InviteSheet';
import { ManagersOnly } from '../../features/members/ManagersOnly';
import {
  rosterCard,
  rosterColumns,
  useRoster,
  type RosterEntry,
} from '../../features/members/roster';
import { HandInNotices } from '../../features/recovery/HandInNotices';
import { syncNow } from '../../hooks/syncNow';
import { useTranslation } from '../../i18n';
import { inOneLine } from '../../utils/inOneLine';

const textOf = ({ name, email, berth, vessels }: RosterEntry) =>
  inOneLine(name, email, positionOf(berth), vessels);

const isActive = ({ status }: RosterEntry) => status === 'active';

function Roster() {
  const { t } = useTranslation('members');
  const columns = useMemo(() => rosterColumns(), []);
  const navigation = useNavigation();
  const { entries, error } = useRoster();
  const [opened, setOpened] = useState<RosterEntry['invite']>();

  const filters: Filter<RosterEntry>[] = [
    { label: t('filters.aboard'), test: (entry) => isActive(entry) && !isAshore(entry.berth.role) },
    { label: t('filters.ashore'), test: (entry) => isActive(entry) && isAshore(entry.berth.role) },
    { label: t('status.invited'), test: ({ invite }) => invite !== undefined },
    { label: t('status.deactivated'), test: ({ status }) => status === 'deactivated' },
  ];
  const open = ({ id, invite }: RosterEntry) =>
    invite ? setOpened(invite) : navigation.navigate('Member', { memberId: id });

  return (
    <>
      <ListScreen
        title={t('title')}
        subtitle={entries && t('activeCount', { count: entries.filter(isActive).length })}
        items={entries}
        keyOf={({ id }) => id}
        card={rosterCard}
        columns={columns}
        search={{ placeholder: t('search'), textOf }}
        filters={filters}
        onOpen={open}
        onRefresh={syncNow}
        header={
          <>
            <ConnectionNotice message={t('needsConnection')} error={error} />
            <HandInNotices />
          </>
        }
        add={{
          label: t('invite.action'),
          icon: 'person-add-outline',
          onPress: () => navigation.navigate('Invite'),
        }}
        empty={{ icon: 'people-outline', title: t('empty') }}
      />
      {opened && <InviteSheet invite={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

export const MembersScreen = () => (
  <ManagersOnly>
    <Roster />
  </ManagersOnly>
);
