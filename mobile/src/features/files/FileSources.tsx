import { lazy, Suspense } from 'react';
import type { SourcesProps } from './choosing/Sources';

const Sources = lazy(async () => ({ default: (await import('./choosing/Sources')).Sources }));

/** The ways to add a file. The camera and the pickers load with the first form that offers them. */
export function FileSources(props: SourcesProps) {
  return (
    <Suspense>
      <Sources {...props} />
    </Suspense>
  );
}
