import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/**
 * Consumes Android's back button unless another route covers the caller's.
 * Among several callers, the one that mounted last receives the event.
 */
export function useHardwareBack(onBack: () => void): void {
  const navigation = use(NavigationContext);

  const handleBackPress = useEffectEvent(() => {
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
