import { originalIdOf } from '@sternlight/domain';
import { FormGate } from '../../components';
import { DocumentForm } from '../../features/documents/DocumentForm';
import { usePlaces } from '../../features/documents/useLibrary';
import { useRevisions } from '../../features/documents/useRevisions';
import { useRecord } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

export function AddDocumentScreen({ route: { params }, navigation }: ScreenProps<'AddDocument'>) {
  const { t } = useTranslation('documents');
  const { can } = useViewer();
  const fleetWide = can('create', 'documents');
  const choices = usePlaces()
    .vessels?.filter(({ id }) => can('create', 'documents', { vesselId: id }))
    .map(({ id, name }) => ({ value: id, label: name }));
  const preset =
    choices?.find(({ value }) => value === params?.vesselId) ??
    (fleetWide ? undefined : choices?.[0]);
  return (
    <FormGate
      title={t('upload')}
      record={choices}
      allowed={({ length }) => fleetWide || length > 0}
    >
      {(vessels) => (
        <DocumentForm
          title={t('upload')}
          draft={{ category: params?.category ?? 'manual', vesselId: preset?.value ?? null }}
          vessels={vessels.length + Number(fleetWide) > 1 ? vessels : undefined}
          onSaved={() => navigation.goBack()}
        />
      )}
    </FormGate>
  );
}

export function EditDocumentScreen({ route, navigation }: ScreenProps<'EditDocument'>) {
  const { t } = useTranslation('documents');
  const { can } = useViewer();
  const record = useRecord('documents', route.params.documentId);
  return (
    <FormGate
      title={t('edit')}
      record={record}
      allowed={(found) => can('edit', 'documents', found)}
    >
      {(found) => (
        <DocumentForm title={t('edit')} document={found} onSaved={() => navigation.goBack()} />
      )}
    </FormGate>
  );
}

/** The dates carry over, so that an expired certificate stays red until someone enters the new one's. */
export function ReviseDocumentScreen({ route, navigation }: ScreenProps<'ReviseDocument'>) {
  const { t } = useTranslation('documents');
  const { can } = useViewer();
  const history = useRevisions(route.params.documentId);
  return (
    <FormGate
      title={t('revise')}
      record={history}
      allowed={({ current }) => can('create', 'documents', current)}
    >
      {({ current }) => {
        const { vesselId, title, category, tags, expiresAt, nextSurveyAt } = current;
        const next = { originalId: originalIdOf(current), revision: current.revision + 1 };
        return (
          <DocumentForm
            title={t('revise')}
            draft={{ vesselId, title, category, tags, expiresAt, nextSurveyAt, ...next }}
            onSaved={(documentId) => navigation.popTo('Document', { documentId })}
          />
        );
      }}
    </FormGate>
  );
}
