import { Stack } from "../stack";

export type RecorderRouteParams = {
  Recorder: undefined;
};

export const recorderRoutes = <Stack.Group>{null}</Stack.Group>;
