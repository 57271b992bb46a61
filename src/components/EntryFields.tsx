import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import ExternalLinkIcon from "lucide-react-native/icons/external-link";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { parseAppUrl } from "@/domain/autofill/appUrl";
import { formatCardNumber } from "@/domain/entries/card";
import type { Entry } from "@/domain/entries/entry";
import {
  getClipboardValue,
  getFieldValue,
  isSecretField,
  listTextFieldNames,
  type TextFieldName,
} from "@/domain/entries/entryFields";
import { isIsoDate } from "@/domain/isoDate";
import { getDisplayHost, parseSiteUrl } from "@/domain/siteUrl";
import { useCopySecret } from "@/hooks/useCopySecret";
import { useDateFormat } from "@/hooks/useDateFormat";
import { Card } from "@/ui/Card";
import { FieldRow } from "@/ui/FieldRow";
import { IconButton } from "@/ui/IconButton";
import { useToast } from "@/ui/toast";

function TextFieldRow({ entry, name }: { entry: Entry; name: TextFieldName }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const copySecret = useCopySecret();
  const [now] = useState(Date.now);
  const label = t(`entries.fields.${name}`);
  const value = getFieldValue(entry, name);

  function formatValue(): string {
    if (name === "cardNumber") return formatCardNumber(value);
    return name === "birthDate" && isIsoDate(value) ? formatDate(value) : value;
  }

  function formatPasswordAge(): string {
    // The password that an entry was created or imported with can be of any age.
    if (entry.passwordChangedAt === entry.createdAt)
      return t("entries.passwordAge.added", { date: formatDate(entry.createdAt) });
    const dayCount = differenceInCalendarDays(now, entry.passwordChangedAt);
    return dayCount > 0 ? t("entries.passwordAge.days", { count: dayCount }) : t("entries.passwordAge.today");
  }

  return (
    <FieldRow
      label={label}
      value={formatValue()}
      hint={name === "password" ? formatPasswordAge() : undefined}
      isSecret={isSecretField(name)}
      onCopy={() => copySecret(label, getClipboardValue(entry, name))}
    />
  );
}

function UrlRow({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const copySecret = useCopySecret();
  const app = parseAppUrl(url);
  if (app) return <FieldRow label={t("entries.fields.app")} value={app.packageName} />;

  const site = parseSiteUrl(url);
  const label = t("entries.fields.urls");
  const openButton = site && (
    <IconButton
      variant="plain"
      icon={ExternalLinkIcon}
      label={t("entries.openSite", { site: getDisplayHost(site) })}
      onPress={() => void Linking.openURL(site.href).catch(() => showToast(t("entries.openSiteFailed")))}
    />
  );
  return (
    <FieldRow
      label={label}
      value={url}
      maxLineCount={2}
      trailing={openButton}
      onCopy={() => copySecret(label, url)}
    />
  );
}

/** The filled fields of `entry` as read-only cards. The parent spaces them. */
export function EntryFields({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const copySecret = useCopySecret();
  const fieldNames = listTextFieldNames(entry).filter((name) => getFieldValue(entry, name) !== "");

  function renderCopyableRow(label: string, value: string, isSecret: boolean, key?: string): ReactNode {
    return (
      <FieldRow
        key={key}
        label={label}
        value={value}
        isSecret={isSecret}
        onCopy={() => copySecret(label, value)}
      />
    );
  }

  return (
    <>
      {fieldNames.length + entry.urls.length > 0 && (
        <Card>
          {fieldNames.map((name) => (
            <TextFieldRow key={name} entry={entry} name={name} />
          ))}
          {entry.urls.map((url, index) => (
            <UrlRow key={index} url={url} />
          ))}
        </Card>
      )}
      {entry.customFields.length > 0 && (
        <Card>
          {entry.customFields.map(({ name, value, isHidden }, index) =>
            renderCopyableRow(
              name || t("entries.fields.unnamed", { number: index + 1 }),
              value,
              isHidden,
              `${index}:${name}`,
            ),
          )}
        </Card>
      )}
      {entry.notes !== "" && <Card>{renderCopyableRow(t("entries.fields.notes"), entry.notes, false)}</Card>}
    </>
  );
}
