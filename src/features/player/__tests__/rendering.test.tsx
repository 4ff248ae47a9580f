import { screen } from "@testing-library/react-native";

import { openPlayer } from "@test/drivers/player";
import { layOutTimeline } from "@test/drivers/timeline";
import { advanceTime, pressButton } from "@test/harness/renderApp";

function getAllElements() {
  return screen.container.queryAll(() => true);
}

/** A component that renders gives each of its host elements a new props object. */
async function findRenderedElements(durationMs: number) {
  const propsByElement = new Map(getAllElements().map((element) => [element, element.props]));
  await advanceTime(durationMs);
  return getAllElements().filter((element) => element.props !== propsByElement.get(element));
}

describe("rendering during playback", () => {
  beforeEach(async () => {
    await openPlayer();
    await layOutTimeline();
    await pressButton("Next marker");
    await pressButton("Next marker");
    // The tab navigator renders once more, on a timer, after the launch.
    await advanceTime(1000);
    await pressButton("Play");
  });

  it("renders nothing but the time text until the current marker changes", async () => {
    const renderedElements = await findRenderedElements(9900);

    const timeText = screen.getByLabelText("00:29.9");
    const timeElements = [
      screen.getByLabelText("Timeline"),
      timeText.parent,
      timeText,
      ...timeText.children,
    ];
    expect(renderedElements.map((element) => timeElements.indexOf(element))).toEqual([
      ...timeElements.keys(),
    ]);
  });

  it("renders the notes panel, but not the video, when the current marker changes", async () => {
    const testIds = (await findRenderedElements(10_000)).map(({ props }) => String(props.testID));

    expect(testIds).toContain("notes-panel");
    expect(testIds).not.toContain("video-view");
  });
});

describe("opening a 90-minute class", () => {
  async function countElements(markerCount: number) {
    const durationMs = 5_400_000;
    const markers = Array.from({ length: markerCount }, (_, index) => ({
      timeMs: (index * durationMs) / markerCount,
    }));
    await openPlayer({ video: { durationMs, markers } });
    await layOutTimeline();
    const elementCount = getAllElements().length;
    await screen.unmount();
    return elementCount;
  }

  it("creates as many views for 600 markers as for 60", async () => {
    expect(await countElements(600)).toBe(await countElements(60));
  });
});
