import { useEffect, useState } from "react";

import { useStores } from "@/hooks/appContext";
import type { PairingOffer, PairingStatus } from "@/sync/pairingOffer";

const POLL_INTERVAL_MS = 2000;

/** Polls until the other phone has joined or the offer has expired. */
export function usePairingStatus({ deviceId, expiresAt }: PairingOffer): PairingStatus {
  const { sync } = useStores();
  const [status, setStatus] = useState<PairingStatus>("pending");

  useEffect(() => {
    let isMounted = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function pollStatus(previousStatus: PairingStatus): Promise<void> {
      // A failed request changes nothing, and the next one repeats it.
      const serverStatus = await sync.getPairingStatus(deviceId).catch(() => previousStatus);
      if (!isMounted) return;
      // A claim has already delivered the vault key, so a claimed offer is never reported as expired.
      const nextStatus = serverStatus === "pending" && Date.now() >= expiresAt ? "expired" : serverStatus;
      setStatus(nextStatus);
      if (nextStatus === "pending" || nextStatus === "claimed") {
        timer = setTimeout(() => void pollStatus(nextStatus), POLL_INTERVAL_MS);
      }
    }

    void pollStatus("pending");
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [deviceId, expiresAt, sync]);

  return status;
}
