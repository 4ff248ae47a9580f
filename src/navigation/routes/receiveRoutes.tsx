import { ReceivePackageScreen } from "@/features/receive/screens/ReceivePackageScreen";
import type { IncomingFile } from "@/store/receive/receivePackage";

import { Stack } from "../stack";

export type ReceiveRouteParams = {
  ReceivePackage: IncomingFile;
};

// Leaving the screen cancels the import, which an accidental swipe must not do.
export const receiveRoutes = (
  <Stack.Screen
    name="ReceivePackage"
    component={ReceivePackageScreen}
    options={{ gestureEnabled: false }}
  />
);
