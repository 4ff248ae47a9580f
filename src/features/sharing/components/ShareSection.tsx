import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";

export function ShareSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View>
      <Text role="heading" variant="overline" color="textMuted">
        {title}
      </Text>
      {children}
    </View>
  );
}
