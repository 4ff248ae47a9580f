import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/**
 * Closes a route whose video or marker was deleted while the route was opening.
 * An empty transparent route would block every touch.
 */
export function CloseRoute(): null {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return null;
}
