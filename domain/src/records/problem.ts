import type * as z from 'zod';

/** Something wrong with an input, in words for the person who entered it. */
export interface Problem {
  /** The dotted path of the field at fault. Empty when no single field is. */
  field: string;
  message: string;
}

export const problemsOf = (error: z.ZodError): Problem[] =>
  error.issues.map(({ path, message }) => ({ field: path.join('.'), message }));
