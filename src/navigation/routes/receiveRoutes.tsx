import { Stack } from "../stack";

export type ReceiveRouteParams = {
  ReceivePackage: { uri: string };
};

export const receiveRoutes = <Stack.Group>{null}</Stack.Group>;
