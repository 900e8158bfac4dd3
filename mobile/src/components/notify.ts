import { toast } from 'sonner-native';
import { describeError } from '../utils/format';

const ERROR_MS = 8000;

/** Passing messages. `error` takes a sentence, or whatever was thrown. */
export const notify = {
  success: (message: string): void => void toast.success(message),
  info: (message: string): void => void toast.info(message),
  error: (error: unknown): void => void toast.error(describeError(error), { duration: ERROR_MS }),
};
