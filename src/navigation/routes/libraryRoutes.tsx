import { DeleteVideoScreen } from "@/features/library/screens/DeleteVideoScreen";
import { ImportVideoScreen } from "@/features/library/screens/ImportVideoScreen";
import { LibraryMenuScreen } from "@/features/library/screens/LibraryMenuScreen";
import { RelinkVideoScreen } from "@/features/library/screens/RelinkVideoScreen";
import { RenameVideoScreen } from "@/features/library/screens/RenameVideoScreen";
import { VideoMenuScreen } from "@/features/library/screens/VideoMenuScreen";

import { sheetOptions, Stack } from "../stack";

export type LibraryRouteParams = {
  LibraryMenu: undefined;
  ImportVideo: undefined;
  VideoMenu: { videoId: string };
  RenameVideo: { videoId: string };
  RelinkVideo: { videoId: string };
  DeleteVideo: { videoId: string };
};

export const libraryRoutes = (
  <Stack.Group screenOptions={sheetOptions}>
    <Stack.Screen name="LibraryMenu" component={LibraryMenuScreen} />
    <Stack.Screen name="ImportVideo" component={ImportVideoScreen} />
    <Stack.Screen name="VideoMenu" component={VideoMenuScreen} />
    <Stack.Screen name="RenameVideo" component={RenameVideoScreen} />
    <Stack.Screen name="RelinkVideo" component={RelinkVideoScreen} />
    <Stack.Screen name="DeleteVideo" component={DeleteVideoScreen} />
  </Stack.Group>
);
