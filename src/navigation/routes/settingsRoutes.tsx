import { Stack } from "../stack";

export type SettingsRouteParams = {
  StudentEditor: { studentId?: string };
};

export const settingsRoutes = <Stack.Group>{null}</Stack.Group>;
