export interface DatePickerProps {
  label: string;
  /** ISO calendar date. */
  value: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}

export interface QrScannerProps {
  /** Called for every camera frame that holds a QR code, so one code can arrive many times. */
  onScan: (text: string) => void;
}
