import { DOCUMENT_CATEGORIES } from '@sternlight/domain';
import { useState } from 'react';
import { Chips } from '../../components';
import { Library } from '../../features/documents/Library';
import { usePlaces } from '../../features/documents/useLibrary';
import { useLayout } from '../../hooks/useLayout';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

export function DocumentsScreen() {
  const { t } = useTranslation('documents');
  const { wide } = useLayout();
  const { vessels = [] } = usePlaces();
  const [chosen, setChosen] = useState<string | null>(null);
  const vessel = vessels.length === 1 ? vessels[0] : vessels.find(({ id }) => id === chosen);
  const chooser = vessels.length > 1 && (
    <Chips
      scroll={!wide}
      label={t('field.vessel')}
      options={[
        { value: null, label: t('allVessels') },
        ...vessels.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={vessel?.id ?? null}
      onChange={setChosen}
    />
  );
  return <Library vesselId={vessel?.id} chooser={chooser} />;
}

export function VesselDocumentsScreen({ route }: ScreenProps<'VesselDocuments'>) {
  return <Library vesselId={route.params.vesselId} />;
}

export function DocumentFolderScreen({ route: { params } }: ScreenProps<'DocumentFolder'>) {
  const category = DOCUMENT_CATEGORIES.find((known) => known === params.category);
  return <Library vesselId={params.vesselId} category={category} />;
}
