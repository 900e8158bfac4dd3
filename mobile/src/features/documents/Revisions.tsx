import { removing } from '@sternlight/domain';
import { Button, Card, confirm, Section, Trail } from '../../components';
import { save } from '../../hooks/useRecords';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { formatDateTime } from '../../utils/format';
import type { DocumentHistory } from './useRevisions';

interface Props {
  history: DocumentHistory;
  onShow: (documentId: string) => void;
}

export function Revisions({ history: { document, revisions, current }, onShow }: Props) {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useStackNavigation();
  const { can, nameOf } = useViewer();
  const another = revisions.find(({ id }) => id !== document.id);

  async function withdraw(thenShow: string) {
    const sure = await confirm({
      title: t('remove.revisionTitle', { number: document.revision }),
      message: t('remove.revisionMessage'),
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (!sure) return;
    await save(removing('documents', document.id));
    onShow(thenShow);
  }

  return (
    <Section
      title={t('revisions')}
      action={
        can('create', 'documents', document) && {
          label: t('revise'),
          icon: 'add',
          onPress: () => navigation.navigate('ReviseDocument', { documentId: current.id }),
        }
      }
    >
      <Card>
        <Trail
          entries={revisions.map(({ id, revision, uploadedAt, uploadedBy }) => ({
            id,
            title: t(id === current.id ? 'currentRevision' : 'revision', { number: revision }),
            caption: `${formatDateTime(uploadedAt)} · ${nameOf(uploadedBy)}`,
            tone: id === document.id ? 'accent' : 'neutral',
            onPress: id === document.id ? undefined : () => onShow(id),
          }))}
        />
        {another && can('remove', 'documents', document) && (
          <Button
            variant="danger"
            label={t('remove.revision')}
            onPress={() => withdraw(another.id)}
          />
        )}
      </Card>
    </Section>
  );
}
