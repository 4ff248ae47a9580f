import { RecorderScreen } from "@/features/recorder/screens/RecorderScreen";

import { Stack } from "../stack";

export type RecorderRouteParams = {
  Recorder: undefined;
};

export const recorderRoutes = (
  <Stack.Group>
    {/* The back swipe would compete with the pinch that zooms the camera. */}
    <Stack.Screen
      name="Recorder"
      component={RecorderScreen}
      options={{ animation: "fade", gestureEnabled: false }}
    />
  </Stack.Group>
);
