import "@/i18n";

import RepeatIcon from "@hugeicons/core-free-icons/RepeatIcon";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Button } from "../Button";
import { Chip } from "../Chip";
import { HapticsProvider } from "../HapticsProvider";
import { IconButton } from "../IconButton";
import { ListRow } from "../ListRow";
import { SearchField } from "../SearchField";
import { Slider } from "../Slider";
import { TextField } from "../TextField";
import { TimeText } from "../TimeText";

beforeEach(() => {
  jest.useFakeTimers();
});

describe("Button", () => {
  it.each([{ disabled: true }, { isBusy: true }])("ignores a press with %j", async (props) => {
    const onPress = jest.fn();
    await render(<Button label="Save" onPress={onPress} {...props} />);

    await fireEvent.press(screen.getByRole("button", { name: "Save" }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe("IconButton", () => {
  it("exposes its label and selected state", async () => {
    await render(<IconButton icon={RepeatIcon} label="Loop" isSelected />);

    expect(screen.getByRole("button", { name: "Loop" })).toBeSelected();
  });
});

describe("Chip", () => {
  it("plays the selection haptic when pressed", async () => {
    const playHaptic = jest.fn();
    await render(
      <HapticsProvider playHaptic={playHaptic}>
        <Chip label="Maya" onPress={jest.fn()} />
      </HapticsProvider>,
    );

    await fireEvent.press(screen.getByRole("button", { name: "Maya" }));

    expect(playHaptic).toHaveBeenCalledWith("selection");
  });
});

describe("ListRow", () => {
  it("gives a screen reader the subtitle of a disabled row", async () => {
    await render(<ListRow title="Highlights" subtitle="No markers" disabled onPress={jest.fn()} />);

    expect(screen.getByHintText("No markers")).toBeDisabled();
  });
});

describe("Slider", () => {
  async function renderSlider(value: number) {
    const onCommit = jest.fn();
    await render(
      <Slider
        label="Gain"
        value={value}
        valueText={`${value}×`}
        minimum={0.5}
        maximum={4}
        step={0.1}
        onCommit={onCommit}
      />,
    );
    return onCommit;
  }

  it.each([
    ["increment", 1.1, 1.2],
    ["decrement", 1.1, 1],
    ["increment", 4, 4],
    ["decrement", 0.5, 0.5],
  ])("commits a screen reader %s from %d as %d", async (actionName, value, expectedValue) => {
    const onCommit = await renderSlider(value);

    await fireEvent(screen.getByRole("adjustable", { name: "Gain" }), "accessibilityAction", {
      nativeEvent: { actionName },
    });

    expect(onCommit).toHaveBeenCalledWith(expectedValue);
  });

  it("rounds a single-precision value from the native slider", async () => {
    const onCommit = await renderSlider(1);

    await fireEvent(
      screen.getByTestId("native-slider", { includeHiddenElements: true }),
      "slidingComplete",
      Math.fround(1.1),
    );

    expect(onCommit).toHaveBeenCalledWith(1.1);
  });
});

describe("TextField", () => {
  it("truncates input to maxCharacters code points", async () => {
    const onChangeText = jest.fn();
    await render(<TextField label="Note" value="" maxCharacters={3} onChangeText={onChangeText} />);

    await fireEvent.changeText(screen.getByLabelText("Note"), "ab💃💃");

    expect(onChangeText).toHaveBeenCalledWith("ab💃");
  });

  it("counts a surrogate pair as one character", async () => {
    await render(
      <TextField
        label="Note"
        value="a💃"
        maxCharacters={2000}
        hasCounter
        onChangeText={jest.fn()}
      />,
    );

    expect(screen.getByText("2 / 2,000")).toBeOnTheScreen();
  });

  it("shows its error as an alert", async () => {
    await render(
      <TextField label="Name" value="" error="Enter a name." onChangeText={jest.fn()} />,
    );

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a name.");
  });

  it("announces its error to a screen reader", async () => {
    const announceSpy = jest.spyOn(AccessibilityInfo, "announceForAccessibility");

    await render(
      <TextField label="Time" value="" error="Enter a time." onChangeText={jest.fn()} />,
    );

    expect(announceSpy).toHaveBeenCalledWith("Enter a time.");
  });
});

describe("SearchField", () => {
  it("clears its text", async () => {
    const onChangeText = jest.fn();
    await render(<SearchField placeholder="Search" value="plié" onChangeText={onChangeText} />);

    await fireEvent.press(screen.getByRole("button", { name: "Clear search" }));

    expect(onChangeText).toHaveBeenCalledWith("");
  });
});

describe("TimeText", () => {
  it("is one element for a screen reader", async () => {
    await render(<TimeText text="01:45" />);

    expect(screen.getByLabelText("01:45")).toBeOnTheScreen();
    expect(screen.queryByText("4")).not.toBeOnTheScreen();
  });
});
