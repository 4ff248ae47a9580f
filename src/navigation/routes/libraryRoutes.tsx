import { Stack } from "../stack";

export type LibraryRouteParams = {
  ImportVideo: undefined;
  RelinkVideo: { videoId: string };
  DeleteVideo: { videoId: string };
};

export const libraryRoutes = <Stack.Group>{null}</Stack.Group>;
