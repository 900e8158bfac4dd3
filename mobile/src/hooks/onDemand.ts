import { useEffect, useState } from 'react';

/** A loader for each module that `onDemand` was given, for spare time to work through. */
export const preloads: (() => Promise<unknown>)[] = [];

/**
 * Makes a hook that gives a module, or undefined while that is fetched. `React.lazy` would suspend
 * at each component's first use, even with its code at hand, and hold it back 300 ms.
 */
export function onDemand<Module extends object>(importModule: () => Promise<Module>) {
  let loaded: Module | undefined;
  const preload = async () => (loaded ??= await importModule());
  preloads.push(preload);

  function useModule(): Module | undefined {
    const [module, setModule] = useState<Module | Error | undefined>(loaded);
    useEffect(() => void preload().then(setModule, setModule), []);
    if (module instanceof Error) throw module;
    return module;
  }
  return Object.assign(useModule, { preload });
}
