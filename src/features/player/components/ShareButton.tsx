import Share03Icon from "@hugeicons/core-free-icons/Share03Icon";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";

type ShareButtonProps = {
  videoId: string;
  studentId: string | undefined;
  variant: "plain" | "overVideo";
};

export function ShareButton({ videoId, studentId, variant }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={Share03Icon}
      label={t("common.share")}
      variant={variant}
      iconSize={22}
      onPress={() => navigation.navigate("Share", { videoId, studentId })}
    />
  );
}
