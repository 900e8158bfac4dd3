/*
 * The permission table, written out by role: Fleet manager, DPA, Master, Engineer, Crew.
 * Each cell says who may "read create edit remove", and "-" is nobody. Personal records are a
 * shipmate's here; OWN has a member's own.
 */
const UPKEEP = ['FDMEC FDME FDME FDME', 'FD FD FD FD'];
const UPKEEP_APPEND_ONLY = ['FDMEC FDME - FDME', 'FD FD - FD'];
const COMMAND = ['FDMEC FDM FDM FDM', 'FD FD FD FD'];
const BY_THE_MASTER = ['FDMEC M - -', 'FD - - -'];
const REST_RULING = ['FDM M - -', 'FD - - -'];

/** Record, the field that an edit changes, on own vessel, on another vessel. */
export const TABLE = [
  ['task', 'title', ...UPKEEP],
  ['completion', 'notes', ...UPKEEP_APPEND_ONLY],
  ['reading', 'engine', ...UPKEEP_APPEND_ONLY],
  ['safetyItem', 'name', ...UPKEEP],
  ['service', 'notes', ...UPKEEP_APPEND_ONLY],
  ['fault', 'description', ...UPKEEP],
  ['faultPhoto', 'fileName', ...UPKEEP_APPEND_ONLY],
  ['trip', 'from', ...COMMAND],
  ['logEntry', 'notes', ...COMMAND],
  ['drillType', 'name', ...COMMAND],
  ['drillRecord', 'notes', 'FDMEC FDM - FDM', 'FD FD - FD'],
  ['attendance', 'name', 'FDMEC - - -', 'FD - - -'],
  ['document', 'title', ...COMMAND],
  ['fleetDocument', 'title', 'FDMEC FD FD FD', 'FDMEC FD FD FD'],
  ['riskDraft', 'title', ...COMMAND],
  ['hazard', 'description', ...COMMAND],
  ['riskVersion', 'title', 'FDMEC FDM - -', 'FD FD - -'],
  ['masterSignature', 'name', ...BY_THE_MASTER],
  ['dpaSignature', 'name', 'FDMEC D - -', 'FD D - -'],
  ['sendBack', 'comment', ...BY_THE_MASTER],
  ['certificate', 'title', 'FDM FDM FDM FDM', 'FD FD FD FD'],
  ['scan', 'fileName', 'FDM FDM - FDM', 'FD FD - FD'],
  ['restDay', 'comment', 'FDM M M -', 'FD - - -'],
  ['restApproval', 'month', ...REST_RULING],
  ['restUnlock', 'reason', ...REST_RULING],
  ['restSignature', 'name', 'FDM - - -', 'FD - - -'],
  ['restPattern', 'name', '- - - -', '- - - -'],
];

export const OWN = [
  ['certificate', 'title', 'FDMEC FDMEC FDMEC FDMEC'],
  ['scan', 'fileName', 'FDMEC FDMEC - FDMEC'],
  ['restDay', 'comment', 'FDMEC FDMEC FDMEC -'],
  ['restApproval', 'month', 'FDMEC M - -'],
  ['restUnlock', 'reason', 'FDMEC M - -'],
  ['restSignature', 'name', 'FDMEC FDMEC - -'],
  ['restPattern', 'name', 'FDMEC FDMEC FDMEC FDMEC'],
  ['attendance', 'name', 'FDMEC FDMEC - -'],
];
