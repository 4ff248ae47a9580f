import {
  StackActions,
  useNavigation,
  useNavigationState,
  usePreventRemoveContext,
} from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import { useAppSelector, useServices } from "@/store/hooks";
import { selectIsRecording } from "@/store/recorder/recorderSlice";

/** Routes that hold typed input or a running task. */
const UNINTERRUPTIBLE_ROUTES = new Set<string>([
  "Drawing",
  "ImportVideo",
  "MarkerEditor",
  "ReceivePackage",
  "RelinkVideo",
  "RenameVideo",
  "StudentEditor",
] satisfies (keyof ReactNavigation.RootParamList)[]);

type StackState = { routes: readonly { name: string; params?: object }[] } | undefined;

function hasUninterruptibleRoute(state: StackState): boolean {
  return state?.routes.some(({ name }) => UNINTERRUPTIBLE_ROUTES.has(name)) ?? false;
}

function isReceiving(state: StackState, uri: string): boolean {
  const params = state?.routes.find(({ name }) => name === "ReceivePackage")?.params ?? {};
  return "uri" in params && params.uri === uri;
}

/**
 * Opens each file from another app directly above the tabs. While closing the open screens would
 * lose work, files wait in a queue. Call it from the first screen of the root stack.
 */
export function useIncomingPackages(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { incomingFiles } = useServices();
  const queuedUris = useRef(new Set<string>());

  const isRecording = useAppSelector(selectIsRecording);
  const { preventedRoutes } = usePreventRemoveContext();
  const isRemovalPrevented = Object.values(preventedRoutes).some((route) => route.preventRemove);
  const isBusy = useNavigationState(hasUninterruptibleRoute) || isRecording || isRemovalPrevented;

  const openFile = useEffectEvent((uri: string) => {
    queuedUris.current.delete(uri);
    navigation.dispatch(StackActions.popTo("Tabs"));
    navigation.navigate("ReceivePackage", { uri, isDelivered: true });
  });

  const handleDelivery = useEffectEvent((uri: string) => {
    // Two files can arrive between renders, so `isBusy` can be older than the navigation state.
    const state = navigation.getState();
    if (isReceiving(state, uri)) return;

    if (isBusy || hasUninterruptibleRoute(state)) {
      queuedUris.current.add(uri);
      showToast({ message: t("receive.queued") });
    } else {
      openFile(uri);
    }
  });

  useEffect(() => incomingFiles.subscribe((uri) => handleDelivery(uri)), [incomingFiles]);

  useEffect(() => {
    const [nextUri] = queuedUris.current;
    if (!isBusy && nextUri !== undefined) openFile(nextUri);
  }, [isBusy]);
}
