import type { DrillRecord, DrillSignature } from '@sternlight/domain';
import type { ReactNode } from 'react';
import { Avatar, Card, LevelPill, Pill, Row, Section, Stack, Text } from '../../components';
import { useInStages } from '../../hooks/useInStages';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { SignatureView } from '../signature';

interface PersonProps {
  member: { displayName: string; rank: string };
  children?: ReactNode;
}

export function CrewLine({ member: { displayName, rank }, children }: PersonProps) {
  return (
    <Row>
      <Avatar name={displayName} size={36} />
      <Stack grow gap="xs">
        <Text variant="label">{displayName}</Text>
        {!!rank && (
          <Text variant="caption" tone="muted">
            {rank}
          </Text>
        )}
      </Stack>
      {children}
    </Row>
  );
}

interface Props {
  record: DrillRecord;
  signatures: readonly DrillSignature[];
}

/** Who took part in a drill, each with their signature if they have given it. */
export function Attendance({ record, signatures }: Props) {
  const { t } = useTranslation('drills');
  const attendees = useViewer().members.filter(({ id }) => record.attendeeIds.includes(id));
  const shown = useInStages(attendees, signatures.length > 0 ? 4 : 7);
  return (
    <Section title={t('record.attendees')}>
      {shown.map((member) => {
        const signature = signatures.find(({ memberId }) => memberId === member.id);
        return (
          <Card key={member.id}>
            <CrewLine member={member}>
              {signature ? (
                <LevelPill level="green" label={t('sign.signed')} />
              ) : (
                <Pill label={t('sign.unsigned')} />
              )}
            </CrewLine>
            {signature && <SignatureView signature={signature} offset={record.utcOffset ?? 0} />}
          </Card>
        );
      })}
    </Section>
  );
}
