import { may } from '../../access/may.ts';
import type { Person } from '../../access/policies.ts';
import type { RecordOf } from '../../records/registry.ts';
import type { RiskSigner } from '../../records/risk.ts';

/** What the signers have made of one version. */
export interface RiskSignOff {
  masterSign: RecordOf<'riskSignatures'> | null;
  dpaSign: RecordOf<'riskSignatures'> | null;
  sendBacks: readonly RecordOf<'riskSendBacks'>[];
}

export const signOffOf = (
  signatures: readonly RecordOf<'riskSignatures'>[] = [],
  sendBacks: readonly RecordOf<'riskSendBacks'>[] = [],
): RiskSignOff => ({
  masterSign: signatures.find(({ role }) => role === 'master') ?? null,
  dpaSign: signatures.find(({ role }) => role === 'dpa') ?? null,
  sendBacks,
});

export type SigningObstacle = 'wrongRole' | 'sentBack' | 'signed' | 'masterFirst' | 'samePerson';

type Signable = RiskSignOff & { vesselId: string };

/** Whether this person holds that signer's role for the vessel. */
export const signsAs = (me: Person, role: RiskSigner, vesselId: string): boolean =>
  me.role === role && may({ me, members: new Map() }, 'create', 'riskSignatures', { vesselId });

/** Why this person cannot give that signature, if they cannot. */
export function signingObstacle(
  person: Person,
  role: RiskSigner,
  { vesselId, masterSign, dpaSign, sendBacks }: Signable,
): SigningObstacle | undefined {
  if (!signsAs(person, role, vesselId)) return 'wrongRole';
  if (sendBacks.length > 0) return 'sentBack';
  if (role === 'master') return masterSign ? 'signed' : undefined;
  if (!masterSign) return 'masterFirst';
  if (masterSign.memberId === person.id) return 'samePerson';
  return dpaSign ? 'signed' : undefined;
}

/** The members who can give that signature when its turn comes. */
export const riskSigners = <P extends Person>(
  role: RiskSigner,
  version: Signable,
  members: readonly P[],
): P[] =>
  members.filter((member) => {
    const obstacle = signingObstacle(member, role, version);
    return obstacle === undefined || obstacle === 'masterFirst';
  });
