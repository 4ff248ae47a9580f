import type { ExportRequest, MarkerSelection } from "@/domain/exportRequest";
import { ExportScreen } from "@/features/sharing/screens/ExportScreen";
import { HighlightsScreen } from "@/features/sharing/screens/HighlightsScreen";
import { NoteFilesScreen } from "@/features/sharing/screens/NoteFilesScreen";
import { ShareScreen } from "@/features/sharing/screens/ShareScreen";

import { sheetOptions, Stack } from "../stack";

export type SharingRouteParams = {
  Share: { videoId: string; studentId?: string };
  Highlights: { videoId: string; markerId: string };
  NoteFiles: { videoId: string; selection: MarkerSelection };
  Export: { request: ExportRequest };
};

export const sharingRoutes = (
  <Stack.Group>
    <Stack.Screen name="Share" component={ShareScreen} options={sheetOptions} />
    <Stack.Screen name="Highlights" component={HighlightsScreen} options={sheetOptions} />
    <Stack.Screen name="NoteFiles" component={NoteFilesScreen} options={sheetOptions} />
    {/* Leaving the screen cancels the export, so a stray swipe must not close it. */}
    <Stack.Screen name="Export" component={ExportScreen} options={{ gestureEnabled: false }} />
  </Stack.Group>
);
