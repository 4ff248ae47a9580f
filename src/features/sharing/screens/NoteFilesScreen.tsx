import Globe02Icon from "@hugeicons/core-free-icons/Globe02Icon";
import GridTableIcon from "@hugeicons/core-free-icons/GridTableIcon";
import SubtitleIcon from "@hugeicons/core-free-icons/SubtitleIcon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { IconSource } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useToast } from "@/components/ui/ToastProvider";
import { useSheet } from "@/components/ui/useSheet";
import { getErrorCode } from "@/lib/CodedError";
import { logError } from "@/lib/logError";
import { NOTE_FILE_FORMATS, shareNoteFile, type NoteFileFormat } from "@/store/exports/shareNotes";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectStudents } from "@/store/students/studentsSlice";

import { formatMarkerName } from "../exportText";

const FORMAT_ICONS: Record<NoteFileFormat, IconSource> = {
  srt: SubtitleIcon,
  vtt: Globe02Icon,
  csv: GridTableIcon,
};

export function NoteFilesScreen({
  navigation,
  route,
}: ReactNavigation.ScreenProps<"NoteFiles">): ReactElement {
  const { videoId, selection } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const sheet = useSheet(() => navigation.goBack());
  const student = useAppSelector(selectStudents).find(({ id }) => id === selection.studentId);
  const [isSharing, setIsSharing] = useState(false);

  // iOS presents the system share from this route's modal, and would dismiss the two together.
  async function shareFormat(format: NoteFileFormat): Promise<void> {
    setIsSharing(true);
    try {
      await dispatch(shareNoteFile(format, { videoId, selection, formatMarkerName }));
      sheet.close();
    } catch (error) {
      const isOutOfSpace = getErrorCode(error, ["insufficientSpace", "storageFull"]) !== "unknown";
      if (!isOutOfSpace) logError("shareNoteFile", error);
      showToast({
        message: t(isOutOfSpace ? "sharing.noteFiles.noSpace" : "sharing.noteFiles.failed"),
        tone: "error",
      });
      setIsSharing(false);
    }
  }

  return (
    <Sheet
      controller={sheet}
      title={
        student
          ? t("sharing.noteFiles.titleForStudent", { name: student.name })
          : t("sharing.noteFiles.title")
      }
    >
      <View>
        {NOTE_FILE_FORMATS.map((format) => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`sharing.noteFiles.${format}.title`)}
            subtitle={t(`sharing.noteFiles.${format}.subtitle`)}
            hasChevron
            disabled={isSharing}
            onPress={() => void shareFormat(format)}
          />
        ))}
      </View>
    </Sheet>
  );
}
