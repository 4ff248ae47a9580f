import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from "react-native";

import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { spacing } from "@/theme";

import { AboutSection } from "../components/AboutSection";
import { AppearanceSection } from "../components/AppearanceSection";
import { PlaybackSection } from "../components/PlaybackSection";
import { RecordingSection } from "../components/RecordingSection";
import { StudentsSection } from "../components/StudentsSection";
import { VoiceSection } from "../components/VoiceSection";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen edges={["top", "left", "right"]}>
      <ScrollView ref={scrollViewRef}>
        <TabHeader title={t("settings.title")} />
        <View style={styles.sections}>
          <VoiceSection />
          <RecordingSection />
          <PlaybackSection />
          <StudentsSection />
          <AppearanceSection />
          <AboutSection />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
