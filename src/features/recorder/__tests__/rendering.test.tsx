import { act, render } from "@testing-library/react-native";
import { Profiler } from "react";

import { App } from "@/app/App";
import { createFakeServices } from "@test/fakes/fakeServices";
import { advanceTime, pressButton } from "@test/harness/renderApp";

describe("the app during a recording", () => {
  it("does not render for a microphone level or a progress event", async () => {
    const services = await createFakeServices();
    const onRender = jest.fn();
    jest.useFakeTimers();
    await render(
      <Profiler id="app" onRender={onRender}>
        <App services={services} />
      </Profiler>,
    );
    await pressButton("Record");
    await pressButton("Start recording");
    // The second step completes the renders that the first one schedules.
    await advanceTime(2100);
    await advanceTime(200);
    onRender.mockClear();

    // The time text stays at 00:02, and the camera reports its progress at 2.5 s.
    for (const levelDbfs of [-60, -45, -30, -20, -50]) {
      await act(() => services.speechEngine.emitLevel(levelDbfs));
      await advanceTime(100);
    }

    expect(onRender).not.toHaveBeenCalled();
  });
});
