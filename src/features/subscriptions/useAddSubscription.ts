import { useAppNavigation } from "@/hooks/useAppNavigation";
import { usePlanLimitGuard } from "@/hooks/usePlanLimit";

/** Returns a function that opens the editor for a new subscription, or the upgrade sheet at the free limit. */
export function useAddSubscription(): (linkedEntryId?: string) => void {
  const navigation = useAppNavigation();
  const guardPlanLimit = usePlanLimitGuard("subscription");
  return (linkedEntryId) =>
    guardPlanLimit(() =>
      navigation.navigate("SubscriptionEditor", linkedEntryId ? { linkedEntryId } : undefined),
    );
}
