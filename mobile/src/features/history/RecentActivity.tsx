import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Button, Card, Section, Skeleton, Text, Trail, type TrailEntry } from '../../components';
import { useMinute } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { describeError, formatAgo } from '../../utils/format';
import { inOneLine } from '../../utils/inOneLine';
import { lookOf } from './look';
import { useHistory } from './useHistory';

const AT_FIRST = 5;
const AT_MOST = 30;
const FRESH_MS = 10 * 60_000;

/** The last few things that people did on a vessel, each leading to that record's history. */
export function RecentActivity({ vesselId }: { vesselId: string }) {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const { nameOf } = useViewer();
  const now = useMinute();
  const [limit, setLimit] = useState(AT_FIRST);
  const { answer, offline, error } = useHistory({ vesselId, limit }, FRESH_MS);

  const rows = useMemo(
    () =>
      answer?.entries.flatMap(({ effects, memberId, at, more }, place) =>
        effects.map((effect): TrailEntry => {
          const { what, title, subjectAboard } = answer.describe(effect);
          const subject = subjectAboard === nameOf(memberId) ? title : subjectAboard;
          return {
            ...lookOf(effect),
            id: `${place}/${effect.id}`,
            title: inOneLine(what, more ? t('activity.several', { count: more + 1 }) : subject),
            caption: inOneLine(nameOf(memberId), formatAgo(at, now)),
            onPress: () =>
              navigation.navigate('History', { table: effect.table, recordId: effect.id }),
          };
        }),
      ),
    [answer, nameOf, now, navigation, t],
  );
  const trouble = offline ? t('activity.offline') : error && describeError(error);
  const remark = trouble ?? (rows?.length === 0 && t('activity.empty'));

  return (
    <Section title={t('activity.title')}>
      {rows || trouble ? (
        <Card>
          {!!rows?.length && <Trail entries={rows} />}
          {!!remark && <Text tone="muted">{remark}</Text>}
          {!trouble && limit === AT_FIRST && rows?.length === limit && (
            <Button
              variant="quiet"
              label={t('activity.earlier')}
              onPress={() => setLimit(AT_MOST)}
            />
          )}
        </Card>
      ) : (
        <Skeleton rows={2} />
      )}
    </Section>
  );
}
