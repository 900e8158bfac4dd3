import { useState, type ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import { Blank } from '../Blank';
import { Stranded, UnsavedListener } from '../form/unsaved';
import { NoRecord } from './NoRecord';
import { Screen } from './Screen';
import { useDownloading } from './useDownloading';

interface Props<Value> {
  title: string;
  /** What the form edits or adds to. Undefined while it loads, and null if there is none. */
  record: Value | null | undefined;
  allowed: (record: Value) => boolean;
  children: (record: Value) => ReactNode;
}

/**
 * Anyone can open a form by its URL. This shows it only to those who may save it. If a sync takes
 * the record or the right away, a form with something typed in it stays until it is left.
 */
export function FormGate<Value>({ title, record, allowed, children }: Props<Value>) {
  const { t } = useTranslation();
  const downloading = useDownloading();
  const found = record !== undefined && record !== null;
  const form = found && allowed(record) ? children(record) : undefined;

  const [unsaved, setUnsaved] = useState(false);
  const [kept, keep] = useState<ReactNode>();
  if (unsaved && form && !kept) keep(form);
  if (!unsaved && kept) keep(undefined);

  if (form ?? kept) {
    return (
      <UnsavedListener value={setUnsaved}>
        <Stranded value={!form && record !== undefined}>{form ?? kept}</Stranded>
      </UnsavedListener>
    );
  }
  return (
    <Screen title={title}>
      {found && !downloading ? (
        <Blank
          icon="lock-closed-outline"
          title={t('failure.notPermitted')}
          message={t('failure.notPermittedHint')}
        />
      ) : (
        <NoRecord loading={record === undefined} />
      )}
    </Screen>
  );
}
