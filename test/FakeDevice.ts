import type { Weekday } from '@/domain/calendar/weekday';
import type { DeviceService } from '@/services/device/DeviceService';

export class FakeDevice implements DeviceService {
  firstWeekday: Weekday = 1;
  hapticCount = 0;
  isScreenAwake = false;
  systemSettingsOpenCount = 0;
  private idCount = 0;

  createId = (): string => `id-${++this.idCount}`;

  getAppVersion = (): string => '1.0.0';

  getFirstWeekday = (): Weekday => this.firstWeekday;

  keepScreenAwake = (): (() => void) => {
    this.isScreenAwake = true;
    return () => {
      this.isScreenAwake = false;
    };
  };

  openSystemSettings = (): void => {
    this.systemSettingsOpenCount += 1;
  };

  playSuccessHaptic = (): void => {
    this.hapticCount += 1;
  };
}
