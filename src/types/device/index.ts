import type { Billing } from './billing';
import type { BuildSettings } from './buildSettings';
import type { Camera } from './camera';
import type { Files, IncomingFiles, ShareSheet } from './files';
import type { Notifications } from './notifications';
import type { PdfText } from './pdfText';
import type { SecureStore, SignIn } from './signIn';
import type { SqliteDriver } from './sqlite';
import type {
  AppLifecycle,
  BackgroundTask,
  Brightness,
  Clock,
  Connectivity,
  IdGenerator,
  Links,
  SplashScreen,
  SystemUi,
} from './system';

/** Everything the app needs from the platform. An entry point supplies it. */
export interface Device {
  appLifecycle: AppLifecycle;
  backgroundTask: BackgroundTask;
  billing: Billing;
  brightness: Brightness;
  buildSettings: BuildSettings;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  files: Files;
  ids: IdGenerator;
  incomingFiles: IncomingFiles;
  links: Links;
  notifications: Notifications;
  pdfText: PdfText;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
  signIn: SignIn;
  splashScreen: SplashScreen;
  sqlite: SqliteDriver;
  systemUi: SystemUi;
}
