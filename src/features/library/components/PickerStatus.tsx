import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconBadge } from "@/components/ui/IconBadge";
import { createThemedStyles, radii, sizes, useTheme } from "@/theme";

import type { VideoPicker } from "../hooks/useVideoPicker";
import { SheetMessage } from "./SheetMessage";

type PickerStatusProps = { picker: VideoPicker; onCancel: () => void };

export function PickerStatus({ picker, onCancel }: PickerStatusProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  if (picker.failureCode === null) {
    return (
      <>
        <SheetMessage
          graphic={<ActivityIndicator color={colors.primary} style={styles.indicator} />}
          title={t("library.picker.busy")}
          message={t("library.picker.busyHint")}
        />
        <Button label={t("common.cancel")} variant="outline" onPress={onCancel} />
      </>
    );
  }

  return (
    <>
      <SheetMessage
        graphic={<IconBadge icon={Alert02Icon} tone="danger" />}
        title={t(`library.picker.errors.${picker.failureCode}.title`)}
        message={t(`library.picker.errors.${picker.failureCode}.message`)}
      />
      <Button label={t("library.picker.chooseAgain")} onPress={picker.pickAgain} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
