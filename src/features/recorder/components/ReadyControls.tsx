import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import type { RecorderSession } from "@/store/recorder/recorderSession";

import type { CameraOptions } from "../hooks/useCameraOptions";
import { FlipButton, GridButton, ResolutionButton, TorchButton, ZoomButton } from "./CameraButtons";
import { LandscapeLayout, PortraitLayout } from "./ControlLayouts";
import { Notices } from "./Notices";
import { RecordButton } from "./ShutterButtons";

type ReadyControlsProps = {
  session: RecorderSession;
  options: CameraOptions;
  isLandscape: boolean;
};

export function ReadyControls({ session, options, isLandscape }: ReadyControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const Layout = isLandscape ? LandscapeLayout : PortraitLayout;

  return (
    <Layout
      topStart={
        <IconButton
          icon={Cancel01Icon}
          label={t("common.back")}
          variant="overVideo"
          onPress={() => navigation.goBack()}
        />
      }
      topEnd={
        <>
          <ResolutionButton options={options} />
          <GridButton options={options} />
          <TorchButton options={options} />
        </>
      }
      notices={<Notices session={session} resolution={options.resolution} />}
      bottomStart={<ZoomButton options={options} />}
      shutter={<RecordButton session={session} />}
      bottomEnd={<FlipButton options={options} />}
    />
  );
}
