import {
  CERTIFICATE_PRESETS,
  CERTIFICATE_TYPES,
  certificatePresetOf,
  type Certificate,
  type CertificatePreset,
  type DraftOf,
  type FieldsOf,
  type Member,
} from '@sternlight/domain';
import { useWatch } from 'react-hook-form';
import { ChoiceField, DateField, FieldRow, FormScreen, notify, TextField } from '../../components';
import { save } from '../../hooks/useRecords';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToday } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { inOneLine } from '../../utils/inOneLine';
import { requirePast } from '../../utils/past';
import { confirmNoExpiry, ExpiryField } from '../expiry/ExpiryField';
import { PresetChoice } from '../expiry/PresetChoice';
import { attachmentEdits, AttachmentField } from '../files';

interface Props {
  heading: string;
  certificate: Certificate | null;
  /** What a new one starts with. */
  start: Partial<DraftOf<'certificates'>>;
  /** Whom a new one may be for, where `start` leaves that open. */
  holders: readonly Member[];
}

/** Adds, renews or edits a certificate. */
export function CertificateForm({ heading, certificate, start, holders }: Props) {
  const { t } = useTranslation('certificates');
  const navigation = useStackNavigation();
  const { nameOf } = useViewer();
  const today = useToday();
  const { form, id, editOf } = useRecordForm('certificates', certificate, start);
  const { control } = form;
  const [title, type, issuedAt] = useWatch({ control, name: ['title', 'type', 'issuedAt'] });
  const preset = certificatePresetOf(title);
  const holderId = certificate?.memberId ?? start.memberId;
  const isRenewal = !certificate && !!start.renewsId;
  const labelled = (name: Exclude<keyof FieldsOf<'certificates'>, 'vesselId' | 'renewsId'>) => ({
    control,
    name,
    label: t(`fields.${name}`),
  });

  function startFrom(chosen: CertificatePreset) {
    form.setValue('title', chosen.title, { shouldDirty: true, shouldValidate: true });
    form.setValue('type', chosen.type, { shouldValidate: true });
  }

  async function submit(values: FieldsOf<'certificates'>) {
    requirePast({ issuedAt: values.issuedAt });
    const expires = type === 'medical' || !!preset?.years || isRenewal;
    if (expires && !values.expiresAt && !(await confirmNoExpiry())) return false;
    await save(editOf(values), ...attachmentEdits(form, 'certificates', id));
    notify.success(t(isRenewal ? 'form.renewed' : 'form.saved'));
    if (isRenewal) navigation.popTo('Certificate', { certificateId: id });
    else navigation.goBack();
  }

  return (
    <FormScreen
      title={heading}
      subtitle={holderId && nameOf(holderId)}
      form={form}
      onSubmit={submit}
    >
      {!holderId && (
        <ChoiceField
          {...labelled('memberId')}
          options={holders.map((one) => ({
            value: one.id,
            label: one.displayName,
            caption: one.rank,
          }))}
        />
      )}
      {!certificate && !isRenewal && (
        <PresetChoice
          label={t('form.preset')}
          presets={CERTIFICATE_PRESETS}
          value={preset?.type === type ? preset : undefined}
          onChange={startFrom}
          describe={({ title: label, short, years }) => ({
            label,
            caption: inOneLine(
              short,
              years ? t('form.presetYears', { count: years }) : t('form.presetLasting'),
            ),
          })}
        />
      )}
      <TextField {...labelled('title')} />
      <ChoiceField
        {...labelled('type')}
        options={CERTIFICATE_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
      />
      <FieldRow least={200}>
        <TextField
          {...labelled('number')}
          autoCapitalize="characters"
          autoCorrect={false}
          optional
        />
        <TextField {...labelled('issuer')} autoCapitalize="words" optional />
      </FieldRow>
      <FieldRow least={200}>
        <DateField {...labelled('issuedAt')} max={today} />
        <ExpiryField {...labelled('expiresAt')} years={preset?.years} from={issuedAt} optional />
      </FieldRow>
      <AttachmentField
        form={form}
        parentId={id}
        label={t('fields.scan')}
        hint={t('form.scanHint')}
      />
    </FormScreen>
  );
}
