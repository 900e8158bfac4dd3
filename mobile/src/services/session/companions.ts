import { filesCompanion } from '../files/companion';
import { remindersCompanion } from '../notifier/companion';

export const companions = [filesCompanion, remindersCompanion];
