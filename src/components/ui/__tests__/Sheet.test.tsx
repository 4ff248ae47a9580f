import "@/i18n";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { GestureHandlerRootView, State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { spyOnHardwareBack } from "@test/drivers/hardwareBack";

import { Button } from "../Button";
import { ConfirmSheet } from "../ConfirmSheet";
import { Screen } from "../Screen";
import { Sheet } from "../Sheet";
import { SHEET_CLOSE_DURATION_MS, useSheet } from "../useSheet";

type MenuSheetProps = { onClosed: () => void; onAction: () => void; onDismissRequest?: () => void };

function MenuSheet({ onClosed, onAction, onDismissRequest }: MenuSheetProps) {
  const sheet = useSheet(onClosed);
  return (
    <Sheet controller={sheet} title="Menu" onDismissRequest={onDismissRequest}>
      <Button label="Export" onPress={() => sheet.closeThen(onAction)} />
    </Sheet>
  );
}

async function renderMenuSheet(onDismissRequest?: () => void) {
  const handlers = { onClosed: jest.fn(), onAction: jest.fn() };
  await render(<MenuSheet {...handlers} onDismissRequest={onDismissRequest} />, {
    wrapper: GestureHandlerRootView,
  });
  return handlers;
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressButton(name: string) {
  await fireEvent.press(screen.getByRole("button", { name }));
}

async function pressScrim() {
  await fireEvent.press(screen.getByTestId("sheet-scrim", { includeHiddenElements: true }));
}

async function dragHeader(translationY: number, velocityY = 0) {
  await act(() =>
    fireGestureHandler(getByGestureTestId("sheet-drag"), [
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY, velocityY },
    ]),
  );
  await advanceTime(0);
}

let pressHardwareBack: ReturnType<typeof spyOnHardwareBack>;

const DISMISSALS = [
  ["the Close button", () => pressButton("Close")],
  ["a scrim press", pressScrim],
  ["the hardware back button", () => pressHardwareBack()],
  ["a long drag", () => dragHeader(120)],
  ["a fast drag", () => dragHeader(30, 1500)],
] as const;

beforeEach(() => {
  jest.useFakeTimers();
  pressHardwareBack = spyOnHardwareBack();
});

describe("Sheet", () => {
  it.each(DISMISSALS)("closes on %s", async (_name, dismissSheet) => {
    const { onClosed } = await renderMenuSheet();

    await dismissSheet();
    await advanceTime(SHEET_CLOSE_DURATION_MS);

    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  it.each(DISMISSALS)(
    "calls onDismissRequest instead of closing on %s",
    async (_name, dismissSheet) => {
      const onDismissRequest = jest.fn();
      const { onClosed } = await renderMenuSheet(onDismissRequest);

      await dismissSheet();
      await advanceTime(SHEET_CLOSE_DURATION_MS);

      expect(onDismissRequest).toHaveBeenCalledTimes(1);
      expect(onClosed).not.toHaveBeenCalled();
    },
  );

  it("stays open after a short, slow drag", async () => {
    const { onClosed } = await renderMenuSheet();

    await dragHeader(30);
    await advanceTime(SHEET_CLOSE_DURATION_MS);

    expect(onClosed).not.toHaveBeenCalled();
  });

  it("is hidden from screen readers only while another sheet covers it", async () => {
    const { onClosed, onAction } = await renderMenuSheet();
    const menuSheet = <MenuSheet onClosed={onClosed} onAction={onAction} />;
    const confirmSheet = (
      <ConfirmSheet
        title="Discard?"
        message=""
        confirmLabel="Discard"
        onConfirm={jest.fn()}
        onClosed={jest.fn()}
      />
    );

    await screen.rerender(
      <>
        {menuSheet}
        {confirmSheet}
      </>,
    );
    expect(screen.getByRole("heading")).toHaveTextContent("Discard?");

    await screen.rerender(<>{menuSheet}</>);
    expect(screen.getByRole("heading")).toHaveTextContent("Menu");
  });

  it("does not run an action while it is closing", async () => {
    const { onAction } = await renderMenuSheet();

    await pressButton("Export");
    await advanceTime(SHEET_CLOSE_DURATION_MS - 1);

    expect(onAction).not.toHaveBeenCalled();
  });

  it("runs an action once after a double press", async () => {
    const { onAction } = await renderMenuSheet();

    await pressButton("Export");
    await pressButton("Export");
    await advanceTime(2 * SHEET_CLOSE_DURATION_MS);

    expect(onAction).toHaveBeenCalledTimes(1);
  });

  it("keeps a pending action when the scrim is pressed while closing", async () => {
    const { onAction } = await renderMenuSheet();

    await pressButton("Export");
    await pressScrim();
    await advanceTime(SHEET_CLOSE_DURATION_MS);

    expect(onAction).toHaveBeenCalledTimes(1);
  });
});

describe("a Screen with a sheet beside it", () => {
  function Route({ isSheetOpen }: { isSheetOpen: boolean }) {
    return (
      <GestureHandlerRootView>
        <Screen>
          <Button label="Play" />
        </Screen>
        {isSheetOpen && <MenuSheet onClosed={jest.fn()} onAction={jest.fn()} />}
        <Button label="Undo" />
      </GestureHandlerRootView>
    );
  }

  it("is hidden from screen readers while the sheet is open", async () => {
    await render(<Route isSheetOpen />);

    expect(screen.queryByRole("button", { name: "Play" })).toBeNull();
  });

  it("is accessible again after the sheet has closed", async () => {
    await render(<Route isSheetOpen />);

    await screen.rerender(<Route isSheetOpen={false} />);

    expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
  });

  it("leaves another sibling, such as a toast, accessible", async () => {
    await render(<Route isSheetOpen />);

    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  });
});

describe("ConfirmSheet", () => {
  it.each([
    ["Delete", ["onClosed", "onConfirm"]],
    ["Save to gallery", ["onClosed", "alternative"]],
    ["Cancel", ["onClosed"]],
  ])("responds to %s by calling %j", async (buttonName, expectedCalls) => {
    const calls: string[] = [];
    await render(
      <ConfirmSheet
        title="Delete this video?"
        message="This is the only copy."
        confirmLabel="Delete"
        alternative={{ label: "Save to gallery", onPress: () => calls.push("alternative") }}
        onConfirm={() => calls.push("onConfirm")}
        onClosed={() => calls.push("onClosed")}
      />,
      { wrapper: GestureHandlerRootView },
    );

    await pressButton(buttonName);
    await advanceTime(SHEET_CLOSE_DURATION_MS);

    expect(calls).toEqual(expectedCalls);
  });
});
