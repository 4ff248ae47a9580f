import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";

import {
  createThemedStyles,
  iconSizes,
  MAX_CONTROL_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from "@/theme";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

type SearchFieldProps = Omit<TextInputProps, "value" | "onChangeText" | "placeholder" | "style"> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { value, onChangeText, placeholder } = inputProps;

  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search01Icon} size={iconSizes.md} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        {...inputProps}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon={Cancel01Icon}
          iconSize={iconSizes.md}
          color="textMuted"
          label={t("common.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    height: sizes.touchTarget,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
  },
}));
