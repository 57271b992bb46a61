import { useTranslation } from "react-i18next";

import type { SubscriptionErrorCode } from "@/domain/subscriptions/subscriptionSchema";

export function useErrorTranslation(): (errorCode: string) => string {
  const { t } = useTranslation();
  return (errorCode) => t(`subscriptions.errors.${errorCode as SubscriptionErrorCode}`);
}
