import { useEffect, useState } from 'react';

import { useStoredValue } from './useStoredValue';

const SCAN_LIFETIME_MS = 30 * 60_000;
const EXPIRY_CHECK_INTERVAL_MS = 10_000;

function useStoredScan(branchId: string) {
  return useStoredValue<{ queueCode: string; scannedAt: number }>(`scan:${branchId}`);
}

/** Returns the branch's queue code for 30 minutes after it was scanned or typed, otherwise null. */
export function useScannedCode(branchId: string): string | null {
  const [scan] = useStoredScan(branchId);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (!scan) return;
    const timer = setInterval(() => setNow(Date.now()), EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [scan]);

  return scan && now - scan.scannedAt < SCAN_LIFETIME_MS ? scan.queueCode : null;
}

export function useRecordScan(branchId: string, queueCode: string, scannedAt?: number): void {
  const [, setScan] = useStoredScan(branchId);
  useEffect(() => {
    if (scannedAt) setScan({ queueCode, scannedAt });
  }, [setScan, queueCode, scannedAt]);
}
