import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, type ScrollViewInstance } from "react-native";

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
      <TabHeader title={t("settings.title")} />
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <VoiceSection />
        <RecordingSection />
        <PlaybackSection />
        <StudentsSection />
        <AppearanceSection />
        <AboutSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
