import { useNavigation } from '@react-navigation/native';
import type { Vessel } from '@sternlight/domain';
import { FieldRow, MenuGroup, MenuRow } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { useTranslation } from '../../i18n';
import { useMayInspect } from './access';

/** The dashboard's way to the readiness check and the pack. */
export function InspectionLinks({ vessel: { id: vesselId, archived } }: { vessel: Vessel }) {
  const { t } = useTranslation(['inspection', 'inspectionPack']);
  const navigation = useNavigation();
  const { compact } = useLayout();
  if (!useMayInspect(vesselId)) return null;

  const readiness = !archived && (
    <MenuRow
      icon="clipboard-outline"
      label={t('title')}
      caption={t('hint')}
      onPress={() => navigation.navigate('Readiness', { vesselId })}
    />
  );
  const pack = (
    <MenuRow
      icon="documents-outline"
      label={t('inspectionPack:title')}
      caption={t('inspectionPack:hint')}
      onPress={() => navigation.navigate('InspectionPack', { vesselId })}
    />
  );
  return compact || archived ? (
    <MenuGroup>
      {readiness}
      {pack}
    </MenuGroup>
  ) : (
    <FieldRow>
      <MenuGroup>{readiness}</MenuGroup>
      <MenuGroup>{pack}</MenuGroup>
    </FieldRow>
  );
}
