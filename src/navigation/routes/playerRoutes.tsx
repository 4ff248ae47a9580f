import { PlayerScreen } from "@/features/player/screens/PlayerScreen";

import { Stack } from "../stack";

export type PlayerRouteParams = {
  Player: { videoId: string; markerId?: string; studentId?: string };
};

export const playerRoutes = <Stack.Screen name="Player" component={PlayerScreen} />;
