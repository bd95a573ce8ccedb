import { radius, space, TOUCH_TARGET } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Tappable, Text, themedStyles } from "@/components/ui";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { steps, type Step } from "./form-values";

export function StepTabs({
  current,
  onSelect,
}: {
  current: Step;
  onSelect: (step: Step) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {steps.map((step, index) => (
        <Tappable
          key={step}
          role="tab"
          aria-label={text.steps[step]}
          aria-selected={step === current}
          onPress={() => onSelect(step)}
          style={styles.tab}
        >
          <View
            style={[
              styles.bar,
              index <= steps.indexOf(current) && styles.reached,
            ]}
          />
          <Text variant="label" color={step === current ? "accent" : "muted"}>
            {text.steps[step]}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tabs: {
    flexDirection: "row",
    gap: space.sm,
    marginTop: -space.sm,
    marginBottom: -space.xs,
  },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingTop: space.md,
    gap: space.xs + 2,
  },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
