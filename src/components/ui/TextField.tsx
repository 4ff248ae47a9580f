import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";

import { countCharacters, truncateCharacters } from "@/lib/text";
import {
  createThemedStyles,
  MAX_CONTROL_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
  type TextVariant,
} from "@/theme";

import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";
import { useIsLandscape } from "./useIsLandscape";

type TextFieldProps = Omit<TextInputProps, "value" | "onChangeText" | "maxLength" | "style"> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** The limit in code points. Longer input is truncated. */
  maxCharacters?: number;
  hasCounter?: boolean;
  error?: string | null;
  isLabelHidden?: boolean;
  textVariant?: TextVariant;
  align?: "center";
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  value,
  onChangeText,
  maxCharacters = Infinity,
  hasCounter = false,
  error = null,
  isLabelHidden = false,
  textVariant = "bodyLarge",
  align,
  leading,
  trailing,
  multiline,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isLandscape = useIsLandscape();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize, lineHeight } = typography[textVariant];

  // iOS has no live regions, and neither platform announces the `alert` role.
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text variant="label">{label}</Text>
          {hasCounter && (
            <Text variant="caption" color="textMuted">
              {t("common.characterCount", {
                length: countCharacters(value),
                maxLength: maxCharacters,
              })}
            </Text>
          )}
        </View>
      )}
      <View style={styles.inputRow}>
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          {...inputProps}
          multiline={multiline}
          value={value}
          onChangeText={(text) => onChangeText(truncateCharacters(text, maxCharacters))}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontFamily, fontSize, textAlign: align },
            // On iOS, `lineHeight` moves the text of a single-line input off center.
            multiline === true && [styles.multilineInput, { lineHeight }],
            multiline === true && isLandscape && styles.twoLineInput,
            isFocused && styles.focusedInput,
            error !== null && styles.invalidInput,
          ]}
        />
        {trailing}
      </View>
      {error !== null && (
        <Text role="alert" variant="bodySmall" color="dangerText">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  inputRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: 0,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.inputBorder,
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.text,
    includeFontPadding: false,
  },
  multilineInput: {
    minHeight: 120,
    maxHeight: 168,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: "top",
  },
  // A taller input would scroll its caret behind a landscape keyboard.
  twoLineInput: { minHeight: 74, maxHeight: 74 },
  focusedInput: { borderColor: colors.primary },
  invalidInput: { borderColor: colors.danger },
}));
