export interface CrashReporter {
  setUserId(userId: string | null): void;
  recordError(error: Error): void;
}
