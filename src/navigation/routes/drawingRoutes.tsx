import { Stack } from "../stack";

export type DrawingRouteParams = {
  Drawing: { videoId: string; markerId: string };
};

export const drawingRoutes = <Stack.Group>{null}</Stack.Group>;
