import { usePreventRemove } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { ScreenProps } from "@/routes";

import { ChooseFileStep } from "./ChooseFileStep";
import { ColumnMappingStep } from "./ColumnMappingStep";
import { DateOrderStep } from "./DateOrderStep";
import { DoneStep } from "./DoneStep";
import { ProgressStep } from "./ProgressStep";
import { ReviewStep } from "./ReviewStep";
import { useImportFlow } from "./useImportFlow";

/** The steps share one route, because route params must not hold the file's secrets. */
export function ImportScreen({ navigation }: ScreenProps<"Import">): ReactNode {
  const { step, progress, pickFile, rereadFile, saveRows, discardFile } = useImportFlow();
  // Leaving during the transaction would hide its result and Undo.
  usePreventRemove(progress?.stage === "saving", () => undefined);

  if (progress) return <ProgressStep {...progress} />;
  switch (step.status) {
    case "choosing":
      return <ChooseFileStep error={step.error} onPickFile={pickFile} onBack={() => navigation.goBack()} />;
    case "needsMapping":
      return (
        <ColumnMappingStep
          samples={step.samples}
          suggestedMapping={step.suggestedMapping}
          onSubmit={(mapping) => rereadFile({ mapping })}
          onBack={discardFile}
        />
      );
    case "needsDateOrder":
      return (
        <DateOrderStep
          date={step.date}
          onSelect={(dateOrder) => rereadFile({ dateOrder })}
          onBack={discardFile}
        />
      );
    case "reviewing":
      return (
        <ReviewStep
          fileName={step.source.fileName}
          preview={step.preview}
          onSave={saveRows}
          onBack={discardFile}
        />
      );
    case "done":
      return (
        <DoneStep
          outcome={step.outcome}
          onImportRest={() => rereadFile()}
          onUndone={discardFile}
          onDone={() =>
            navigation.popTo("Tabs", {
              screen: step.outcome.preview.kind === "entry" ? "Vault" : "Subscriptions",
            })
          }
        />
      );
  }
}
