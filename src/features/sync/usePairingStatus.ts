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

    async function pollStatus(): Promise<void> {
      // A failed request changes nothing, and the next one repeats it.
      const serverStatus = await sync.getPairingStatus(deviceId).catch(() => null);
      if (!isMounted) return;
      if (serverStatus === "completed" || serverStatus === "expired") setStatus(serverStatus);
      else if (Date.now() >= expiresAt) setStatus("expired");
      else timer = setTimeout(() => void pollStatus(), POLL_INTERVAL_MS);
    }

    void pollStatus();
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [deviceId, expiresAt, sync]);

  return status;
}
