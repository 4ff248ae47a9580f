import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useIsLandscape } from "@/components/ui/useIsLandscape";
import { sizes, spacing } from "@/theme";

type ExportLayoutProps = { preview: ReactNode; footer: ReactNode; children: ReactNode };

/** Places `preview` above `children` in portrait, and beside them in landscape. */
export function ExportLayout({ preview, footer, children }: ExportLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();

  return (
    <View style={styles.row}>
      {isLandscape && <View style={styles.sidePreview}>{preview}</View>}
      <View style={styles.column}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {!isLandscape && <View style={styles.topPreview}>{preview}</View>}
          {children}
        </ScrollView>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
  column: { flex: 1, gap: spacing.md, maxWidth: sizes.maxContentWidth },
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.lg },
  sidePreview: { justifyContent: "center" },
  topPreview: { marginBottom: spacing.sm },
});
