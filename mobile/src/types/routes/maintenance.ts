export type MaintenanceParams = {
  Maintenance: { vesselId: string };
  Task: { taskId: string };
  TaskForm: { vesselId: string; taskId?: string };
  TaskHistory: { taskId: string };
  CompleteTask: { taskId: string };
  RecordHours: { vesselId: string };
  /** `engine` is the engine's key, so a link outlives a rename. */
  Engine: { vesselId: string; engine: string };
  ReplaceMeter: { vesselId: string; engine: string };
};
