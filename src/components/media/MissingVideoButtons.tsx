import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";

type MissingVideoButtonsProps = { videoId: string; isCompact?: boolean };

export function MissingVideoButtons({
  videoId,
  isCompact = false,
}: MissingVideoButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const size = isCompact ? "medium" : "large";

  return (
    <ButtonRow>
      <Button
        label={t("common.remove")}
        variant="outline"
        size={size}
        onPress={() => navigation.navigate("DeleteVideo", { videoId })}
      />
      <Button
        label={t("library.availability.relink")}
        variant={isCompact ? "tinted" : "filled"}
        size={size}
        onPress={() => navigation.navigate("RelinkVideo", { videoId })}
      />
    </ButtonRow>
  );
}
