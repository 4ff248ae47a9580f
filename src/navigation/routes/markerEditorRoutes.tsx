import { Stack } from "../stack";

export type MarkerEditorRouteParams = {
  MarkerEditor: { videoId: string; markerId: string };
};

export const markerEditorRoutes = <Stack.Group>{null}</Stack.Group>;
