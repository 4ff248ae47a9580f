import { MarkerEditorScreen } from "@/features/marker-editor/screens/MarkerEditorScreen";

import { sheetOptions, Stack } from "../stack";

export type MarkerEditorRouteParams = {
  MarkerEditor: { videoId: string; markerId: string };
};

export const markerEditorRoutes = (
  <Stack.Screen name="MarkerEditor" component={MarkerEditorScreen} options={sheetOptions} />
);
