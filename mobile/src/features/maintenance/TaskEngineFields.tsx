import {
  editing,
  engineOf,
  enginesOf,
  fold,
  kinds,
  withEngines,
  type Vessel,
} from '@sternlight/domain';
import { useWatch } from 'react-hook-form';
import { ask, Button, ChecklistField, ChoiceField, notify, Row, Stack } from '../../components';
import { save } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { TaskForm } from './useTaskForm';

interface Props {
  form: TaskForm;
  vessel: Vessel;
  isNew: boolean;
}

/** The task's engine, a way to add one, and for a new task the other engines that get it too. */
export function TaskEngineFields({ form, vessel, isNew }: Props) {
  const { control } = form;
  const { t } = useTranslation(['maintenance', 'common']);
  const { can } = useViewer();
  const chosen = useWatch({ control, name: 'engine' });
  const removed = (chosen ? [engineOf(vessel, chosen)] : []).filter(({ fitted }) => !fitted);
  const options = [...enginesOf(vessel), ...removed].map(({ key, name }) => ({
    value: key,
    label: name,
  }));
  const others = options.filter(({ value }) => value !== chosen);

  async function addEngine() {
    const typed = await ask({
      title: t('form.addEngine'),
      label: t('form.engineName'),
      confirmLabel: t('common:add'),
    });
    if (typed === null) return;
    const isTyped = ({ name }: { name: string }) => fold(name) === fold(typed.trim());
    const rows = vessel.engines.map((name) => ({ was: name, name }));
    const fitted = withEngines(
      vessel,
      rows.some(isTyped) ? rows : [...rows, { was: null, name: typed }],
    );
    const { error } = kinds.vessels.schema.safeParse({ ...vessel, ...fitted });
    if (error) return notify.error(error.issues[0]?.message);
    if (!rows.some(isTyped)) await save(editing('vessels', vessel, fitted));
    const touch = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue('engine', enginesOf(fitted).find(isTyped)?.key, touch);
  }

  return (
    <>
      <Stack gap="xs">
        <ChoiceField
          control={control}
          name="engine"
          label={t('form.engine')}
          noneLabel={t('form.noEngine')}
          options={options}
        />
        {can('edit', 'vessels', vessel, ['engines']) && (
          <Row>
            <Button variant="quiet" icon="add" label={t('form.addEngine')} onPress={addEngine} />
          </Row>
        )}
      </Stack>
      {isNew && !!chosen && others.length > 0 && (
        <ChecklistField
          control={control}
          name="alsoFor"
          label={t('form.alsoFor')}
          options={others}
          optional
        />
      )}
    </>
  );
}
