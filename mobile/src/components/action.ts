import type { IconName } from './Icon';

/** Something a person can do, wherever it is drawn. */
export interface Action {
  label: string;
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'quiet' | 'danger';
  disabled?: boolean;
  /** If it returns a promise it runs once however often tapped, and a rejection becomes a toast. */
  onPress: () => unknown;
}

/** Lets a caller write `mayEdit && { … }`. */
export type Maybe<Value> = Value | false | null | undefined;

export const present = <Value>(values: readonly Maybe<Value>[]): Value[] =>
  values.filter((value): value is Value => Boolean(value));
