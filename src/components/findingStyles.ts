import type { LucideIcon } from "lucide-react-native";
import ClockIcon from "lucide-react-native/icons/clock";
import LayersIcon from "lucide-react-native/icons/layers";
import LockOpenIcon from "lucide-react-native/icons/lock-open";
import ShieldAlertIcon from "lucide-react-native/icons/shield-alert";

import type { Finding } from "@/domain/audit/auditReport";
import type { Tone } from "@/ui/tokens";

export const FINDING_STYLES: Record<Finding, { icon: LucideIcon; tone: Tone }> = {
  breached: { icon: ShieldAlertIcon, tone: "danger" },
  reused: { icon: LayersIcon, tone: "warning" },
  weak: { icon: LockOpenIcon, tone: "warning" },
  old: { icon: ClockIcon, tone: "accent" },
};
