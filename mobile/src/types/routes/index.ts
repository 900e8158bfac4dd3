import type { NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountsParams, SignedOutParams } from './accounts';
import type { AlertsParams } from './alerts';
import type { CertificatesParams } from './certificates';
import type { DocumentsParams } from './documents';
import type { DrillsParams } from './drills';
import type { FilesParams } from './files';
import type { FleetParams } from './fleet';
import type { InspectionParams } from './inspection';
import type { LogbookParams } from './logbook';
import type { MaintenanceParams } from './maintenance';
import type { MembersParams } from './members';
import type { MoreParams } from './more';
import type { RecoveryParams } from './recovery';
import type { RestParams } from './rest';
import type { RiskParams } from './risk';
import type { SafetyParams } from './safety';
import type { TransferParams } from './transfer';

/** Every screen, and what it is opened with. Params travel in the URL, so they are strings. */
export type ScreenParams = SignedOutParams &
  AccountsParams &
  AlertsParams &
  CertificatesParams &
  DocumentsParams &
  DrillsParams &
  FilesParams &
  FleetParams &
  InspectionParams &
  LogbookParams &
  MaintenanceParams &
  MembersParams &
  MoreParams &
  RecoveryParams &
  RestParams &
  RiskParams &
  SafetyParams &
  TransferParams;

export type ScreenName = keyof ScreenParams;

/** The screens at the foot of the five tabs. */
export type TabHome = 'Fleet' | 'Alerts' | 'Rest' | 'Documents' | 'More';

export type TabParams = Record<`${TabHome}Tab`, NavigatorScreenParams<ScreenParams> | undefined>;

export type RootParams = Record<
  'SignedIn' | 'SignedOut',
  NavigatorScreenParams<ParamListBase> | undefined
>;

/** A screen opens on top of the current tab. Naming a tab switches to it. */
export type Destinations = ScreenParams & TabParams;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<Destinations, Name>;
