#!/usr/bin/env -S node --max-old-space-size=2000
// With a limit of 2 GB or more, Node lets garbage grow to three times what is in use.

// This compiles the schemas that are made after it.
import 'zod/compile';
import { program } from './cli/program.ts';
import { OperatorError } from './core/operator-error.ts';

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
