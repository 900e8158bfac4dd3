import { useNavigation } from '@react-navigation/native';
import { crewOf, ROLES, type Vessel } from '@sternlight/domain';
import { Avatar, Button, Card, Facts, Row, Section, Stack, Text } from '../../components';
import { useInStages } from '../../hooks/useInStages';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { archiveVessel } from './archiving';
import { AshoreOffer } from './AshoreOffer';
import { flagName } from './flags';

export function VesselDetails({ vessel }: { vessel: Vessel }) {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const { can } = useViewer();
  const archive = async () => {
    if (await archiveVessel(vessel)) navigation.goBack();
  };
  return (
    <Section title={t('dashboard.details')}>
      <Card>
        <Facts
          items={[
            { label: t('fields.type'), value: t(`types.${vessel.type}`) },
            { label: t('fields.flag'), value: flagName(vessel.flag) },
            { label: t('fields.imo'), value: vessel.imo },
            { label: t('fields.splitRule'), value: t(`splitRules.${vessel.splitRule}`) },
            { label: t('fields.engines'), value: vessel.engines.join(', '), full: true },
            !!vessel.governingLaw && {
              label: t('fields.governingLaw'),
              value: vessel.governingLaw,
              full: true,
            },
          ]}
        />
        {!vessel.archived && can('remove', 'vessels', vessel) && (
          <Button
            variant="secondary"
            icon="archive-outline"
            label={t('archive.action')}
            onPress={archive}
          />
        )}
      </Card>
    </Section>
  );
}

export function VesselCrew({ vesselId }: { vesselId: string }) {
  const { t } = useTranslation(['fleet', 'common']);
  const navigation = useNavigation();
  const { members, can } = useViewer();
  const manage = {
    label: t('dashboard.manageCrew'),
    onPress: () => navigation.navigate('Members'),
  };
  const crew = crewOf(vesselId, members).sort(
    (a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role),
  );
  const shown = useInStages(crew, 4);
  return (
    <Section title={t('dashboard.crew')} action={can('edit', 'members') && manage}>
      <AshoreOffer vesselId={vesselId} />
      <Card>
        {crew.length === 0 && <Text tone="muted">{t('dashboard.noCrew')}</Text>}
        {shown.map(({ id, displayName, rank, role }) => (
          <Row key={id}>
            <Avatar name={displayName} size={36} />
            <Stack grow style={{ gap: 0 }}>
              <Text variant="label">{displayName}</Text>
              <Text variant="caption" tone="muted">
                {rank || t(`common:roles.${role}`)}
              </Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
