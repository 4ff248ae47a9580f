import "@/i18n";

import { act, render, screen } from "@testing-library/react-native";

import { TaskProgress } from "../TaskProgress";

beforeEach(() => {
  jest.useFakeTimers();
});

describe("TaskProgress", () => {
  it("reports progress as a percentage", async () => {
    await render(<TaskProgress title="Exporting" progress={0.62} />);

    expect(screen.getByRole("progressbar", { name: "Exporting" })).toHaveAccessibilityValue({
      now: 62,
    });
    expect(screen.getByText("62%")).toBeOnTheScreen();
  });

  it("shows no estimate before progress has increased", async () => {
    await render(<TaskProgress title="Exporting" progress={0} />);

    await act(() => jest.advanceTimersByTimeAsync(20_000));

    expect(screen.getByText("Working out the time left…")).toBeOnTheScreen();
  });

  it("estimates the time left from the rate of progress", async () => {
    await render(<TaskProgress title="Exporting" progress={0} />);

    await screen.rerender(<TaskProgress title="Exporting" progress={0.1} />);
    await act(() => jest.advanceTimersByTimeAsync(20_000));

    expect(screen.getByText("About 3 min left")).toBeOnTheScreen();
  });
});
