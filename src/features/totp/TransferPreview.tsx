import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { EntryRow } from "@/components/EntryRow";
import { getRemainingCapacity } from "@/domain/planLimits";
import type { TransferAccount } from "@/domain/totp/transferCode";
import { type PlannedAccount, planTransfer, TRANSFER_OUTCOMES } from "@/domain/totp/transferPlan";
import { useServices, useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { importTransfer, type TransferResult, undoTransfer } from "@/stores/totpTransfer";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ListRow } from "@/ui/ListRow";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Section } from "@/ui/Section";
import { LetterTile } from "@/ui/Tile";
import { useToast } from "@/ui/toast";

function AccountRow({ planned }: { planned: PlannedAccount }): ReactNode {
  const { t } = useTranslation();
  if (planned.outcome === "attach") return <EntryRow entry={planned.login} />;
  const { issuer, accountName } = planned.account;
  const title = issuer || accountName || t("totp.transfer.unnamed");
  return (
    <ListRow
      isTruncated
      title={title}
      subtitle={issuer && accountName}
      leading={<LetterTile name={title} />}
    />
  );
}

export function TransferPreview({ accounts }: { accounts: TransferAccount[] }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { createUuid } = useServices().cryptography;
  const { entitlement, session, usageEvents, vault } = useStores();
  const navigation = useAppNavigation();
  const tier = useStore(entitlement, (state) => state.tier);
  // A snapshot, so that the imported codes are not listed as duplicates while the screen closes.
  const [entries] = useState(vault.getState().entries);
  const remainingCapacity = getRemainingCapacity(tier, "entry", entries.length);
  const plan = useMemo(
    () => planTransfer(accounts, entries, remainingCapacity),
    [accounts, entries, remainingCapacity],
  );
  const listPlanned = (outcome: PlannedAccount["outcome"]): PlannedAccount[] =>
    plan.filter((planned) => planned.outcome === outcome);
  const importCount = listPlanned("attach").length + listPlanned("create").length;
  const overLimitCount = listPlanned("overLimit").length;

  const [undoImport] = useAsyncAction(async (result: TransferResult) => {
    await undoTransfer(session.getVault(), result);
    showToast(t("totp.transfer.undone"));
  });

  const [importCodes, isImporting] = useAsyncAction(async () => {
    const options = { tier, defaultTitle: t("totp.transfer.unnamed"), createUuid };
    const result = await importTransfer(session.getVault(), accounts, options);
    const count = result.attachedLogins.length + result.createdRecords.length;
    usageEvents.recordEvent("import_completed");
    navigation.popTo("Tabs", { screen: "Vault" });
    showToast(t("totp.transfer.imported", { count }), {
      label: t("common.undo"),
      onPress: () => undoImport(result),
    });
  });

  const footer =
    importCount > 0 ? (
      <Button
        label={t("totp.transfer.import", { count: importCount })}
        isLoading={isImporting}
        onPress={importCodes}
      />
    ) : (
      <Button label={t("common.done")} onPress={() => navigation.goBack()} />
    );

  return (
    <ScreenLayout
      title={t("totp.transfer.previewTitle")}
      subtitle={t("totp.transfer.accountCount", { count: accounts.length })}
      onBack={() => navigation.goBack()}
      footer={footer}
    >
      {overLimitCount > 0 && (
        <Banner
          tone="warning"
          message={t("totp.transfer.overLimit", { count: overLimitCount })}
          action={{
            label: t("totp.transfer.seePremium"),
            onPress: () => navigation.navigate("Premium", { reason: "entryLimit" }),
          }}
        />
      )}
      {importCount === 0 && overLimitCount === 0 && <Banner message={t("totp.transfer.nothingToImport")} />}
      {TRANSFER_OUTCOMES.filter((outcome) => listPlanned(outcome).length > 0).map((outcome) => (
        <Section
          key={outcome}
          label={t(`totp.transfer.outcomes.${outcome}.label`)}
          footnote={t(`totp.transfer.outcomes.${outcome}.note`)}
        >
          {listPlanned(outcome).map((planned) => (
            <AccountRow key={accounts.indexOf(planned.account)} planned={planned} />
          ))}
        </Section>
      ))}
    </ScreenLayout>
  );
}
