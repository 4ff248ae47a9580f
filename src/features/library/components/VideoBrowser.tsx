import UserIcon from "@hugeicons/core-free-icons/UserIcon";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StudentFilterChips } from "@/components/media/StudentFilterChips";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { SearchFilter } from "@/domain/search";
import { useAppSelector } from "@/store/hooks";
import { selectStudents } from "@/store/students/studentsSlice";
import { spacing } from "@/theme";

import { useMatchRows } from "../hooks/useMatchRows";
import type { PagedRows } from "../libraryRows";
import { CaptureActions } from "./CaptureActions";
import { LibraryList } from "./LibraryList";
import { SearchButton } from "./SearchButton";

type VideoBrowserProps = { videoRows: PagedRows; onSearch: () => void };

/** Lists the videos, or the notes of the selected student. */
export function VideoBrowser({ videoRows, onSearch }: VideoBrowserProps): ReactElement {
  const { t } = useTranslation();
  const students = useAppSelector(selectStudents);
  const [selectedStudentId, setSelectedStudentId] = useState<string | null>(null);
  const student = students.find(({ id }) => id === selectedStudentId);
  const filter = useMemo(
    (): SearchFilter | null => (student ? { type: "student", studentId: student.id } : null),
    [student],
  );
  const studentRows = useMatchRows(filter);

  return (
    <LibraryList
      pagedRows={student ? studentRows : videoRows}
      header={
        <View style={styles.header}>
          <CaptureActions />
          <SearchButton onPress={onSearch} />
          <StudentFilterChips
            students={students}
            selectedStudentId={student?.id ?? null}
            onSelect={setSelectedStudentId}
          />
        </View>
      }
      emptyState={
        student && (
          <EmptyState
            icon={UserIcon}
            title={t("library.search.noStudentNotesTitle", { name: student.name })}
            message={t("library.search.noStudentNotesMessage")}
          >
            <Button
              label={t("library.search.showAll")}
              variant="tinted"
              onPress={() => setSelectedStudentId(null)}
            />
          </EmptyState>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
