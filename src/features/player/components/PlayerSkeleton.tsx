import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { useIsLandscape } from "@/components/ui/useIsLandscape";
import { radii, sizes, spacing } from "@/theme";

const FRAME_ASPECT_RATIO = 16 / 9;
const PANEL_HEIGHT = 100;
const TRANSPORT_BUTTON_SIZES = [36, 36, 60, 36, 36];

export function PlayerSkeleton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const isPortrait = !useIsLandscape();

  return (
    <Screen background="stage">
      <ScreenHeader title="" onBack={() => navigation.goBack()} />
      <View accessible aria-busy aria-label={t("player.loading")} style={styles.stage}>
        <Skeleton height={width / FRAME_ASPECT_RATIO} radius={0} />
        {isPortrait && (
          <Skeleton
            width={width - 2 * spacing.lg}
            height={PANEL_HEIGHT}
            radius={radii.lg}
            style={styles.panel}
          />
        )}
      </View>
      <View style={styles.dock}>
        <Skeleton height={spacing.xs} />
        <View style={styles.transport}>
          {TRANSPORT_BUTTON_SIZES.map((size, index) => (
            <Skeleton key={index} width={size} height={size} radius={radii.pill} />
          ))}
        </View>
        {isPortrait && <Skeleton height={sizes.control} radius={radii.md} />}
        {isPortrait && <Skeleton height={sizes.control} radius={radii.lg} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "center", gap: spacing.lg, overflow: "hidden" },
  panel: { alignSelf: "center" },
  dock: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.xxl },
  transport: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
