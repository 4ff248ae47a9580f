import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from "react-native-reanimated";

import { Text } from "@/components/ui/Text";
import { applyGain, getThresholdDbfs, type DetectionSettings } from "@/domain/voiceLevel";
import {
  createThemedStyles,
  durations,
  MAX_CONTROL_FONT_SCALE,
  radii,
  spacing,
  useTheme,
} from "@/theme";

import { formatLevel, getSegmentIndex, SEGMENT_COUNT } from "../levelMeterScale";
import { LevelReadout } from "./LevelReadout";

type LevelMeterProps = DetectionSettings & {
  /** The level before gain. */
  levelDbfs: SharedValue<number>;
  isActive: boolean;
};

type SegmentProps = { index: number; levelIndex: DerivedValue<number>; isAboveThreshold: boolean };

function Segment({ index, levelIndex, isAboveThreshold }: SegmentProps): ReactElement {
  const styles = useStyles();
  const { success, primarySoft, track } = useTheme().colors;
  const activeColor = isAboveThreshold ? success : primarySoft;
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: index <= levelIndex.get() ? activeColor : track,
  }));

  return <Animated.View style={[styles.segment, colorStyle]} />;
}

/** The bar shows the level after `micGain`; the mark shows the threshold of `sensitivity`. */
export function LevelMeter({
  levelDbfs,
  isActive,
  micGain,
  sensitivity,
}: LevelMeterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const thresholdDbfs = getThresholdDbfs(sensitivity);
  const thresholdIndex = getSegmentIndex(thresholdDbfs);
  const thresholdOffset = `${(thresholdIndex / SEGMENT_COUNT) * 100}%` as const;

  const levelIndex = useDerivedValue(() => {
    const index = isActive ? getSegmentIndex(applyGain(levelDbfs.get(), micGain)) : -1;
    return withTiming(index, { duration: durations.fastMs });
  });

  return (
    <View style={styles.meter}>
      <View aria-hidden style={styles.bar}>
        {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
          <Segment
            key={index}
            index={index}
            levelIndex={levelIndex}
            isAboveThreshold={index >= thresholdIndex}
          />
        ))}
        <View style={[styles.thresholdMark, { left: thresholdOffset }]} />
      </View>
      <View style={styles.captions}>
        <View style={{ width: thresholdOffset }} />
        <Text
          aria-label={t("settings.meter.thresholdLabel", { level: formatLevel(thresholdDbfs) })}
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.thresholdCaption}
        >
          {t("settings.meter.threshold")}
        </Text>
        {isActive ? (
          <LevelReadout levelDbfs={levelDbfs} micGain={micGain} sensitivity={sensitivity} />
        ) : (
          <Text variant="captionStrong" color="textMuted">
            {t("settings.meter.off")}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { gap: spacing.sm, paddingTop: spacing.xs },
  bar: { flexDirection: "row", height: 22 },
  segment: { flex: 1, marginHorizontal: 1.5, borderRadius: radii.pill },
  thresholdMark: {
    position: "absolute",
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: 2,
    marginLeft: -1,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  captions: { flexDirection: "row" },
  thresholdCaption: { flex: 1 },
}));
