import { useCallback, useEffect, useState } from "react";

import { listPlans, type Plan } from "@/domain/premiumPlans";
import { useServices } from "@/hooks/appContext";

/** `plans` is null while loading, and empty when the store is unreachable or sells neither plan. */
export function usePlans(): { plans: Plan[] | null; reloadPlans: () => void } {
  const { billing } = useServices();
  const [plans, setPlans] = useState<Plan[] | null>(null);

  const loadPlans = useCallback(() => {
    billing.getProducts().then(
      (products) => setPlans(listPlans(products)),
      () => setPlans([]),
    );
  }, [billing]);

  useEffect(loadPlans, [loadPlans]);

  return {
    plans,
    reloadPlans() {
      setPlans(null);
      loadPlans();
    },
  };
}
