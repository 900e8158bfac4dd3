import { findFaults } from '../rules/safety/faults.ts';
import { findSafetyItems, judgeSafetyItems, safetyItemName } from '../rules/safety/register.ts';
import type { Finding, Survey, Surveyor } from './finding.ts';

async function dueItems(survey: Survey): Promise<Finding[]> {
  const register = await judgeSafetyItems(
    survey.source,
    await findSafetyItems(survey),
    survey.today,
  );
  return register.flatMap(({ item, verdicts: [verdict] }) => {
    if (!verdict || verdict.level === 'green') return [];
    const title = safetyItemName(item);
    return { ...verdict, table: 'safetyItems', id: item.id, title, vesselIds: [item.vesselId] };
  });
}

async function openFaults({ source, vessels }: Survey): Promise<Finding[]> {
  const vesselId = vessels.map(({ id }) => id);
  const faults = await findFaults(source, { where: { vesselId, status: 'open' } });
  return faults.flatMap(({ fault, title, verdict }) =>
    verdict
      ? { ...verdict, table: 'faultLogs', id: fault.id, title, vesselIds: [fault.vesselId] }
      : [],
  );
}

export const surveySafety: Surveyor = async (survey) =>
  (await Promise.all([dueItems(survey), openFaults(survey)])).flat();
