import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  MAX_WORD_COUNT,
  MIN_WORD_COUNT,
  type PassphraseOptions,
  WORD_SEPARATORS,
} from "@/domain/generator/passphrase";
import {
  CHARACTER_CLASSES,
  type CharacterClass,
  MAX_GENERATED_LENGTH,
  MIN_GENERATED_LENGTH,
  type PasswordOptions,
} from "@/domain/generator/password";
import { Card } from "@/ui/Card";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { SliderRow } from "@/ui/SliderRow";
import { SwitchRow } from "@/ui/SwitchRow";
import { useToast } from "@/ui/toast";

interface OptionRowsProps<Options> {
  options: Options;
  onChange: (options: Options) => void;
}

export function PasswordOptionRows({ options, onChange }: OptionRowsProps<PasswordOptions>): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();

  function selectClass(changedClass: CharacterClass, isSelected: boolean): void {
    const characterClasses = CHARACTER_CLASSES.filter((name) =>
      name === changedClass ? isSelected : options.characterClasses.includes(name),
    );
    if (characterClasses.length > 0) onChange({ ...options, characterClasses });
    else showToast(t("security.generator.classRequired"));
  }

  return (
    <Card>
      <SliderRow
        title={t("security.generator.length")}
        valueLabel={String(options.length)}
        value={options.length}
        minimumValue={MIN_GENERATED_LENGTH}
        maximumValue={MAX_GENERATED_LENGTH}
        step={1}
        onValueChange={(length) => onChange({ ...options, length })}
      />
      {CHARACTER_CLASSES.map((name) => (
        <SwitchRow
          key={name}
          title={t(`security.generator.classes.${name}`)}
          value={options.characterClasses.includes(name)}
          onChange={(isSelected) => selectClass(name, isSelected)}
        />
      ))}
      <SwitchRow
        title={t("security.generator.excludeLookAlikes")}
        subtitle={t("security.generator.lookAlikes")}
        value={options.shouldExcludeLookAlikes}
        onChange={(shouldExcludeLookAlikes) => onChange({ ...options, shouldExcludeLookAlikes })}
      />
    </Card>
  );
}

export function PassphraseOptionRows({ options, onChange }: OptionRowsProps<PassphraseOptions>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <SliderRow
          title={t("security.generator.wordCount")}
          valueLabel={String(options.wordCount)}
          value={options.wordCount}
          minimumValue={MIN_WORD_COUNT}
          maximumValue={MAX_WORD_COUNT}
          step={1}
          onValueChange={(wordCount) => onChange({ ...options, wordCount })}
        />
        <SwitchRow
          title={t("security.generator.capitalize")}
          value={options.shouldCapitalize}
          onChange={(shouldCapitalize) => onChange({ ...options, shouldCapitalize })}
        />
        <SwitchRow
          title={t("security.generator.appendDigit")}
          value={options.shouldAppendDigit}
          onChange={(shouldAppendDigit) => onChange({ ...options, shouldAppendDigit })}
        />
      </Card>
      <SegmentedControl<string>
        label={t("security.generator.separator")}
        options={WORD_SEPARATORS.map(({ name, character }) => ({
          label: t(`security.generator.separators.${name}`),
          value: character,
        }))}
        value={options.separator}
        onChange={(separator) => onChange({ ...options, separator })}
      />
    </>
  );
}
