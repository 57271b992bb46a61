import { useState } from "react";
import { useTranslation } from "react-i18next";

import { scaleProgress } from "@/domain/import/batches";
import { selectNewRows } from "@/domain/import/duplicates";
import { createImportItems, fillMissingNames } from "@/domain/import/importItems";
import {
  type ImportRow,
  MAX_IMPORT_BYTE_COUNT,
  type RejectionReason,
  type SkippedRow,
} from "@/domain/import/importResult";
import { type ImportOptions, type ImportQuestion, parseImportFile } from "@/domain/import/parseImportFile";
import { getLocalDate } from "@/domain/subscriptions/calendarDate";
import { useServices, useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";

export type ImportError = RejectionReason | "unreadable";
type ImportAnswers = Pick<ImportOptions, "mapping" | "dateOrder">;

/** A picked file, and what the user has said about it. It exists only in memory. */
interface ImportSource {
  fileName: string;
  bytes: Uint8Array;
  answers: ImportAnswers;
}

export interface ImportPreview {
  kind: ImportRow["kind"];
  newRows: ImportRow[];
  duplicateCount: number;
  skippedRows: SkippedRow[];
}

export interface ImportOutcome {
  preview: ImportPreview;
  importedCount: number;
  /** Includes new categories. */
  importedIds: string[];
}

export interface ImportProgress {
  stage: "reading" | "saving";
  fraction: number;
}

type ImportStep =
  | { status: "choosing"; error?: ImportError }
  | (ImportQuestion & { source: ImportSource })
  | { status: "reviewing"; source: ImportSource; preview: ImportPreview }
  | { status: "done"; source: ImportSource; outcome: ImportOutcome };

interface ImportFlow {
  step: ImportStep;
  /** Not null while work runs. If the work fails, `step` is shown again. */
  progress: ImportProgress | null;
  pickFile: () => void;
  /** Reads the current file again, with `answers` added to the earlier ones. */
  rereadFile: (answers?: ImportAnswers) => void;
  /** Saves the first `rowCount` new rows in one transaction. */
  saveRows: (rowCount: number) => void;
  discardFile: () => void;
}

/** The share of the reading progress that parsing takes. Finding duplicates takes the rest. */
const PARSE_PROGRESS = 0.75;

export function useImportFlow(): ImportFlow {
  const { t } = useTranslation();
  const { cryptography, files } = useServices();
  const { autoLock, settings, usageEvents, vault } = useStores();
  const [step, setStep] = useState<ImportStep>({ status: "choosing" });
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  /** Resolves in a later task, so that the progress renders before the work continues. */
  function showProgress(stage: ImportProgress["stage"], fraction: number): Promise<void> {
    setProgress({ stage, fraction });
    return new Promise((resolve) => setTimeout(resolve));
  }

  async function previewSource(source: ImportSource): Promise<ImportStep> {
    const reportReadingProgress = (fraction: number): Promise<void> => showProgress("reading", fraction);
    const result = await parseImportFile(source.bytes, {
      ...source.answers,
      today: getLocalDate(Date.now()),
      homeCurrency: settings.getState().homeCurrency,
      reportProgress: scaleProgress(reportReadingProgress, 0, PARSE_PROGRESS),
    });
    if (result.status === "rejected") return { status: "choosing", error: result.reason };
    if (result.status !== "parsed") return { ...result, source };

    const { kind, rows, skippedRows } = result;
    const defaultNames = { title: t("import.untitledEntry"), field: t("import.unnamedField") };
    const newRows = await selectNewRows(
      rows.map((row) => fillMissingNames(row, defaultNames)),
      vault.getState(),
      scaleProgress(reportReadingProgress, PARSE_PROGRESS, 1),
    );
    const preview = { kind, newRows, duplicateCount: rows.length - newRows.length, skippedRows };
    return { status: "reviewing", source, preview };
  }

  async function runStage(
    stage: ImportProgress["stage"],
    findNextStep: () => Promise<ImportStep>,
  ): Promise<void> {
    await showProgress(stage, 0);
    try {
      setStep(await findNextStep());
    } finally {
      setProgress(null);
    }
  }

  function showReadError(): void {
    setStep({ status: "choosing", error: "unreadable" });
  }

  const [pickFile] = useAsyncAction(async () => {
    const file = await autoLock.runWithSystemDialog(() => files.pickFile(MAX_IMPORT_BYTE_COUNT));
    if (file.status === "tooLarge") setStep({ status: "choosing", error: "tooLarge" });
    if (file.status !== "picked") return;
    await runStage("reading", () => previewSource({ fileName: file.name, bytes: file.bytes, answers: {} }));
  }, showReadError);

  const [rereadFile] = useAsyncAction(async (answers?: ImportAnswers) => {
    if (step.status === "choosing") return;
    const source = { ...step.source, answers: { ...step.source.answers, ...answers } };
    await runStage("reading", () => previewSource(source));
  }, showReadError);

  const [saveRows] = useAsyncAction(async (rowCount: number) => {
    if (step.status !== "reviewing") return;
    const { source, preview } = step;
    await runStage("saving", async () => {
      const rows = preview.newRows.slice(0, rowCount);
      const items = createImportItems(rows, vault.getState(), cryptography.createUuid, Date.now());
      await vault.saveItems(items, (savedCount) =>
        setProgress({ stage: "saving", fraction: savedCount / items.length }),
      );
      usageEvents.recordEvent("import_completed");
      const outcome = { preview, importedCount: rows.length, importedIds: items.map((item) => item.id) };
      return { status: "done", source, outcome };
    });
  });

  return {
    step,
    progress,
    pickFile,
    rereadFile,
    saveRows,
    discardFile: () => setStep({ status: "choosing" }),
  };
}
