import { type ReactNode, useMemo, useState } from "react";

import { listMissingPartNumbers, type TransferPart } from "@/domain/totp/transferCode";

import { TransferPreview } from "./TransferPreview";
import { TransferScanner } from "./TransferScanner";

export function AuthenticatorImportScreen(): ReactNode {
  // The parts hold secrets, so they live here and never in route params.
  const [parts, setParts] = useState<TransferPart[]>([]);
  const accounts = useMemo(() => parts.flatMap((part) => part.accounts), [parts]);
  if (listMissingPartNumbers(parts).length > 0) return <TransferScanner parts={parts} onChange={setParts} />;
  return <TransferPreview accounts={accounts} />;
}
