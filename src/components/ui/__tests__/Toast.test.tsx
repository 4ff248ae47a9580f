import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Button } from "../Button";
import { ToastHost } from "../ToastHost";
import { ToastProvider, useToast } from "../ToastProvider";

function Route({ onUndo }: { onUndo?: () => void }) {
  const showToast = useToast();
  const action = onUndo && { label: "Undo", onPress: onUndo };
  return (
    <>
      <Button label="Delete" onPress={() => showToast({ message: "Marker deleted", action })} />
      <ToastHost />
    </>
  );
}

async function pressButton(name: string) {
  await fireEvent.press(screen.getByRole("button", { name }));
}

async function renderToast(onUndo?: () => void) {
  await render(<Route onUndo={onUndo} />, { wrapper: ToastProvider });
  await pressButton("Delete");
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe("a toast", () => {
  it("is announced to screen readers", async () => {
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");

    await renderToast();

    expect(announce).toHaveBeenCalledWith("Marker deleted");
  });

  it.each([
    [2800, "without", undefined],
    [5000, "with", jest.fn()],
  ])("lasts %i ms %s an action", async (durationMs, _name, onUndo) => {
    await renderToast(onUndo);

    await advanceTime(durationMs - 1);
    expect(screen.getByText("Marker deleted")).toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.queryByText("Marker deleted")).not.toBeOnTheScreen();
  });

  it("gets its full duration when it replaces another", async () => {
    await renderToast();
    await advanceTime(2000);

    await pressButton("Delete");
    await advanceTime(2000);

    expect(screen.getByText("Marker deleted")).toBeOnTheScreen();
  });

  it("runs its action and disappears when the action is pressed", async () => {
    const onUndo = jest.fn();
    await renderToast(onUndo);

    await pressButton("Undo");

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText("Marker deleted")).not.toBeOnTheScreen();
  });

  it("outlives the route that showed it", async () => {
    await renderToast();

    await screen.rerender(<Route key="next" />);

    expect(screen.getByText("Marker deleted")).toBeOnTheScreen();
  });
});
