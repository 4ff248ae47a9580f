import { DrawingScreen } from "@/features/drawing/screens/DrawingScreen";

import { Stack } from "../stack";

export type DrawingRouteParams = {
  Drawing: { videoId: string; markerId: string };
};

// The swipe-back gesture of iOS would take a stroke that moves to the right.
export const drawingRoutes = (
  <Stack.Screen
    name="Drawing"
    component={DrawingScreen}
    options={{ animation: "fade", gestureEnabled: false }}
  />
);
