import type { DraftOf } from '@sternlight/domain';
import { FieldFrame, Row, Stack, Text, useField, type FieldProps } from '../../components';
import type { FileFacts } from '../../database/repositories/files';
import { useTranslation } from '../../i18n';
import { describeFile } from '../files/describe';
import { FileSources } from '../files/FileSources';
import { Thumbnail } from '../files/Thumbnail';

interface Props extends Pick<FieldProps<DraftOf<'documents'>>, 'control'> {
  file: FileFacts | undefined;
  onChange: (file: FileFacts | undefined) => void;
}

/** The one file of a new document or revision. */
export function FileField({ control, file, onChange }: Props) {
  const { t } = useTranslation('documents');
  const hint = file ? undefined : t('field.fileHint');
  const { frame, anchor } = useField({ control, name: 'fileName', label: t('field.file'), hint });
  return (
    <FieldFrame {...frame} anchor={anchor}>
      {file && (
        <Row>
          <Thumbnail file={file} onRemove={() => onChange(undefined)} />
          <Stack grow gap="xs">
            <Text variant="label">{file.fileName}</Text>
            <Text variant="caption" tone="muted">
              {describeFile(file)}
            </Text>
          </Stack>
        </Row>
      )}
      <FileSources room={file ? 0 : 1} onAdd={onChange} />
    </FieldFrame>
  );
}
