// The Date header has a resolution of one second, and servers cache it for another.
const MIN_OFFSET_MS = 3_000;

/** The server's time, so that countdowns are correct on a phone whose clock is wrong. */
export class ServerClock {
  private offsetMs = 0;

  getCurrentTime(): number {
    return Date.now() + this.offsetMs;
  }

  updateOffset(dateHeader: unknown): void {
    const offsetMs = Date.parse(String(dateHeader)) - Date.now();
    if (!Number.isNaN(offsetMs)) this.offsetMs = Math.abs(offsetMs) < MIN_OFFSET_MS ? 0 : offsetMs;
  }
}
