import { documentVerdict, formatDate, removing, type LibraryDocument } from '@sternlight/domain';
import {
  Button,
  Card,
  confirm,
  DetailScreen,
  Facts,
  Notice,
  Pill,
  Row,
  Section,
  VerdictPill,
} from '../../components';
import { ComingReminders } from '../../features/alerts/ComingReminders';
import { CATEGORY_ICONS } from '../../features/documents/Folders';
import { Revisions } from '../../features/documents/Revisions';
import { usePlaces } from '../../features/documents/useLibrary';
import { useRevisions } from '../../features/documents/useRevisions';
import { describeFile } from '../../features/files/describe';
import { shareAction } from '../../features/files/shareAction';
import { StandingPill } from '../../features/files/StandingPill';
import { UploadFailure } from '../../features/files/UploadFailure';
import { isWhole, useKept } from '../../features/files/useKept';
import { useHasFailed } from '../../features/files/useStanding';
import { save } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { formatDateTime } from '../../utils/format';

export function DocumentScreen({ route, navigation }: ScreenProps<'Document'>) {
  const { documentId } = route.params;
  const { t } = useTranslation(['documents', 'common']);
  const today = useToday();
  const { can, nameOf } = useViewer();
  const { placeOf } = usePlaces();
  const history = useRevisions(documentId);
  const kept = useKept(documentId);
  const failed = useHasFailed(kept);
  const verdict = history && documentVerdict(history.document, today);

  async function remove({ title }: LibraryDocument, revisions: LibraryDocument[]) {
    const question = {
      title: t('remove.title', { title }),
      message: t('remove.message', { count: revisions.length }),
    };
    if (!(await confirm({ ...question, confirmLabel: t('remove.confirm'), danger: true }))) return;
    await save(...revisions.map(({ id }) => removing('documents', id)));
    const fromViewer = navigation.getState().routes.at(-2)?.name === 'File';
    navigation.pop(fromViewer ? 2 : 1);
  }

  return (
    <DetailScreen
      title={t('document')}
      record={history}
      historyOf={{ table: 'documents', id: documentId }}
      actions={({ document, revisions, replaced }) =>
        !replaced && can('edit', 'documents', document)
          ? [
              {
                label: t('common:edit'),
                icon: 'create-outline',
                onPress: () => navigation.navigate('EditDocument', { documentId }),
              },
              {
                label: t('common:delete'),
                icon: 'trash-outline',
                variant: 'danger',
                onPress: () => remove(document, revisions),
              },
            ]
          : []
      }
      summary={({ document, replaced }) => ({
        icon: CATEGORY_ICONS[document.category],
        title: document.title,
        subtitle: `${t(`category.${document.category}`)} · ${placeOf(document.vesselId)}`,
        pill: replaced ? (
          <Pill large label={t('superseded')} />
        ) : (
          verdict && <VerdictPill large verdict={verdict} />
        ),
        footer: (
          <Row gap="sm" wrap>
            <Button
              icon="eye-outline"
              label={t('open')}
              onPress={() => navigation.navigate('File', { fileId: documentId }, { pop: true })}
            />
            {kept && isWhole(kept) && <Button variant="secondary" {...shareAction(kept)} />}
          </Row>
        ),
      })}
      aside={(found) => (
        <Revisions history={found} onShow={(id) => navigation.setParams({ documentId: id })} />
      )}
    >
      {({ document, current, replaced }) => (
        <>
          {failed && kept && <UploadFailure file={kept} />}
          {replaced && (
            <Notice
              tone="amber"
              title={t('replaced')}
              action={{
                label: t('showCurrent'),
                onPress: () => navigation.setParams({ documentId: current.id }),
              }}
            />
          )}
          <Section title={t('details')}>
            <Card>
              <Facts
                items={[
                  {
                    label: t('field.expiresAt'),
                    value: document.expiresAt && formatDate(document.expiresAt),
                  },
                  !!document.nextSurveyAt && {
                    label: t('field.nextSurveyAt'),
                    value: formatDate(document.nextSurveyAt),
                  },
                  {
                    label: t('field.tags'),
                    value: document.tags.join(', '),
                    full: !!document.nextSurveyAt,
                  },
                  { label: t('field.uploadedBy'), value: nameOf(document.uploadedBy) },
                  { label: t('field.uploadedAt'), value: formatDateTime(document.uploadedAt) },
                  { label: t('field.file'), value: describeFile(document) },
                  { label: t('field.offline'), value: <StandingPill file={document} /> },
                ]}
              />
            </Card>
          </Section>
          <ComingReminders area="documents" id={documentId} />
        </>
      )}
    </DetailScreen>
  );
}
