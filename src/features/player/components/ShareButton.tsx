import Share03Icon from "@hugeicons/core-free-icons/Share03Icon";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";

import { useReview } from "../hooks/useReview";

export function ShareButton({ variant }: { variant: "plain" | "overVideo" }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { video, filter } = useReview();

  return (
    <IconButton
      icon={Share03Icon}
      label={t("player.share")}
      variant={variant}
      iconSize={22}
      onPress={() =>
        navigation.navigate("Share", { videoId: video.id, studentId: filter.student?.id })
      }
    />
  );
}
