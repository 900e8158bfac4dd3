import { crewOf, isAshore } from '@sternlight/domain';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Blank, NoRecord, RecordsSkeleton, Screen, Segments } from '../../components';
import { CertificateList } from '../../features/certificates/CertificateList';
import { CrewMatrix } from '../../features/certificates/CrewMatrix';
import { HolderCertificates } from '../../features/certificates/HolderCertificates';
import { MatrixKey } from '../../features/certificates/MatrixKey';
import { CrewMedicals } from '../../features/certificates/MedicalNotice';
import { useCurrentCertificates } from '../../features/certificates/queries';
import { syncNow } from '../../hooks/syncNow';
import { useLayout } from '../../hooks/useLayout';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

const SWITCH_WIDTH = 320;

function CrewCertificates({ route, navigation }: ScreenProps<'Certificates'>) {
  const { vesselId } = route.params;
  const view = route.params.view === 'matrix' ? 'matrix' : 'list';
  const { t } = useTranslation('certificates');
  const { compact } = useLayout();
  const { members } = useViewer();
  const vessel = useVessel(vesselId);
  const crew = useMemo(() => crewOf(vesselId, members), [vesselId, members]);
  const certificates = useCurrentCertificates(crew);

  if (!vessel) {
    return (
      <Screen title={t('title')}>
        <NoRecord loading={vessel === undefined} />
      </Screen>
    );
  }
  const titles = { title: t('title'), subtitle: vessel.name };
  const add = {
    label: t('form.add'),
    onPress: () => navigation.navigate('CertificateForm', { vesselId }),
  };
  const header = (
    <>
      <View style={!compact && { width: SWITCH_WIDTH }}>
        <Segments
          label={t('views.label')}
          options={[
            { value: 'list', label: t('views.list'), icon: 'list-outline' },
            { value: 'matrix', label: t('views.matrix'), icon: 'grid-outline' },
          ]}
          value={view}
          onChange={(chosen) => navigation.setParams({ view: chosen })}
        />
      </View>
      {certificates && <CrewMedicals crew={crew} certificates={certificates} />}
    </>
  );

  if (view === 'list') {
    return (
      <CertificateList
        {...titles}
        {...{ header, add, certificates }}
        holders={crew}
        scope={{ vesselId }}
        named
      />
    );
  }
  return (
    <Screen {...titles} actions={[{ ...add, icon: 'add', variant: 'primary' }]} onRefresh={syncNow}>
      {header}
      {crew.length === 0 ? (
        <Blank icon="people-outline" title={t('matrix.noCrew')} message={t('matrix.noCrewHint')} />
      ) : (
        <>
          {certificates ? (
            <CrewMatrix crew={crew} certificates={certificates} />
          ) : (
            <RecordsSkeleton />
          )}
          <MatrixKey />
        </>
      )}
    </Screen>
  );
}

/** The whole crew's for a Master and for shore staff. Everyone else gets their own. */
export function CertificatesScreen(props: ScreenProps<'Certificates'>) {
  const { me } = useViewer();
  const oversees = me.role === 'master' || isAshore(me.role);
  return oversees ? <CrewCertificates {...props} /> : <HolderCertificates memberId={me.id} />;
}
