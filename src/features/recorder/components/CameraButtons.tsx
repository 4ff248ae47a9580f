import CameraRotated01Icon from "@hugeicons/core-free-icons/CameraRotated01Icon";
import FlashIcon from "@hugeicons/core-free-icons/FlashIcon";
import FlashOffIcon from "@hugeicons/core-free-icons/FlashOffIcon";
import GridIcon from "@hugeicons/core-free-icons/GridIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import { useAppSelector } from "@/store/hooks";
import { selectIsCameraBusy } from "@/store/recorder/recorderSlice";
import { createThemedStyles, iconSizes, radii, sizes, spacing } from "@/theme";

import type { CameraOptions } from "../hooks/useCameraOptions";
import { useZoomFactor } from "../hooks/useZoomFactor";

const LARGE_BUTTON_SIZE = 48;
const TAP_ZOOM_FACTOR = 2;

type CameraButtonProps = { options: CameraOptions };

export function TorchButton({ options }: CameraButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (!options.hasTorch) return null;
  return (
    <IconButton
      icon={options.isTorchOn ? FlashIcon : FlashOffIcon}
      label={t("recorder.controls.torch")}
      variant="overVideo"
      haptic="selection"
      isSelected={options.isTorchOn}
      onPress={options.toggleTorch}
    />
  );
}

export function GridButton({ options }: CameraButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={GridIcon}
      label={t("recorder.controls.grid")}
      variant="overVideo"
      haptic="selection"
      isSelected={options.isGridOn}
      onPress={options.toggleGrid}
    />
  );
}

export function FlipButton({ options }: CameraButtonProps): ReactElement {
  const { t } = useTranslation();
  const isCameraBusy = useAppSelector(selectIsCameraBusy);
  return (
    <IconButton
      icon={CameraRotated01Icon}
      iconSize={iconSizes.xl}
      size={LARGE_BUTTON_SIZE}
      label={t("recorder.controls.flip")}
      variant="overVideo"
      haptic="selection"
      disabled={isCameraBusy}
      onPress={options.flipCamera}
    />
  );
}

export function ResolutionButton({ options }: CameraButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCameraBusy = useAppSelector(selectIsCameraBusy);
  const resolution = t(`recorder.resolutions.${options.resolution}`);
  return (
    <ScalePressable
      aria-label={t("recorder.controls.resolution", { resolution })}
      haptic="selection"
      disabled={isCameraBusy}
      onPress={options.cycleResolution}
      style={[styles.textButton, styles.resolution]}
    >
      <Text variant="label" color="onStage">
        {resolution}
      </Text>
    </ScalePressable>
  );
}

/** Shows the zoom factor. A press is the alternative to a pinch: it zooms in, or back to 1x. */
export function ZoomButton({ options }: CameraButtonProps): ReactElement {
  const { zoomFactor, maxZoomFactor } = options;
  const { t } = useTranslation();
  const styles = useStyles();
  const currentFactor = useZoomFactor(zoomFactor, 1);
  const nextFactor = currentFactor > 1 ? 1 : Math.min(TAP_ZOOM_FACTOR, maxZoomFactor);
  const factor = currentFactor.toFixed(1);
  return (
    <ScalePressable
      aria-label={t("recorder.controls.zoom", { factor })}
      haptic="selection"
      onPress={() => zoomFactor.set(nextFactor)}
      style={[styles.textButton, styles.zoom]}
    >
      <Text variant="label" color="onStage">
        {t("recorder.controls.zoomFactor", { factor })}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  textButton: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.stagePill,
  },
  resolution: { minWidth: 70, height: sizes.touchTarget, paddingHorizontal: spacing.md },
  zoom: { minWidth: LARGE_BUTTON_SIZE, height: LARGE_BUTTON_SIZE, paddingHorizontal: spacing.xs },
}));
