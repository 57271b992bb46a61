import { type ComponentProps, useState } from "react";
import { useTranslation } from "react-i18next";

import type { RecoveryKeyError, RecoveryKeyField } from "@/components/RecoveryKeyField";
import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { parseRecoveryKey } from "@/sync/recoveryKey";
import { useToast } from "@/ui/toast";

interface RecoveryKeyCheck {
  fieldProps: ComponentProps<typeof RecoveryKeyField>;
  checkKey: () => void;
  isChecking: boolean;
}

/** Checks a typed key against this phone's recovery slot, and calls `onAccepted` when it opens the vault. */
export function useRecoveryKeyCheck(onAccepted: (recoveryKey: Uint8Array) => void): RecoveryKeyCheck {
  const { t } = useTranslation();
  const { recovery } = useStores();
  const { showToast } = useToast();
  const [value, setValue] = useState("");
  const [error, setError] = useState<RecoveryKeyError | null>(null);

  const [checkKey, isChecking] = useAsyncAction(
    async () => {
      const recoveryKey = parseRecoveryKey(value);
      if (!recoveryKey) setError("mistyped");
      else if (await recovery.verifyRecoveryKey(recoveryKey)) onAccepted(recoveryKey);
      else setError("wrongKey");
    },
    () => showToast(t("recovery.check.failed")),
  );

  function updateValue(text: string): void {
    setValue(text);
    setError(null);
  }

  return { fieldProps: { value, error, onChange: updateValue, onSubmit: checkKey }, checkKey, isChecking };
}
