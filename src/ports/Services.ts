import type { AppLifecycle } from './AppLifecycle';
import type { BackButton } from './BackButton';
import type { BillingClient } from './BillingClient';
import type { Clock } from './Clock';
import type { CrashReporter } from './CrashReporter';
import type { DatabaseProvider } from './Database';
import type { DatePicker } from './DatePicker';
import type { FileSystem } from './FileSystem';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PdfReader } from './PdfReader';
import type { ShareClient } from './ShareClient';
import type { StoragePermission } from './StoragePermission';
import type { WakeLock } from './WakeLock';
import type { ZipReader } from './ZipReader';

/** The ports that indexing and searching need. */
export interface EngineServices {
  readonly clock: Clock;
  readonly databaseProvider: DatabaseProvider;
  readonly fileSystem: FileSystem;
  readonly pdfReader: PdfReader;
  readonly storagePermission: StoragePermission;
  readonly zipReader: ZipReader;
}

/** Everything that the app needs from the device. Each entry point builds one. */
export interface Services extends EngineServices {
  readonly appLifecycle: AppLifecycle;
  readonly appVersion: string;
  readonly backButton: BackButton;
  readonly billingClient: BillingClient;
  readonly crashReporter: CrashReporter;
  readonly datePicker: DatePicker;
  readonly networkMonitor: NetworkMonitor;
  readonly shareClient: ShareClient;
  readonly wakeLock: WakeLock;
}
