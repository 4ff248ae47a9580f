import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { createThemedStyles, radii } from "@/theme";

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderWidth: 1,
    borderRadius: radii.xl,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
