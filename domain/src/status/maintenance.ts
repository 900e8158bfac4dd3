import { findScheduledTasks, taskName } from '../rules/maintenance/upkeep.ts';
import type { Surveyor } from './finding.ts';

export const surveyMaintenance: Surveyor = async ({ source, vessels, today }) =>
  (await findScheduledTasks(source, vessels, today))
    .filter(({ status }) => status !== 'ok')
    .map(({ task, engine, verdict }) => ({
      ...verdict,
      table: 'maintenanceTasks',
      id: task.id,
      title: taskName({ task, engine }),
      vesselIds: [task.vesselId],
    }));
