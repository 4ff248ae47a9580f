import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { ScreenHeader } from "@/components/ui/ScreenHeader";
import type { Video } from "@/domain/video";
import { formatDateTime } from "@/i18n/formatters";

type PlayerHeaderProps = { video: Video; trailing?: ReactNode };

export function PlayerHeader({ video, trailing }: PlayerHeaderProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ScreenHeader
      title={video.title}
      subtitle={formatDateTime(video.createdAt)}
      onBack={() => navigation.goBack()}
      trailing={trailing}
    />
  );
}
