import { certificatesRegister } from './certificates.ts';
import { maintenanceRegister } from './maintenance.ts';
import { readingsRegister } from './readings.ts';
import { safetyRegister } from './safety.ts';

/** Opens each register that can be imported and exported, by the name of its kind. */
export const registers = {
  maintenance: maintenanceRegister,
  safety: safetyRegister,
  certificates: certificatesRegister,
  readings: readingsRegister,
};

export type RegisterKind = keyof typeof registers;
