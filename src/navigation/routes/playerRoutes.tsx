import { PlayerScreen } from "@/features/player/screens/PlayerScreen";

import { Stack } from "../stack";

export type PlayerRouteParams = {
  Player: { videoId: string; markerId?: string; studentId?: string };
};

// The iOS back swipe would capture a drag of the timeline, the notes panel or a zoomed frame.
export const playerRoutes = (
  <Stack.Screen name="Player" component={PlayerScreen} options={{ gestureEnabled: false }} />
);
