import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { VaultLockedError } from "@/storage/vault";
import { useToast } from "@/ui/toast";

type AsyncAction<Arguments extends unknown[]> = [runAction: (...args: Arguments) => void, isRunning: boolean];

/**
 * Turns `action` into an event handler that ignores a second tap while it runs.
 * A failure calls `onError`, or by default shows the "Couldn't save" toast.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Arguments> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the state renders.
  const isRunningRef = useRef(false);

  async function runAction(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      if (error instanceof VaultLockedError) return;
      if (onError) onError(error);
      else showToast(t("common.saveFailed"));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [(...args) => void runAction(...args), isRunning];
}
