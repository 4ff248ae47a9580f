import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { Text } from "@/components/ui/Text";
import { findCurrentMarker } from "@/domain/markerNavigation";
import { createThemedStyles, radii, shadows, spacing, typography } from "@/theme";

import { usePanelDrag } from "../hooks/usePanelDrag";
import { usePlaybackSelector, useReview } from "../hooks/useReview";
import { getNoteOrPlaceholder, hasNote } from "../markerText";
import type { PanelPlacement } from "../panelPlacement";
import { NotesPanelHeader } from "./NotesPanelHeader";
import { NotesPanelHint } from "./NotesPanelHint";

// The partial line shows that a longer note scrolls.
const MAX_NOTE_HEIGHT = 3.7 * typography.note.lineHeight;

type NotesPanelProps = {
  placement: PanelPlacement;
  /** Hides the panel without losing its position or its collapsed state. */
  isHidden: boolean;
};

export function NotesPanel({ placement, isHidden }: NotesPanelProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { filter } = useReview();
  const marker = usePlaybackSelector((state) => findCurrentMarker(filter.markers, state));
  // A hint that covers the frame is shown only until the user starts watching.
  const isHintVisible = usePlaybackSelector(
    ({ positionMs, status }) =>
      !placement.isOverFrame || (positionMs === 0 && status !== "playing"),
  );
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [isNoteScrollable, setIsNoteScrollable] = useState(false);
  const drag = usePanelDrag({ ...placement, isBodyDraggable: !isNoteScrollable });
  if (isHidden || (!marker && (isCollapsed || !isHintVisible))) return null;

  // The detectors are inside the transformed view: on a phone each is a native view whose bounds
  // would not follow the transform of its child.
  return (
    <Animated.View
      testID="notes-panel"
      style={[styles.panel, !isCollapsed && { width: placement.width }, drag.style]}
      onLayout={drag.onLayout}
    >
      <GestureDetector gesture={drag.headerGesture}>
        <View collapsable={false}>
          {marker ? (
            <NotesPanelHeader
              marker={marker}
              isCollapsed={isCollapsed}
              onToggleCollapsed={() => setIsCollapsed(!isCollapsed)}
            />
          ) : (
            <NotesPanelHint firstMarker={filter.markers[0]} />
          )}
        </View>
      </GestureDetector>
      {marker && !isCollapsed && (
        <GestureDetector gesture={drag.bodyGesture}>
          <View collapsable={false} style={styles.body}>
            <ScrollView
              key={marker.id}
              testID="note-scroll-view"
              style={styles.noteScrollView}
              scrollEnabled={isNoteScrollable}
              indicatorStyle="white"
              persistentScrollbar
              onContentSizeChange={(_width, height) =>
                setIsNoteScrollable(height > MAX_NOTE_HEIGHT)
              }
            >
              <Text
                variant="note"
                color={hasNote(marker) ? "onStage" : "onStageMuted"}
                style={styles.note}
              >
                {getNoteOrPlaceholder(marker, t)}
              </Text>
            </ScrollView>
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    position: "absolute",
    top: 0,
    left: 0,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.stageBorder,
    backgroundColor: colors.stagePanel,
    boxShadow: shadows.lg,
  },
  body: { marginTop: -spacing.xs },
  noteScrollView: { maxHeight: MAX_NOTE_HEIGHT },
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
