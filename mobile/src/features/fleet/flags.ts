import { alphabetically } from '@sternlight/domain';
import { getNames, registerLocale } from 'i18n-iso-countries';
import english from 'i18n-iso-countries/langs/en.json';

registerLocale(english);
const names = new Map(Object.entries(getNames('en')));

/** The flag state's name. A flag that is no ISO code is shown as it was written. */
export const flagName = (flag: string): string => names.get(flag) ?? flag;

/** Every flag state by name, and `current` too, should it be none of them. */
export const flagOptions = (current?: string) =>
  [...names.keys(), ...(current && !names.has(current) ? [current] : [])]
    .map((value) => ({ value, label: flagName(value) }))
    .sort((a, b) => alphabetically(a.label, b.label));
