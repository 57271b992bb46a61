import { isMatch } from "date-fns/isMatch";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { DatePickerProps, QrScannerProps } from "@/services/nativeViews";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Sheet } from "@/ui/Sheet";
import { TextField } from "@/ui/TextField";
import { RADIUS, SPACING } from "@/ui/tokens";

const DATE_FORMAT = "yyyy-MM-dd";

export function FakeDatePicker({ label, value, onSelect, onClose }: DatePickerProps): ReactNode {
  const [text, setText] = useState(value);

  function confirmDate(): void {
    onSelect(text);
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <Card>
        <TextField label="Date (YYYY-MM-DD)" value={text} onChangeText={setText} autoFocus />
      </Card>
      <Button
        label="Set date"
        isDisabled={text.length !== DATE_FORMAT.length || !isMatch(text, DATE_FORMAT)}
        onPress={confirmDate}
      />
    </Sheet>
  );
}

/** Takes the square of the phone's camera preview, so that screens have the same layout in a browser. */
export function FakeQrScanner({ onScan }: QrScannerProps): ReactNode {
  const [text, setText] = useState("");
  return (
    <View style={styles.cameraPreview}>
      <Card>
        <TextField label="QR code content" value={text} onChangeText={setText} isVerbatim />
      </Card>
      <Button label="Simulate scan" variant="secondary" onPress={() => onScan(text)} />
    </View>
  );
}

const styles = StyleSheet.create({
  cameraPreview: {
    aspectRatio: 1,
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: "dimgray",
  },
});
