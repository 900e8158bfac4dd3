import type { RecordSource } from '../records/query.ts';
import type { CalendarDate } from '../rules/calendar.ts';
import type { Finding, Survey } from './finding.ts';
import { surveyCertificates } from './certificates.ts';
import { surveyDocuments } from './documents.ts';
import { surveyDrills } from './drills.ts';
import { surveyMaintenance } from './maintenance.ts';
import { surveyRest } from './rest.ts';
import { surveyRisk } from './risk.ts';
import { surveySafety } from './safety.ts';

const surveyors = {
  maintenance: surveyMaintenance,
  safety: surveySafety,
  certificates: surveyCertificates,
  drills: surveyDrills,
  risk: surveyRisk,
  rest: surveyRest,
  documents: surveyDocuments,
};

/** The parts of a vessel's compliance in which something can fall due. */
export type Area = keyof typeof surveyors;
export const AREAS = Object.keys(surveyors) as Area[];

export interface AreaFinding extends Finding {
  area: Area;
}

/** What every survey starts from. */
export async function fleetInService(source: RecordSource): Promise<Omit<Survey, 'today'>> {
  const [vessels, members] = await Promise.all([
    source.find('vessels', { where: { archived: false } }),
    source.find('members'),
  ]);
  return { source, vessels, members };
}

/** What needs attention in one area, across the fleet in service. Every badge, alert and mail reads this. */
export async function findingsIn(
  area: Area,
  source: RecordSource,
  today: CalendarDate,
): Promise<AreaFinding[]> {
  const findings = await surveyors[area]({ ...(await fleetInService(source)), today });
  return findings.map((finding) => ({ ...finding, area }));
}
