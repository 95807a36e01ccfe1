export interface CrashReporter {
  setUserId: (userId: string | null) => void;
  /** Reports the message and stack of `error`, and none of its other properties. */
  recordError: (error: Error) => void;
}
