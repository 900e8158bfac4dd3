#!/usr/bin/env node
// Before any schema is made.
import 'zod/compile';
import { program } from './cli/program.ts';
import { OperatorError } from './core/operator-error.ts';

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
