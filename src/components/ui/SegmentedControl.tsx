import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, spacing } from "@/theme";

import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";

export type SegmentedControlProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}

            haptic="selection"
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? "onPrimary" : "text"} numberOfLines={1}>
              {option.label}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: "row",
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 40,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colors.primary },
}));
