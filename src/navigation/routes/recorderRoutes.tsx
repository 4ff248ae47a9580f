import { RecorderScreen } from "@/features/recorder/screens/RecorderScreen";

import { Stack } from "../stack";

export type RecorderRouteParams = {
  Recorder: undefined;
};

// The iOS back swipe would compete with the pinch that zooms the camera.
export const recorderRoutes = (
  <Stack.Screen
    name="Recorder"
    component={RecorderScreen}
    options={{ animation: "fade", gestureEnabled: false }}
  />
);
