import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";

type ShareSectionProps = { title: string; children: ReactNode };

export function ShareSection({ title, children }: ShareSectionProps): ReactElement {
  return (
    <View>
      <Text role="heading" variant="overline" color="textMuted">
        {title}
      </Text>
      {children}
    </View>
  );
}
