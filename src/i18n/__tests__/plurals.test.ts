import { i18n } from "..";

describe("plurals without Intl.PluralRules, as on Hermes", () => {
  it.each([
    [0, "0 markers"],
    [1, "1 marker"],
    [2000, "2,000 markers"],
  ])("formats a count of %i as %s", (count, expected) => {
    const pluralRules = jest.spyOn(Intl, "PluralRules").mockImplementation(() => {
      throw new TypeError("Intl.PluralRules is not a constructor");
    });

    expect(i18n.t("common.markerCount", { count })).toBe(expected);
    expect(pluralRules).toHaveBeenCalled();
  });
});
