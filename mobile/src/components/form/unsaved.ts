import { createContext, use, useEffect } from 'react';
import { i18n } from '../../i18n';
import { confirm } from '../questions';

/** Lets a form tell the sheet or gate around it whether closing would lose something. */
export const UnsavedListener = createContext<((unsaved: boolean) => void) | undefined>(undefined);

export function useReportUnsaved(unsaved: boolean): void {
  const report = use(UnsavedListener);
  useEffect(() => {
    if (!unsaved) return;
    report?.(true);
    return () => report?.(false);
  }, [report, unsaved]);
}

/** True around a form that can no longer be saved, and stays only for what was typed in it. */
export const Stranded = createContext(false);

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('form.discardTitle'),
    message: i18n.t('form.discardMessage'),
    confirmLabel: i18n.t('form.discard'),
    cancelLabel: i18n.t('form.keepEditing'),
    danger: true,
  });
