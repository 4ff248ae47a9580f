import LeftToRightListBulletIcon from "@hugeicons/core-free-icons/LeftToRightListBulletIcon";
import LocationAdd01Icon from "@hugeicons/core-free-icons/LocationAdd01Icon";
import SlidersHorizontalIcon from "@hugeicons/core-free-icons/SlidersHorizontalIcon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";

import { useReview } from "../hooks/useReview";
import { formatMarkerCount } from "../markerText";
import { TRACK_INSET } from "../timelineMetrics";
import { ReviewTools } from "./ReviewTools";
import { Timeline } from "./Timeline";
import { TransportControls } from "./TransportControls";
import { VolumeControl } from "./VolumeControl";

const PLAY_BUTTON_SIZE = 60;

type PortraitDockProps = {
  /** Collapses the tool and volume rows behind one button. */
  isCompact: boolean;
  onOpenList: () => void;
};

export function PortraitDock({ isCompact, onOpenList }: PortraitDockProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { allMarkers, filter, addMarkerAtPosition } = useReview();
  const [areToolsExpanded, setAreToolsExpanded] = useState(false);
  const markerCountText = formatMarkerCount(filter.markers.length, allMarkers.length, t);
  const buttonSize = isCompact ? "medium" : "large";

  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <Timeline style={styles.timeline} />
      <TransportControls
        playButtonSize={isCompact ? sizes.control : PLAY_BUTTON_SIZE}
        buttonStyle={styles.transportButton}
      />
      {(!isCompact || areToolsExpanded) && (
        <ReviewTools>
          <VolumeControl />
        </ReviewTools>
      )}
      <View style={[styles.actions, isCompact && styles.compactActions]}>
        {isCompact && (
          <IconButton
            icon={SlidersHorizontalIcon}
            label={t("player.tools.label")}
            variant="neutral"
            isSelected={areToolsExpanded}
            onPress={() => setAreToolsExpanded(!areToolsExpanded)}
          />
        )}
        <Button
          label={
            filter.student
              ? t("player.filter.shortCount", {
                  shownCount: filter.markers.length,
                  total: allMarkers.length,
                })
              : markerCountText
          }
          aria-label={markerCountText}
          icon={isCompact ? undefined : LeftToRightListBulletIcon}
          variant={filter.student ? "tinted" : "neutral"}
          size={buttonSize}
          style={styles.action}
          onPress={onOpenList}
        />
        <Button
          label={t("common.addMarker")}
          icon={isCompact ? undefined : LocationAdd01Icon}
          variant="marker"
          size={buttonSize}
          haptic="light"
          style={styles.action}
          onPress={addMarkerAtPosition}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dock: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.dock,
  },
  timeline: { marginHorizontal: -TRACK_INSET, marginBottom: spacing.xs },
  transportButton: { flex: 1 },
  actions: { flexDirection: "row", gap: spacing.sm },
  compactActions: { marginTop: spacing.xs },
  action: { flex: 1, paddingHorizontal: spacing.sm },
}));
