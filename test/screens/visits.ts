import type { FleetPlan } from '../../dev/fleet/yard.ts';

export const SMALL_FLEET: FleetPlan = { seed: 1, vessels: 1, crew: 3, days: 20 };

/** Every screen's address, under the person who opens it. `{trips}` is the id of a sample trip. */
export const VISITS = {
  nobody: {
    Welcome: '/',
    SignIn: '/sign-in',
    MagicLink: '/sign-in/link',
    ResetPassword: '/reset-password',
    ConfirmEmail: '/confirm-email',
    CreateOrJoin: '/create-or-join',
    CreateOrganisation: '/sign-up',
    Join: '/join',
    ArrivalPin: '/sign-in/pin',
    Unlock: '/unlock/{members}',
  },
  fleet_manager: {
    Fleet: '/fleet',
    VesselForm: '/vessel-details/{vessels}',
    Members: '/more/members',
    Invite: '/more/members/invite',
    Member: '/more/members/{members}',
    MemberForm: '/more/members/{members}/edit',
    HandIns: '/more/members/{members}/handed-in',
    More: '/more',
    Settings: '/more/settings',
    NeedsAttention: '/more/needs-attention',
    Storage: '/more/storage',
    Account: '/more/account',
    ChoosePin: '/more/account/pin',
    ChangePassword: '/more/account/password',
  },
  master: {
    Vessel: '/vessels/{vessels}',
    Alerts: '/alerts',
    Reminders: '/more/reminders',
    ReminderDay: '/alerts/reminders/{certificates.expiresAt}',

    Logbook: '/vessels/{vessels}/logbook',
    Trip: '/trips/{trips}',
    TripForm: '/vessels/{vessels}/trip-details',
    LogEntry: '/log-entries/{logEntries}',
    LogEntryForm: '/vessels/{vessels}/log-entry',
    AddendumForm: '/trips/{trips}/addendum',

    Maintenance: '/vessels/{vessels}/maintenance',
    Task: '/tasks/{maintenanceTasks}',
    TaskForm: '/vessels/{vessels}/maintenance/task/{maintenanceTasks}',
    TaskHistory: '/tasks/{maintenanceCompletions.taskId}/history',
    CompleteTask: '/tasks/{maintenanceTasks}/complete',
    RecordHours: '/vessels/{vessels}/engine-hours',
    Engine: '/vessels/{vessels}/engines/Port',
    ReplaceMeter: '/vessels/{vessels}/engines/Port/new-meter',

    Safety: '/vessels/{vessels}/safety',
    SafetyItem: '/safety-items/{safetyItems}',
    SafetyItemForm: '/vessels/{vessels}/safety/item',
    SafetyService: '/safety-items/{safetyItems}/service',
    Faults: '/vessels/{vessels}/faults',
    Fault: '/faults/{faultLogs}',
    FaultForm: '/vessels/{vessels}/faults/log',
    CloseFault: '/faults/{faultLogs}/close',

    Certificates: '/vessels/{vessels}/certificates',
    HolderCertificates: '/holders/{members}/certificates',
    Certificate: '/certificates/{certificates}',
    CertificateForm: '/certificate-form?vesselId={vessels}',

    Drills: '/vessels/{vessels}/drills',
    SolasSet: '/vessels/{vessels}/drills/solas-set',
    DrillType: '/drills/{drillTypes}',
    DrillTypeForm: '/vessels/{vessels}/drills/details',
    DrillHistory: '/vessels/{vessels}/drills/held',
    DrillRecord: '/drill-records/{drillRecords}',
    DrillRecordForm: '/vessels/{vessels}/drills/record',

    RiskAssessments: '/vessels/{vessels}/risk',
    NewRiskAssessment: '/vessels/{vessels}/risk/new',
    RiskAssessment: '/risk/{riskVersions.assessmentId}',
    EditRiskAssessment: '/risk/{riskAssessments}/edit',
    HazardForm: '/risk/{riskAssessments}/hazard',
    RiskVersion: '/risk/{riskVersions.assessmentId}/versions/{riskVersions}',

    Rest: '/rest',
    RestDay: '/vessels/{vessels}/rest/day?memberId={members}',
    RestMonth: '/vessels/{vessels}/rest/month?memberId={members}',
    RestCrew: '/vessels/{vessels}/rest',

    Readiness: '/vessels/{vessels}/inspection',
    InspectionPack: '/vessels/{vessels}/inspection/pack',
    History: '/changes/maintenanceTasks/{maintenanceTasks}',

    Import: '/import?vesselId={vessels}',
    ImportHistory: '/import/history?vesselId={vessels}',
    Export: '/export?vesselId={vessels}',

    Documents: '/documents',
    VesselDocuments: '/vessels/{vessels}/documents',
    DocumentFolder: '/documents/folders/certificate',
    Document: '/documents/document/{documents}',
    AddDocument: '/documents/upload',
    EditDocument: '/documents/document/{documents}/edit',
    ReviseDocument: '/documents/document/{documents}/revise',
    File: '/documents/file/{documents}',
  },
};

/** Where not just any record of a table will do. */
const SUITS = {
  members: ({ role }) => role === 'crew',
  trips: ({ status }) => status === 'closed',
  faultLogs: ({ status }) => status === 'open',
  certificates: ({ expiresAt }) => expiresAt > new Date().toISOString(),
  documents: ({ vesselId }) => vesselId,
};

/** Fills an address with ids from `records`, which holds the sample fleet by table. */
export const addressIn = (records, address: string) =>
  address.replace(/\{(\w+)\.?(\w*)\}/g, (_, table, field) => {
    const record = records[table]?.find(SUITS[table] ?? Boolean);
    if (!record) throw new Error(`The sample fleet has nothing for ${address}`);
    return record[field || 'id'];
  });

export const VISITED = Object.values(VISITS).flatMap(Object.keys).sort();

/** What a screen says in place of its content. */
export const DEAD_ENDS = /ran into a problem|could not be loaded|is not here|Not permitted/;
