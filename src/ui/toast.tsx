import { createContext, type ReactNode, use, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { createStore, type StoreApi } from "zustand";

import type { ButtonAction } from "./Button";

interface Toast {
  message: string;
  action?: ButtonAction;
}

interface ToastState {
  toast: Toast | null;
  /** A modal covers the root's host, so each has its own. Only the last one mounted shows the toast. */
  hostIds: string[];
  /** Raises the toast above the floating button, so that a tap meant for that button never hits Undo. */
  hasFloatingButton: boolean;
  /** Replaces the current toast. */
  showToast: (message: string, action?: ButtonAction) => void;
  hideToast: () => void;
}

function createToastStore(): StoreApi<ToastState> {
  return createStore((setState) => ({
    toast: null,
    hostIds: [],
    hasFloatingButton: false,
    showToast(message, action) {
      setState({ toast: { message, action } });
      AccessibilityInfo.announceForAccessibility(message);
    },
    hideToast: () => setState({ toast: null }),
  }));
}

export const ToastContext = createContext(createToastStore());

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createToastStore);
  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToast(): Pick<ToastState, "showToast" | "hideToast"> {
  return use(ToastContext).getInitialState();
}
