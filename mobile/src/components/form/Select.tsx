import { searchable } from '@sternlight/domain';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { Blank } from '../Blank';
import { Icon } from '../Icon';
import { VirtualList } from '../list/VirtualList';
import type { ChooserProps, Option, OptionValue } from '../option';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { OptionRow } from './OptionRow';

const textOf = ({ label, caption = '' }: Option<unknown>) => `${label} ${caption}`;
const keyOf = ({ value }: Option<unknown>) => String(value);

function OptionSearch<Value extends OptionValue | null>(props: ChooserProps<Value>) {
  const { options, value, onChange } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const find = useMemo(() => searchable(options, textOf), [options]);
  const found = useMemo(() => find(query), [find, query]);
  return (
    <>
      <SearchBox value={query} onChange={setQuery} />
      <VirtualList
        items={found}
        keyOf={keyOf}
        rowHeight={56}
        empty={<Blank icon="search" tone="neutral" title={t('search.noMatch')} />}
        row={({ item }) => (
          <OptionRow
            role="radio"
            label={item.label}
            caption={item.caption}
            checked={item.value === value}
            onPress={() => onChange(item.value)}
          />
        )}
      />
    </>
  );
}

interface Props<Value> extends ChooserProps<Value> {
  placeholder?: string;
  invalid?: boolean;
  disabled?: boolean;
}

/** A choice of one among many: a box that opens a sheet to search them in. */
export function Select<Value extends OptionValue | null>(props: Props<Value>) {
  const { label, options, value, onChange, placeholder, invalid, disabled } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('form.choose');

  const show = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const choose = (choice: Value) => {
    setOpen(false);
    onChange(choice);
  };
  return (
    <>
      <Touchable
        aria-label={`${label}, ${shown}`}
        aria-expanded={open}
        disabled={disabled}
        onPress={show}
        style={[styles.box, invalid && styles.invalid, disabled && styles.locked]}
      >
        {chosen?.icon && <Icon name={chosen.icon} tone="muted" />}
        <Text tone={chosen ? 'default' : 'muted'} numberOfLines={1} style={styles.value}>
          {shown}
        </Text>
        <Icon name="chevron-down" tone="muted" />
      </Touchable>
      <Sheet open={open} title={label} scroll={false} onClose={() => setOpen(false)}>
        <OptionSearch {...props} onChange={choose} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.lg - 1,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.surface,
  },
  invalid: { borderWidth: 2, borderColor: tones.red.ink },
  locked: { backgroundColor: colors.surfaceMuted },
  value: { flex: 1, fontSize: 16 },
}));
