import { type ComponentRef, type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { Text } from "@/components/ui/Text";
import { useAppSelector } from "@/store/hooks";
import { selectLiveNote } from "@/store/recorder/recorderSlice";
import { createThemedStyles, radii, spacing, typography } from "@/theme";

import { StagePanel } from "./StagePanel";

const WAVE_BAR_HEIGHTS = [6, 12, 18, 10, 14];
const MAX_LINE_COUNT = 2;

function WindowProgress({ windowMs }: { windowMs: number }): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  useEffect(() => {
    // The bar is a timer, not a decoration, so it also runs with reduced motion.
    const timing = { duration: windowMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    progress.set(withTiming(1, timing));
  }, [progress, windowMs]);

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

/** Shows the last lines of the note that is being dictated, and the elapsed part of its window. */
export function NoteBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const liveNote = useAppSelector(selectLiveNote);
  if (!liveNote) return null;

  const maxHeight = MAX_LINE_COUNT * typography.note.lineHeight * fontScale;
  return (
    <StagePanel style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.wave}>
          {WAVE_BAR_HEIGHTS.map((height) => (
            <View key={height} style={[styles.waveBar, { height }]} />
          ))}
        </View>
        <Text variant="label" color="marker">
          {t("recorder.note.listening")}
        </Text>
      </View>
      <ScrollView
        ref={scrollViewRef}
        showsVerticalScrollIndicator={false}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
        style={{ maxHeight }}
      >
        {liveNote.text === "" ? (
          <Text variant="bodyLarge" color="onStageMuted">
            {t("recorder.note.placeholder")}
          </Text>
        ) : (
          <Text variant="note" color="onStage">
            {liveNote.text}
          </Text>
        )}
      </ScrollView>
      <WindowProgress key={liveNote.startedAtMs} windowMs={liveNote.windowMs} />
    </StagePanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: 6 },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wave: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  waveBar: { width: 3, borderRadius: radii.pill, backgroundColor: colors.marker },
  track: {
    height: 3,
    marginTop: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.stageTrack,
    overflow: "hidden",
  },
  fill: { flex: 1, backgroundColor: colors.marker, transformOrigin: "left" },
}));
