import type { ReactNode } from 'react';
import { Chips, FormGate } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { TransferParams } from '../../types/routes/transfer';
import { KINDS } from './kinds';
import type { Subject } from './useRegister';
import { useScope } from './useScope';

interface Props {
  purpose: 'import' | 'export';
  params: TransferParams['Import'];
  onKind: (kind: string) => void;
  children: (subject: Subject, kindChoice: ReactNode) => ReactNode;
}

/** Offers the registers that the member may import into, or export, and no others. */
export function RegisterGate({ purpose, params = {}, onKind, children }: Props) {
  const { t } = useTranslation('transfer');
  const { can } = useViewer();
  const { record, vessel, owner, people } = useScope(params);
  const action = purpose === 'import' ? 'create' : 'read';

  const holders = people.filter(({ id }) => can(action, 'certificates', { memberId: id }));
  const offered = KINDS.filter(({ table }) =>
    table === 'certificates'
      ? holders.length > 0
      : !!vessel && can(action, table, { vesselId: vessel.id }),
  );
  const chosen = offered.find(({ kind }) => kind === params.kind) ?? offered[0];
  const kindChoice = offered.length > 1 && (
    <Chips
      label={t('register')}
      options={offered.map(({ kind }) => ({ value: kind, label: t(`kinds.${kind}`) }))}
      value={chosen?.kind}
      onChange={onKind}
    />
  );
  return (
    <FormGate title={t(purpose)} record={record} allowed={() => !!chosen}>
      {() => chosen && children({ ...chosen, vessel, holders, owner }, kindChoice)}
    </FormGate>
  );
}
