import type { BackupFileService } from './backupFiles/BackupFileService';
import type { BillingService } from './billing/BillingService';
import type { CameraService } from './camera/CameraService';
import type { DeviceService } from './device/DeviceService';
import type { KeyValueStorage } from './keyValueStorage/KeyValueStorage';
import type { NotificationService } from './notifications/NotificationService';
import type { TextRecognizer } from './textRecognition/TextRecognizer';
import type { TimePickerComponent } from './timePicker/TimePicker';

/** Everything that the app takes from the phone. The entry point passes it to `<App>`. */
export interface Services {
  backupFiles: BackupFileService;
  billing: BillingService;
  camera: CameraService;
  device: DeviceService;
  notifications: NotificationService;
  storage: KeyValueStorage;
  textRecognizer: TextRecognizer;
  TimePicker: TimePickerComponent;
}
