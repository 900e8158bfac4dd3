import { filesCompanion } from '../files/companion';
import { remindersCompanion } from '../notifier/companion';
import { vesselSyncsCompanion } from '../sync/vesselSyncs';

export const companions = [filesCompanion, remindersCompanion, vesselSyncsCompanion];
