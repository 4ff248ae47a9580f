import { setTimeout as delay } from "node:timers/promises";

import { setUpTests } from "react-native-reanimated";

import { resetVideoMock } from "@test/mocks/expoVideo";

jest.mock("expo-video", () => jest.requireActual<object>("./mocks/expoVideo"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual<object>("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);
// gesture-handler 3.3 calls getUIRuntimeHolder(), which throws in the JavaScript worklets runtime.
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual<object>("react-native-worklets"),
  getUIRuntimeHolder: () => ({}),
}));

setUpTests();

// Importing Reanimated schedules a real timer, which must fire before the test file ends.
beforeAll(() => delay(1));

beforeEach(resetVideoMock);
