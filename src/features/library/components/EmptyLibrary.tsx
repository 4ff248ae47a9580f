import ImageAdd01Icon from "@hugeicons/core-free-icons/ImageAdd01Icon";
import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon";
import SecurityCheckIcon from "@hugeicons/core-free-icons/SecurityCheckIcon";
import Video01Icon from "@hugeicons/core-free-icons/Video01Icon";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import type { IconSource } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";
import { sizes, spacing } from "@/theme";

import { EmptyLibraryIllustration } from "./EmptyLibraryIllustration";

type TipProps = { icon: IconSource; title: string; message: string };

function Tip({ icon, title, message }: TipProps): ReactElement {
  return (
    <View accessible style={styles.tip}>
      <IconBadge icon={icon} size={40} shape="square" />
      <View style={styles.tipText}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}

export function EmptyLibrary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyLibraryIllustration />
      <View style={styles.group}>
        <Text role="heading" variant="title" color="heading" align="center">
          {t("library.empty.title")}
        </Text>
        <Text color="textMuted" align="center">
          {t("library.empty.message")}
        </Text>
      </View>
      <View style={styles.group}>
        <Button
          label={t("library.record")}
          icon={Video01Icon}
          onPress={() => navigation.navigate("Recorder")}
        />
        <Button
          label={t("library.import")}
          icon={ImageAdd01Icon}
          variant="tinted"
          onPress={() => navigation.navigate("ImportVideo")}
        />
      </View>
      <View style={styles.tips}>
        <Tip
          icon={Mic01Icon}
          title={t("library.empty.voiceTitle")}
          message={t("library.empty.voiceMessage")}
        />
        <Tip
          icon={SecurityCheckIcon}
          title={t("library.empty.privacyTitle")}
          message={t("library.empty.privacyMessage")}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    justifyContent: "center",
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxxl,
    paddingHorizontal: spacing.xxl,
  },
  group: { gap: spacing.sm },
  tips: { gap: spacing.md },
  tip: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  tipText: { flex: 1 },
});
