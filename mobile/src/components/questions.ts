import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface Confirmation {
  title: string;
  message?: string;
  /** The verb of what will happen: "Delete", "Sign out". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

/** The text to be typed, if one is asked for. */
interface Prompt {
  label: string;
  multiline?: boolean;
}

export interface Question extends Confirmation, Partial<Prompt> {
  id: number;
  settle: (answer: string | null) => void;
}

/** The questions that wait for an answer, oldest first. */
export const useQuestions = create<{ waiting: Question[] }>(() => ({ waiting: [] }));

let lastId = 0;

function pose(question: Confirmation & Partial<Prompt>): Promise<string | null> {
  Keyboard.dismiss();
  const id = ++lastId;
  return new Promise((resolve) => {
    const settle = (answer: string | null) => {
      useQuestions.setState(({ waiting }) => ({ waiting: waiting.filter((one) => one.id !== id) }));
      resolve(answer);
    };
    useQuestions.setState(({ waiting }) => ({
      waiting: [...waiting, { ...question, id, settle }],
    }));
  });
}

/** Asks yes or no. Closing the question is a no. */
export const confirm = async (question: Confirmation): Promise<boolean> =>
  (await pose(question)) !== null;

/** Asks for a text that may not be empty, such as a reason. Gives null if the person backs out. */
export const ask = (question: Confirmation & Prompt): Promise<string | null> => pose(question);
