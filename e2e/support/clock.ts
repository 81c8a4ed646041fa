import type { Device } from './device';
import type { ServerControl } from './serverControl';

/** Moves the clocks of the server and of every device together. They keep running. */
export class SharedClock {
  offsetSeconds = 0;

  constructor(
    private readonly server: ServerControl,
    private readonly devices: Device[],
  ) {}

  /** Lets `seconds` elapse while the app is in the background. */
  async advance(seconds: number): Promise<void> {
    await Promise.all(this.devices.map(device => device.setForeground(false)));
    this.offsetSeconds += seconds;
    await this.server.setClockOffset(this.offsetSeconds);
    for (const device of this.devices) {
      await device.setClockOffset(this.offsetSeconds);
      await device.setForeground(true);
    }
  }

  /** Moves to `time`, an ISO 8601 timestamp. */
  async setTime(time: string): Promise<void> {
    const offsetSeconds = Math.round((Date.parse(time) - Date.now()) / 1000);
    await this.advance(offsetSeconds - this.offsetSeconds);
  }
}
