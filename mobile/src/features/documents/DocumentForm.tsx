import {
  creating,
  DOCUMENT_CATEGORIES,
  type DraftOf,
  type FieldsOf,
  type LibraryDocument,
} from '@sternlight/domain';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  DateField,
  FormScreen,
  notify,
  TagsField,
  TextField,
  type Option,
} from '../../components';
import type { FileFacts } from '../../database/repositories/files';
import { useRecordForm } from '../../hooks/useRecordForm';
import { save, useRecords } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { discard } from '../../services/files/kept';
import { currentSession } from '../../store/session';
import { FileField } from './FileField';
import { CATEGORY_ICONS } from './Folders';

interface Props {
  title: string;
  /** The document whose details are edited. Without it the form takes a file, and starts from `draft`. */
  document?: LibraryDocument;
  draft?: Partial<DraftOf<'documents'>>;
  /** The vessels to choose from, where there is a choice. */
  vessels?: Option[];
  onSaved: (documentId: string) => void;
}

const titleOf = (file: FileFacts | undefined) =>
  file?.fileName.replace(/\.\w+$/, '').replaceAll('_', ' ') ?? '';

export function DocumentForm({ title, document, draft, vessels, onSaved }: Props) {
  const { t } = useTranslation('documents');
  const { can } = useViewer();
  const [file, setFile] = useState<FileFacts>();
  const { form, editOf } = useRecordForm('documents', document ?? null, {
    title: '',
    category: 'manual',
    uploadedAt: new Date().toISOString(),
    ...draft,
  });
  const { control } = form;
  const isCertificate = useWatch({ control, name: 'category' }) === 'certificate';
  const others = useRecords('documents');
  const tags = useMemo(() => [...new Set(others?.flatMap((other) => other.tags))], [others]);

  function choose(next: FileFacts | undefined) {
    if (file) discard(currentSession(), 'chosen', [file.id]).catch(notify.error);
    setFile(next);
    const touched = { shouldDirty: true, shouldValidate: !!next };
    if (['', titleOf(file)].includes(form.getValues('title')))
      form.setValue('title', titleOf(next), touched);
    form.setValue('mime', next?.mime ?? '');
    form.setValue('fileName', next?.fileName ?? '', touched);
  }

  async function submit(typed: FieldsOf<'documents'>) {
    const values = { ...typed, nextSurveyAt: isCertificate ? typed.nextSurveyAt : null };
    const uploadedAt = new Date().toISOString();
    const edit = file
      ? creating('documents', file.id, { ...values, ...file, uploadedAt })
      : editOf(values);
    await save(edit);
    notify.success(t('saved'));
    onSaved(edit.id);
  }

  const hintOf = (carried: unknown) => (carried ? t('field.carriedOver') : undefined);
  return (
    <FormScreen title={title} form={form} onSubmit={submit}>
      {!document && <FileField control={control} file={file} onChange={choose} />}
      <TextField control={control} name="title" label={t('field.title')} />
      <ChoiceField
        control={control}
        name="category"
        label={t('field.category')}
        options={DOCUMENT_CATEGORIES.map((value) => ({
          value,
          label: t(`category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
      />
      {vessels && (
        <ChoiceField
          control={control}
          name="vesselId"
          label={t('field.vessel')}
          noneLabel={can('create', 'documents') ? t('fleetWide') : undefined}
          options={vessels}
        />
      )}
      <TagsField
        control={control}
        name="tags"
        label={t('field.tags')}
        placeholder={t('field.tagsPlaceholder')}
        suggestions={tags}
        autoCapitalize="none"
        optional
      />
      <DateField
        control={control}
        name="expiresAt"
        label={t('field.expiresAt')}
        hint={hintOf(draft?.expiresAt)}
        optional
      />
      {isCertificate && (
        <DateField
          control={control}
          name="nextSurveyAt"
          label={t('field.nextSurveyAt')}
          hint={hintOf(draft?.nextSurveyAt)}
          optional
        />
      )}
    </FormScreen>
  );
}
