import { expect, test } from 'vitest';
import { highestResidual, RISK_SCALE, riskBand, riskScore } from './score.ts';

test('each square of the matrix is low, medium or high', () => {
  const rows = RISK_SCALE.map((likelihood) =>
    RISK_SCALE.map((severity) => riskBand(riskScore({ likelihood, severity }))[0]).join(''),
  );
  expect(rows).toEqual(['lllll', 'lllmm', 'llmmh', 'lmmhh', 'lmhhh']);
});

test('an assessment is as risky as the worst hazard after its controls', () => {
  const tamed = { likelihood: 5, severity: 5, residualLikelihood: 1, residualSeverity: 2 };
  const stubborn = { likelihood: 3, severity: 3, residualLikelihood: 3, residualSeverity: 3 };
  expect(highestResidual([tamed, stubborn])).toBe(9);
});
