import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon";
import LeftToRightListBulletIcon from "@hugeicons/core-free-icons/LeftToRightListBulletIcon";
import LocationAdd01Icon from "@hugeicons/core-free-icons/LocationAdd01Icon";
import MoreHorizontalIcon from "@hugeicons/core-free-icons/MoreHorizontalIcon";
import VolumeHighIcon from "@hugeicons/core-free-icons/VolumeHighIcon";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import type { EdgeInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import {
  createThemedStyles,
  durations,
  iconSizes,
  MAX_CONTROL_FONT_SCALE,
  radii,
  shadows,
  sizes,
  spacing,
} from "@/theme";

import type { LandscapeOverlay } from "../hooks/useLandscapeOverlay";
import { useReview } from "../hooks/useReview";
import { formatMarkerCount } from "../markerText";
import { LANDSCAPE_BAR_HEIGHT, LANDSCAPE_PANEL_WIDTH } from "../panelPlacement";
import { ReviewTools } from "./ReviewTools";
import { ShareButton } from "./ShareButton";
import { StageBadges } from "./StageBadges";
import { Timeline } from "./Timeline";
import { TransportControls } from "./TransportControls";
import { VolumeControl } from "./VolumeControl";

const BAR_BUTTON_SIZE = 48;
const POPOVER_WIDTH = 360;

type LandscapeControlsProps = {
  overlay: LandscapeOverlay;
  margins: EdgeInsets;
  banner: ReactNode;
  onOpenList: () => void;
};

export function LandscapeControls({
  overlay,
  margins,
  banner,
  onOpenList,
}: LandscapeControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { video, allMarkers, filter, addMarkerAtPosition } = useReview();
  const { isVisible, popover, togglePopover } = overlay;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: durations.normalMs }),
  }));

  /** Observes each touch on a control without becoming its responder. */
  function observeTouch(): boolean {
    overlay.restartHideDelay();
    return false;
  }

  return (
    <>
      <Animated.View
        aria-hidden={!isVisible}
        style={[styles.controls, margins, !isVisible && styles.hidden, fadeStyle]}
        onStartShouldSetResponderCapture={observeTouch}
      >
        <View style={[styles.titleRow, !isVisible && styles.hidden]}>
          <IconButton
            icon={ArrowLeft01Icon}
            label={t("common.back")}
            variant="overVideo"
            onPress={() => navigation.goBack()}
          />
          <View style={styles.titlePill}>
            <Text
              role="heading"
              variant="subtitle"
              color="onStage"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {video.title}
            </Text>
          </View>
        </View>
        <StageBadges areToolsHidden />
        <View style={styles.banner}>{banner}</View>

        <View style={styles.buttonColumn}>
          <ShareButton videoId={video.id} studentId={filter.student?.id} variant="overVideo" />
          <IconButton
            icon={LeftToRightListBulletIcon}
            label={formatMarkerCount(filter.markers.length, allMarkers.length, t)}
            variant="overVideo"
            onPress={onOpenList}
          />
          <IconButton
            icon={VolumeHighIcon}
            label={t("player.sound")}
            variant="overVideo"
            isSelected={popover === "volume"}
            onPress={() => togglePopover("volume")}
          />
          <IconButton
            icon={MoreHorizontalIcon}
            label={t("player.tools.label")}
            variant="overVideo"
            isSelected={popover === "tools"}
            onPress={() => togglePopover("tools")}
          />
        </View>
        {popover && (
          <View style={styles.popover}>
            {popover === "tools" ? <ReviewTools /> : <VolumeControl />}
          </View>
        )}

        <View style={styles.bar}>
          <TransportControls playButtonSize={BAR_BUTTON_SIZE} />
          <Timeline style={styles.timeline} />
          <IconButton
            icon={LocationAdd01Icon}
            label={t("common.addMarker")}
            variant="marker"
            size={BAR_BUTTON_SIZE}
            iconSize={iconSizes.xl}
            haptic="light"
            onPress={addMarkerAtPosition}
          />
        </View>
      </Animated.View>
      {/* A screen reader cannot tap the frame, so it gets a button in the bar's position. */}
      {!isVisible && (
        <ScalePressable
          aria-label={t("player.showControls")}
          style={styles.showButton}
          onPress={overlay.handleStageTap}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => {
  const columnWidth = sizes.touchTarget + spacing.md;
  const panelClearance = columnWidth + LANDSCAPE_PANEL_WIDTH + spacing.sm;
  return {
    controls: { position: "absolute", gap: spacing.sm, pointerEvents: "box-none" },
    hidden: { pointerEvents: "none" },
    titleRow: {
      flexDirection: "row",
      gap: spacing.sm,
      marginRight: panelClearance,
      pointerEvents: "box-none",
    },
    titlePill: {
      flexShrink: 1,
      justifyContent: "center",
      paddingHorizontal: spacing.lg,
      borderRadius: radii.pill,
      backgroundColor: colors.stagePill,
    },
    banner: { marginRight: panelClearance },
    buttonColumn: { position: "absolute", top: 0, right: 0, gap: spacing.sm },
    popover: {
      position: "absolute",
      right: columnWidth,
      bottom: LANDSCAPE_BAR_HEIGHT + spacing.sm,
      width: POPOVER_WIDTH,
      padding: spacing.sm,
      borderWidth: 1,
      borderRadius: radii.xl,
      borderColor: colors.controlFill,
      backgroundColor: colors.dock,
      boxShadow: shadows.lg,
    },
    bar: {
      position: "absolute",
      right: 0,
      bottom: 0,
      left: 0,
      flexDirection: "row",
      alignItems: "center",
      height: LANDSCAPE_BAR_HEIGHT,
      paddingLeft: spacing.sm,
      paddingRight: spacing.md,
      borderRadius: radii.xl,
      backgroundColor: colors.stagePanel,
    },
    timeline: { flex: 1, marginRight: spacing.sm, marginBottom: spacing.xs },
    showButton: {
      position: "absolute",
      right: 0,
      bottom: 0,
      left: 0,
      height: LANDSCAPE_BAR_HEIGHT,
    },
  };
});
