import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import { Blank } from '../Blank';
import { NoRecord } from './NoRecord';
import { Screen } from './Screen';

interface Props<Value> {
  title: string;
  /** What the form edits or adds to. Undefined while it loads, and null if there is none. */
  record: Value | null | undefined;
  allowed: (record: Value) => boolean;
  children: (record: Value) => ReactNode;
}

/** Anyone can open a form by its URL. This shows it only to those who may save it. */
export function FormGate<Value>({ title, record, allowed, children }: Props<Value>) {
  const { t } = useTranslation();
  const found = record !== undefined && record !== null;
  if (found && allowed(record)) return children(record);
  return (
    <Screen title={title}>
      {found ? (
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
