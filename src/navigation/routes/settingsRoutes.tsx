import { StudentEditorScreen } from "@/features/settings/screens/StudentEditorScreen";

import { sheetOptions, Stack } from "../stack";

export type SettingsRouteParams = {
  /** Without `studentId` the editor adds a student. */
  StudentEditor: { studentId?: string };
};

export const settingsRoutes = (
  <Stack.Screen name="StudentEditor" component={StudentEditorScreen} options={sheetOptions} />
);
