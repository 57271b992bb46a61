import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

import { useStores } from "@/hooks/appContext";
import type { Device } from "@/sync/devices";

interface DeviceList {
  /** Null until the first response. */
  devices: Device[] | null;
  hasFailed: boolean;
  reloadDevices: () => Promise<void>;
}

/** Loads the vault's phones when the screen gains focus, and again after each sync. */
export function useDevices(): DeviceList {
  const { sync } = useStores();
  const [devices, setDevices] = useState<Device[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const requestCount = useRef(0);

  const reloadDevices = useCallback(async () => {
    const requestNumber = ++requestCount.current;
    setHasFailed(false);
    const loadedDevices = await sync.listDevices().catch(() => null);
    if (requestNumber !== requestCount.current) return;
    if (loadedDevices) setDevices(loadedDevices);
    else setHasFailed(true);
  }, [sync]);

  useFocusEffect(
    useCallback(() => {
      void reloadDevices();
      return sync.subscribe(({ lastSyncAt }, previous) => {
        if (lastSyncAt !== null && lastSyncAt !== previous.lastSyncAt) void reloadDevices();
      });
    }, [reloadDevices, sync]),
  );

  return { devices, hasFailed, reloadDevices };
}
