import sameValue from 'fast-deep-equal';
import { byId } from '../collections.ts';
import { hazardContent, RISK_DETAILS, type ListedHazard, type RiskContent } from './content.ts';

/** Each hazard of `after` with its earlier self. One deleted and entered again is the same one. */
function pairUp(before: readonly ListedHazard[], after: readonly ListedHazard[]) {
  const [earlier, kept] = [byId(before), byId(after)];
  const gone = new Set(before.filter(({ id }) => !kept.has(id)));
  const pairs = after.map((now) => {
    const was =
      earlier.get(now.id) ?? [...gone].find(({ description }) => description === now.description);
    if (was) gone.delete(was);
    return { was, now };
  });
  return { pairs, removed: [...gone] };
}

/** What a signer has to look at, who knows `before` and is asked to sign `after`. */
export function riskChanges(before: RiskContent, after: RiskContent) {
  const { pairs, removed } = pairUp(before.hazards, after.hazards);
  return {
    details: RISK_DETAILS.filter((name) => before[name] !== after[name]),
    added: pairs.flatMap(({ was, now }) => (was ? [] : now)),
    changed: pairs.flatMap(({ was, now }) =>
      was && !sameValue(hazardContent(was), hazardContent(now)) ? { was, now } : [],
    ),
    removed,
  };
}
