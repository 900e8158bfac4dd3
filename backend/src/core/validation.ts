import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './errors.ts';

const MOST_PROBLEMS = 50;

/** Checks each `@Body({ schema })`, `@Query({ schema })` and `@Param(name, { schema })`. */
export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory(issues) {
    const details = issues.slice(0, MOST_PROBLEMS).map(({ path = [], message }) => ({
      field: path.map((step) => String(typeof step === 'object' ? step.key : step)).join('.'),
      message,
    }));
    const [first] = details;
    const message = first && `${first.field || 'body'}: ${first.message}`;
    return new ApiError('invalid', { message, details });
  },
});
