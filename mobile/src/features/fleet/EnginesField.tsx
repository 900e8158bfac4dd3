import {
  currentEngineName,
  fold,
  type DraftOf,
  type EngineRow,
  type Vessel,
} from '@sternlight/domain';
import {
  Button,
  Chip,
  confirm,
  FieldFrame,
  IconButton,
  Input,
  Row,
  Stack,
  useField,
  type FieldProps,
} from '../../components';
import { useRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n';

interface Props extends Pick<FieldProps<DraftOf<'vessels'>>, 'control'> {
  /** As it was when the form opened. */
  vessel: Vessel | null;
  rows: EngineRow[];
  onChange: (rows: EngineRow[]) => void;
}

/** A line that was added and left empty is no engine. */
export const filledIn = (rows: EngineRow[]) =>
  rows.filter(({ was, name }) => was !== null || name.trim() !== '');

/** A vessel's engines, one to a line. Each line remembers its engine, so retyping it is a rename. */
export function EnginesField({ control, vessel, rows, onChange }: Props) {
  const { t } = useTranslation(['fleet', 'common']);
  const tasks = useRecords('maintenanceTasks', { where: { vesselId: vessel ? [vessel.id] : [] } });
  const { setValue, frame, anchor } = useField<string[], DraftOf<'vessels'>>({
    control,
    name: 'engines',
    label: t('fields.engines'),
    hint: t(vessel?.engines.length ? 'engines.renameHint' : 'engines.hint'),
    optional: true,
  });

  function change(next: EngineRow[]) {
    onChange(next);
    setValue(filledIn(next).map(({ name }) => name));
  }
  const add = (name: string) => change([...rows, { was: null, name }]);

  async function remove(row: EngineRow) {
    const count = tasks?.filter(
      ({ engine }) => vessel && engine && currentEngineName(vessel, engine) === row.was,
    ).length;
    const agreed =
      !count ||
      (await confirm({
        title: t('engines.inUseTitle', { name: row.was ?? row.name }),
        message: t('engines.inUse', { count }),
        confirmLabel: t('engines.remove'),
        danger: true,
      }));
    if (agreed) change(rows.filter((other) => other !== row));
  }

  const unused = t('engines.usual', { returnObjects: true }).filter(
    (usual) => !rows.some(({ name }) => fold(name) === fold(usual)),
  );
  return (
    <FieldFrame {...frame} anchor={anchor}>
      <Stack gap="sm">
        {rows.map((row, index) => {
          const label = t('engines.numbered', { number: index + 1 });
          return (
            <Input
              key={index}
              label={label}
              icon="cog-outline"
              value={row.name}
              placeholder={label}
              autoFocus={row.name === ''}
              invalid={frame.error !== undefined}
              onChangeText={(name) =>
                change(rows.map((other) => (other === row ? { ...row, name } : other)))
              }
              trailing={
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('common:remove', { name: row.name || label })}
                  onPress={() => remove(row)}
                />
              }
            />
          );
        })}
        <Row gap="sm" wrap>
          {unused.map((name) => (
            <Chip key={name} icon="add" label={name} onPress={() => add(name)} />
          ))}
          <Button variant="quiet" icon="add" label={t('engines.add')} onPress={() => add('')} />
        </Row>
      </Stack>
    </FieldFrame>
  );
}
