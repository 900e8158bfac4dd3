import type { Problem } from '@sternlight/domain';

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Flattens react-hook-form's tree of errors. */
export function listErrors(errors: unknown, path: string[] = []): Problem[] {
  if (!isObject(errors)) return [];
  if (typeof errors.message === 'string') {
    return [{ field: path.join('.'), message: errors.message }];
  }
  return Object.entries(errors).flatMap(([key, inner]) =>
    key === 'ref' ? [] : listErrors(inner, [...path, key]),
  );
}

const isProblem = (value: unknown): value is Problem =>
  isObject(value) && typeof value.field === 'string' && typeof value.message === 'string';

/** The problems that a refused save names, if it names any. */
export const problemsIn = (error: unknown): Problem[] =>
  isObject(error) && Array.isArray(error.problems) ? error.problems.filter(isProblem) : [];
