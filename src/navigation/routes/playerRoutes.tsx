import { Stack } from "../stack";

export type PlayerRouteParams = {
  Player: { videoId: string; markerId?: string; studentId?: string };
};

export const playerRoutes = <Stack.Group>{null}</Stack.Group>;
