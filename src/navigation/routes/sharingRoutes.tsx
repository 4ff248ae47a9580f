import { Stack } from "../stack";

export type SharingRouteParams = {
  Share: { videoId: string; studentId?: string };
  Highlights: { videoId: string; studentId?: string; markerId?: string };
};

export const sharingRoutes = <Stack.Group>{null}</Stack.Group>;
