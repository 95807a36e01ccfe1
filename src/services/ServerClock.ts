// The Date header has a resolution of one second, and servers cache it for another.
export const CLOCK_TOLERANCE_MS = 3_000;

/** The server's time, so that countdowns are correct on a phone whose clock is wrong. */
export class ServerClock {
  private offsetMs = 0;

  getCurrentTime(): number {
    return Date.now() + this.offsetMs;
  }

  updateOffset(dateHeader: unknown): void {
    const offsetMs = Date.parse(String(dateHeader)) - Date.now();
    if (!Number.isNaN(offsetMs))
      this.offsetMs = Math.abs(offsetMs) < CLOCK_TOLERANCE_MS ? 0 : offsetMs;
  }
}
