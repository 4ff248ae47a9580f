import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MarkerFilterChips } from "@/components/media/MarkerFilterChips";
import { Banner } from "@/components/ui/Banner";
import { CloseRoute } from "@/components/ui/CloseRoute";
import { Sheet } from "@/components/ui/Sheet";
import { useToast } from "@/components/ui/ToastProvider";
import { useFailureToast } from "@/components/ui/useFailureToast";
import { useSheet } from "@/components/ui/useSheet";
import { filterMarkersByStudent } from "@/domain/marker";
import { copyNotes } from "@/store/exports/shareNotes";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useMarkers } from "@/store/markers/useMarkers";
import { selectStudents } from "@/store/students/studentsSlice";
import { selectVideo } from "@/store/videos/videosSlice";
import { spacing } from "@/theme";

import { ShareOptions } from "../components/ShareOptions";
import { formatMarkerName } from "../exportText";
import { useVideoAvailability } from "../hooks/useVideoAvailability";

export function ShareScreen({
  navigation,
  route,
}: ReactNavigation.ScreenProps<"Share">): ReactElement {
  const { videoId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const reportCopyFailure = useFailureToast("copyNotes", t("sharing.copy.failed"));
  const sheet = useSheet(() => navigation.goBack());
  const video = useAppSelector((state) => selectVideo(state, videoId));
  const availability = useVideoAvailability(videoId);
  const students = useAppSelector(selectStudents);
  const markers = useMarkers(videoId);
  const [studentId, setStudentId] = useState(route.params.studentId ?? null);
  if (!video) return <CloseRoute />;

  const selection = { studentId: studentId ?? undefined };
  const selectedCount = filterMarkersByStudent(markers, studentId).length;

  function copySelectedNotes(): void {
    dispatch(copyNotes({ videoId, selection, formatMarkerName }))
      .then(() =>
        showToast({ message: t("sharing.copy.done", { count: selectedCount }), tone: "success" }),
      )
      .catch(reportCopyFailure);
  }

  return (
    <Sheet controller={sheet} title={t("common.share")}>
      <MarkerFilterChips
        markers={markers}
        students={students}
        selectedStudentId={studentId}
        onSelect={setStudentId}
        style={styles.chips}
      />
      {availability === "available" && markers.length === 0 && (
        <Banner message={t("sharing.noMarkers")} />
      )}
      {availability !== "available" && markers.length > 0 && (
        <Banner tone="warning" message={t(`sharing.noVideo.${availability}`)} />
      )}
      <ShareOptions
        key={studentId}
        video={video}
        selection={selection}
        conditions={{
          hasMarkers: selectedCount > 0,
          hasVideo: availability === "available",
          hasStudentFilter: studentId !== null,
        }}
        onCopy={() => sheet.closeThen(copySelectedNotes)}
        onExport={(request) => sheet.closeThen(() => navigation.navigate("Export", { request }))}
        onOpenNoteFiles={() =>
          sheet.closeThen(() => navigation.navigate("NoteFiles", { videoId, selection }))
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { marginHorizontal: -spacing.xl } });
