import { readsTheSame, workingCopy } from '../../rules/risk/content.ts';
import {
  signingObstacle,
  signOffOf,
  signsAs,
  type SigningObstacle,
} from '../../rules/risk/signOff.ts';
import { refuse, refuseFuture, type GuardContext, type Guards } from '../guard.ts';
import type { HoldReason } from '../wire.ts';

const REFUSALS: Record<SigningObstacle, [HoldReason, string]> = {
  wrongRole: ['not_permitted', 'You do not hold this role for the vessel.'],
  sentBack: ['not_permitted', 'This version was sent back, so it can no longer be signed.'],
  signed: ['not_permitted', 'This version has already been signed in that role.'],
  // After a restore from backup, the two signatures may be sent again in either order.
  masterFirst: [
    'missing',
    'The Master signs first, and that signature has not reached the server.',
  ],
  samePerson: ['not_permitted', 'One person cannot give both signatures.'],
};

const signOffAt = (versionId: string, { where }: GuardContext) =>
  signOffOf(
    where('riskSignatures', 'versionId', versionId),
    where('riskSendBacks', 'versionId', versionId),
  );

/**
 * None of these asks whether the assessment has since been edited or deleted. What a person
 * submitted or signed is true of the text they had, in whichever order it arrives.
 */
export const riskGuards: Guards = {
  riskVersions({ after }, { get, where, put, stamp }) {
    const { assessmentId, followsId } = after;
    const assessment = get('riskAssessments', assessmentId);
    const hazards = where('hazards', 'assessmentId', assessmentId);
    const earlier = where('riskVersions', 'assessmentId', assessmentId).sort(
      (a, b) => b.version - a.version,
    );
    if (followsId !== null && !earlier.some(({ id }) => id === followsId)) {
      refuse('missing', 'The version before this one has not reached the server.', 'followsId');
    }

    const latest = earlier.find(({ overtaken }) => !overtaken);
    const unseen = latest?.id === followsId ? undefined : latest;
    put('riskVersions', after.id, {
      version: (earlier[0]?.version ?? 0) + 1,
      submittedAt: stamp,
      overtaken: !!unseen && !!assessment && readsTheSame(unseen, workingCopy(assessment, hazards)),
    });
  },

  riskSignatures({ after }, context) {
    const version = { ...signOffAt(after.versionId, context), vesselId: after.vesselId };
    const obstacle = signingObstacle(context.viewer.me, after.role, version);
    if (obstacle) refuse(...REFUSALS[obstacle]);
    refuseFuture(after.at, 'at', context);
  },

  riskSendBacks({ after }, context) {
    const { dpaSign } = signOffAt(after.versionId, context);
    if (!signsAs(context.viewer.me, after.role, after.vesselId)) refuse(...REFUSALS.wrongRole);
    if (dpaSign) {
      refuse('not_permitted', 'This version is already approved. Edit it to start a new one.');
    }
    refuseFuture(after.at, 'at', context);
  },
};
