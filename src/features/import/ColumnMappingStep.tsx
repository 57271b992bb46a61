import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  assignColumn,
  type ColumnMapping,
  type ColumnSample,
  isMappingComplete,
  MAPPED_FIELDS,
  type MappedField,
  suggestMapping,
} from "@/domain/import/columnMapping";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import type { Option } from "@/ui/OptionSheet";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Section } from "@/ui/Section";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { SelectRow } from "@/ui/SelectRow";
import { SwitchRow } from "@/ui/SwitchRow";

const KINDS = ["entry", "subscription"] as const;
const MAX_SAMPLE_LENGTH = 40;
/** These can hold a secret, `username` when the suggested mapping has swapped it with the password. */
const FIELDS_WITHOUT_SAMPLE = new Set<MappedField>(["username", "password", "totp", "notes"]);

interface ColumnMappingStepProps {
  samples: ColumnSample[];
  suggestedMapping: ColumnMapping;
  onSubmit: (mapping: ColumnMapping) => void;
  onBack: () => void;
}

export function ColumnMappingStep({
  samples,
  suggestedMapping,
  onSubmit,
  onBack,
}: ColumnMappingStepProps): ReactNode {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(suggestedMapping);
  const { kind, hasHeader, columnIndexes } = mapping;
  const isComplete = isMappingComplete(mapping);
  const columnOptions: Option<number | null>[] = [
    ...samples.map(({ firstValue, nextValue }, index) => ({
      value: index,
      label:
        (hasHeader && firstValue.slice(0, MAX_SAMPLE_LENGTH)) ||
        t("import.mapping.column", { number: index + 1 }),
      description: (hasHeader ? nextValue : firstValue || nextValue).slice(0, MAX_SAMPLE_LENGTH),
    })),
    { value: null, label: t("import.mapping.noColumn") },
  ];

  function getSampleText(field: MappedField): string | undefined {
    if (FIELDS_WITHOUT_SAMPLE.has(field)) return undefined;
    return columnOptions.find((option) => option.value === columnIndexes[field])?.description;
  }

  return (
    <ScreenLayout
      title={t("import.mapping.title")}
      subtitle={t("import.mapping.subtitle")}
      onBack={onBack}
      footer={
        <Button label={t("common.continue")} isDisabled={!isComplete} onPress={() => onSubmit(mapping)} />
      }
    >
      <SegmentedControl
        label={t("import.mapping.kind")}
        options={KINDS.map((value) => ({ value, label: t(`import.${value}.kindName`) }))}
        value={kind}
        onChange={(newKind) => setMapping({ ...suggestMapping(samples, newKind), hasHeader })}
      />
      <Section footnote={t(isComplete ? `import.${kind}.otherColumns` : `import.${kind}.requiredColumns`)}>
        {MAPPED_FIELDS[kind].map((field) => (
          <SelectRow
            key={field}
            title={t(`import.mapping.fields.${field}`)}
            subtitle={getSampleText(field)}
            options={columnOptions}
            value={columnIndexes[field] ?? null}
            onChange={(columnIndex) => setMapping(assignColumn(mapping, field, columnIndex))}
          />
        ))}
      </Section>
      <Card>
        <SwitchRow
          title={t("import.mapping.hasHeader")}
          value={hasHeader}
          onChange={(value) => setMapping({ ...mapping, hasHeader: value })}
        />
      </Card>
    </ScreenLayout>
  );
}
