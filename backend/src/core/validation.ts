import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './errors.ts';

const MOST_PROBLEMS = 50;

const PROTO_KEYS = new Set(['__proto__', 'prototype', 'constructor']);

function hasProtoKey(value: unknown): boolean {
  if (!value || typeof value !== 'object') return false;
  if (Array.isArray(value)) return value.some(hasProtoKey);
  for (const key in value) {
    if (PROTO_KEYS.has(key) || hasProtoKey(value[key as keyof object])) return true;
  }
  return false;
}

class ValidationPipe extends StandardSchemaValidationPipe {
  /** Over a long push, Nest's walk takes as long as parsing it. */
  protected override stripProtoKeys(value: unknown): void {
    if (hasProtoKey(value)) super.stripProtoKeys(value);
  }
}

/** Checks each `@Body({ schema })`, `@Query({ schema })` and `@Param(name, { schema })`. */
export const validationPipe = new ValidationPipe({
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
