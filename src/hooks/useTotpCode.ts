import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import type { TotpParameters } from "@/domain/entries/entry";
import { generateTotpCode } from "@/domain/totp/totpCode";

import { useServices } from "./appContext";
import { useCopySecret } from "./useCopySecret";

interface LiveTotpCode {
  /** Null when the parameters cannot give the right code. */
  code: string | null;
  remainingSeconds: number;
  copyCode: () => void;
}

function getUnixTime(): number {
  return Math.floor(Date.now() / 1000);
}

/** Updates at each full second, and on resume, since timers do not run in the background. */
function useUnixTime(): number {
  const { appLifecycle } = useServices();
  const [unixTime, setUnixTime] = useState(getUnixTime);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateTime(): void {
      clearTimeout(timer);
      setUnixTime(getUnixTime());
      timer = setTimeout(updateTime, 1000 - (Date.now() % 1000));
    }
    updateTime();
    const unsubscribe = appLifecycle.subscribe(updateTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle]);

  return unixTime;
}

/** Renders the calling component every second, so call it in the smallest one that shows the code. */
export function useTotpCode(parameters: TotpParameters): LiveTotpCode {
  const { t } = useTranslation();
  const copySecret = useCopySecret();
  const unixTime = useUnixTime();
  const elapsedSeconds = unixTime % parameters.totpPeriod;
  const periodStartedAt = (unixTime - elapsedSeconds) * 1000;
  const code = useMemo(() => generateTotpCode(parameters, periodStartedAt), [parameters, periodStartedAt]);

  function copyCode(): void {
    // The rendered code can be one tick behind the clock.
    const currentCode = generateTotpCode(parameters, Date.now());
    if (currentCode) copySecret(t("totp.code"), currentCode);
  }

  return { code, remainingSeconds: parameters.totpPeriod - elapsedSeconds, copyCode };
}
