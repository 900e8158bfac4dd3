import {
  creating,
  removing,
  unsignedAttendees,
  type DrillRecord,
  type DrillType,
} from '@sternlight/domain';
import { useState } from 'react';
import { Button, Card, confirm, DetailScreen, Facts, Notice, Pill } from '../../components';
import { Attendance } from '../../features/drills/Attendance';
import { drillIcon } from '../../features/drills/look';
import { useDrillRecord } from '../../features/drills/queries';
import { useVesselName } from '../../features/fleet/useVesselName';
import { shipTime } from '../../features/logbook/words';
import { SigningSheet } from '../../features/signature';
import { syncNow } from '../../hooks/syncNow';
import { save } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { newId } from '../../utils/ids';

function SignAttendance({ record, type }: { record: DrillRecord; type: DrillType }) {
  const { t } = useTranslation('drills');
  const { me } = useViewer();
  const [open, setOpen] = useState(false);
  const place = { drillRecordId: record.id, vesselId: record.vesselId };
  return (
    <>
      <Button large icon="pencil" label={t('sign.action')} onPress={() => setOpen(true)} />
      <SigningSheet
        open={open}
        title={t('sign.action')}
        declaration={t('sign.declaration', { drill: type.name, when: shipTime(record.at, record) })}
        signerName={me.displayName}
        onSign={(signature) =>
          save(creating('drillSignatures', newId(), { ...place, ...signature }))
        }
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export function DrillRecordScreen({ route }: ScreenProps<'DrillRecord'>) {
  const { drillRecordId } = route.params;
  const { t } = useTranslation('drills');
  const { me, can, nameOf } = useViewer();
  const drill = useDrillRecord(drillRecordId);
  const unsigned = drill ? unsignedAttendees(drill.record, drill.signatures) : [];

  async function voidRecord() {
    const question = { title: t('record.voidTitle'), message: t('record.voidMessage') };
    if (await confirm({ ...question, confirmLabel: t('record.voidConfirm'), danger: true })) {
      await save(removing('drillRecords', drillRecordId));
    }
  }

  function pillOf({ deleted, attendeeIds: { length: total } }: DrillRecord) {
    if (deleted) return <Pill large icon="close-circle" label={t('record.voided')} />;
    const label = t('sign.count', { count: total - unsigned.length, total });
    return (
      <Pill large icon="pencil" tone={unsigned.length > 0 ? 'accent' : 'green'} label={label} />
    );
  }

  return (
    <DetailScreen
      title={t('record.title')}
      subtitle={useVesselName(drill?.record.vesselId)}
      record={drill}
      historyOf={{ table: 'drillRecords', id: drillRecordId }}
      onRefresh={syncNow}
      summary={({ type, record }) => ({
        icon: drillIcon(type),
        title: type.name,
        subtitle: shipTime(record.at, record),
        pill: pillOf(record),
      })}
      actions={({ record }) => [
        !record.deleted &&
          can('remove', 'drillRecords', record) && {
            icon: 'trash-outline',
            label: t('record.void'),
            variant: 'danger',
            onPress: voidRecord,
          },
      ]}
      footer={({ record, type }) =>
        !record.deleted &&
        unsigned.includes(me.id) && <SignAttendance record={record} type={type} />
      }
      aside={({ record, signatures }) => <Attendance record={record} signatures={signatures} />}
    >
      {({ record }) => (
        <>
          {record.deleted && (
            <Notice
              tone="neutral"
              message={t('record.voidedBy', {
                when: shipTime(record.updatedAt, record),
                name: nameOf(record.updatedBy),
              })}
            />
          )}
          <Card>
            <Facts
              items={[
                { label: t('record.duration'), value: t('minutes', { count: record.durationMin }) },
                { label: t('record.author'), value: nameOf(record.authorId) },
                { label: t('record.scenario'), value: record.scenario, full: true },
                { label: t('record.notes'), value: record.notes, full: true },
              ]}
            />
          </Card>
        </>
      )}
    </DetailScreen>
  );
}
