import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { Divider } from "@/components/ui/Divider";
import { createThemedStyles, radii, spacing } from "@/theme";

import type { SoundChoice } from "../hooks/useHighlights";
import { SoundSwitch } from "./SoundSwitch";

type HighlightsCardProps = {
  sound: SoundChoice;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Groups the Sound switch with `children`, the only export that it affects. */
export function HighlightsCard({ sound, style, children }: HighlightsCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {children}
      <Divider />
      <SoundSwitch {...sound} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: spacing.md, borderRadius: radii.lg, backgroundColor: colors.screen },
}));
