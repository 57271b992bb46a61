import CloudIcon from "lucide-react-native/icons/cloud";
import FileSpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import InfinityIcon from "lucide-react-native/icons/infinity";
import MegaphoneOffIcon from "lucide-react-native/icons/megaphone-off";

export const BENEFIT_ICONS = {
  unlimited: InfinityIcon,
  sync: CloudIcon,
  export: FileSpreadsheetIcon,
  noAds: MegaphoneOffIcon,
};
