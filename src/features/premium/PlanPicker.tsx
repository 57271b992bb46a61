import CircleIcon from "lucide-react-native/icons/circle";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { calculateYearlySavingPercent, type Plan } from "@/domain/premiumPlans";
import { Badge } from "@/ui/Badge";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { RADIUS, SPACING } from "@/ui/tokens";
import { Touchable } from "@/ui/Touchable";

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
}

function PlanOption({
  plan,
  plans,
  selectedPlan,
  isDisabled,
  onSelect,
}: PlanPickerProps & { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSelected = plan.period === selectedPlan.period;
  const savingPercent = plan.period === "yearly" ? calculateYearlySavingPercent(plans) : 0;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(plan)}
      style={[
        styles.option,
        { backgroundColor: colors.card, borderColor: isSelected ? colors.primary : colors.card },
      ]}
    >
      <Icon
        icon={isSelected ? CircleCheckIcon : CircleIcon}
        color={isSelected ? "text" : "control"}
        size={22}
      />
      <View style={styles.labels}>
        <View style={styles.name}>
          <Text>{t(`premium.plans.${plan.period}.name`)}</Text>
          {savingPercent > 0 && (
            <Badge tone="success" label={t("premium.plans.saving", { percent: savingPercent })} />
          )}
        </View>
        <Text variant="strong">{t(`premium.plans.${plan.period}.price`, { price: plan.displayPrice })}</Text>
      </View>
    </Touchable>
  );
}

export function PlanPicker(props: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const { plans, selectedPlan } = props;
  return (
    <View style={styles.column}>
      <View role="radiogroup" aria-label={t("premium.plans.label")} style={styles.column}>
        {plans.map((plan) => (
          <PlanOption key={plan.period} plan={plan} {...props} />
        ))}
      </View>
      <Text variant="secondary" style={styles.renewalTerms}>
        {t(`premium.plans.${selectedPlan.period}.renewal`, { price: selectedPlan.displayPrice })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  labels: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.md },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  renewalTerms: { paddingHorizontal: SPACING.lg },
});
