import { colorsByScheme, darkColors, type ColorName } from "../palette";

type Rgb = [red: number, green: number, blue: number];
type ColorPair = [foreground: ColorName, background: ColorName];

// WCAG 2.2 level AA, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const WHITE: Rgb = [1, 1, 1];

/** Composites `hexColor`, which is `#rrggbb` or `#rrggbbaa`, over `backdrop`. */
function compositeColor(backdrop: Rgb, hexColor: string): Rgb {
  const parseChannel = (index: number) =>
    parseInt(hexColor.padEnd(9, "f").slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
  const alpha = parseChannel(3);
  const blendChannel = (index: 0 | 1 | 2) =>
    parseChannel(index) * alpha + backdrop[index] * (1 - alpha);
  return [blendChannel(0), blendChannel(1), blendChannel(2)];
}

function computeLuminance([red, green, blue]: Rgb): number {
  const linearizeChannel = (value: number) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** `backgroundLayers` are ordered from bottom to top, over white. */
function computeContrast(foreground: string, ...backgroundLayers: string[]): number {
  const background = backgroundLayers.reduce(compositeColor, WHITE);
  const luminances = [background, compositeColor(background, foreground)].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]): ColorPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS: ColorPair[] = [
  ...combineColors(
    ["text", "heading", "textSecondary", "textMuted", "primary"],
    ["screen", "card", "surfaceMuted", "tabBar", "primaryTint", "controlFill"],
  ),
  ...combineColors(["danger", "dangerText", "warningText", "successText"], ["screen", "card"]),
  ...combineColors(["onPrimary"], ["primary", "danger"]),
  ...combineColors(["onInverse", "inversePrimary"], ["inverse"]),
  ...combineColors(["onRecordCard", "onRecordCardMuted"], ["recordCard"]),
  ["infoText", "infoTint"],
  ["successText", "successTint"],
  ["warningText", "warningTint"],
  ["dangerText", "dangerTint"],
  ["onMarker", "marker"],
];

const GRAPHIC_PAIRS = combineColors(["inputBorder", "controlMuted", "accent", "success"], ["card"]);

const STAGE_TEXT_PAIRS: ColorPair[] = [
  ...combineColors(
    ["onStage", "onStageMuted", "text", "marker"],
    ["stage", "dock", "stagePill", "stagePanel"],
  ),
  ...combineColors(["heading", "textMuted", "primary"], ["stage", "dock", "stagePanel"]),
  ["stageSolid", "onStage"],
];

describe("computeContrast", () => {
  it.each([
    ["#000000", 21],
    ["#767676", 4.54],
    ["#00000000", 1],
  ])("matches the reference ratio of %s on white", (foreground, expectedRatio) => {
    expect(computeContrast(foreground, "#ffffff")).toBeCloseTo(expectedRatio);
  });
});

describe.each(Object.entries(colorsByScheme))("%s scheme", (_scheme, colors) => {
  it.each(TEXT_PAIRS)("has text contrast for %s on %s", (foreground, background) => {
    const contrast = computeContrast(colors[foreground], colors.card, colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(GRAPHIC_PAIRS)("has graphic contrast for %s on %s", (foreground, background) => {
    const contrast = computeContrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

describe("stage colors over a white video frame", () => {
  it.each(STAGE_TEXT_PAIRS)("have text contrast for %s on %s", (foreground, background) => {
    const contrast = computeContrast(darkColors[foreground], darkColors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it("have graphic contrast for the listening icon", () => {
    const contrast = computeContrast(darkColors.listening, darkColors.stagePill);

    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
