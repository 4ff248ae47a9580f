import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import { Poppins_700Bold } from "@expo-google-fonts/poppins/700Bold";
import { Poppins_800ExtraBold } from "@expo-google-fonts/poppins/800ExtraBold";
import { loadAsync } from "expo-font";

import { fontFamilies } from "./typography";

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamilies.regular]: Poppins_400Regular,
    [fontFamilies.semiBold]: Poppins_600SemiBold,
    [fontFamilies.bold]: Poppins_700Bold,
    [fontFamilies.extraBold]: Poppins_800ExtraBold,
  });
}
