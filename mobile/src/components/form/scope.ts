import { createContext } from 'react';
import type { View } from 'react-native';

export type Measurable = Pick<View, 'measureLayout'>;

/** What a form offers the fields inside it. */
export interface Scope {
  submit: () => void;
  /** Says that a field is on screen and shows its own errors. Gives back the undoing of that. */
  enlist: (name: string) => () => void;
  /** Scrolls to a field. */
  reveal?: (field: Measurable | null) => void;
}

export const FormScope = createContext<Scope | undefined>(undefined);
