import Location01Icon from "@hugeicons/core-free-icons/Location01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import { useAppSelector } from "@/store/hooks";
import { selectMarkers } from "@/store/markers/markersSlice";
import { createThemedStyles, radii, spacing } from "@/theme";

export const MARK_BUTTON_SIZE = 100;

type MarkButtonProps = { videoId: string; onPress: () => void };

export function MarkButton({ videoId, onPress }: MarkButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const markerCount = useAppSelector((state) => selectMarkers(state, videoId).length);

  return (
    <ScalePressable
      aria-label={t("common.addMarker")}
      aria-valuetext={t("common.markerCount", { count: markerCount })}
      onPress={onPress}
      style={styles.halo}
    >
      <View style={styles.disc}>
        <Icon icon={Location01Icon} size={32} color="onMarker" />
        <Text variant="label" color="onMarker">
          {t("recorder.controls.mark")}
        </Text>
      </View>
      {markerCount > 0 && (
        <View style={styles.badge}>
          <Text variant="label" color="onStage">
            {markerCount}
          </Text>
        </View>
      )}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  halo: {
    width: MARK_BUTTON_SIZE,
    height: MARK_BUTTON_SIZE,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.markerHalo,
  },
  disc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.marker,
  },
  badge: {
    position: "absolute",
    top: spacing.xxs,
    right: spacing.xxs,
    alignItems: "center",
    justifyContent: "center",
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.stageSolid,
  },
}));
