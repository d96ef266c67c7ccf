import { requireOptionalNativeModule } from 'expo';

interface ExactAlarmModule {
  canScheduleExactAlarms: () => boolean;
  /** Opens this app's "Alarms & reminders" page in the system settings. */
  openSettings: () => void;
}

/** Null on iOS, which needs no permission to deliver a notification on time. */
export const exactAlarmModule = requireOptionalNativeModule<ExactAlarmModule>('ExactAlarm');
