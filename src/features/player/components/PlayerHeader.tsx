import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ui/ScreenHeader";
import type { Video } from "@/domain/video";
import { formatDateTime } from "@/i18n/formatters";

import { ShareButton } from "./ShareButton";

type PlayerHeaderProps = { video: Video; studentId?: string };

export function PlayerHeader({ video, studentId }: PlayerHeaderProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ScreenHeader
      title={video.title}
      subtitle={formatDateTime(video.createdAt)}
      onBack={() => navigation.goBack()}
      trailing={<ShareButton videoId={video.id} studentId={studentId} variant="plain" />}
    />
  );
}
