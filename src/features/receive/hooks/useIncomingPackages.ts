import { StackActions, useNavigation, useNavigationState } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import { logError } from "@/lib/logError";
import { hasActiveExportJob } from "@/store/exports/hasActiveExportJob";
import { useAppDispatch, useAppSelector, useServices } from "@/store/hooks";
import { selectIsRecording } from "@/store/recorder/recorderSlice";

type RouteName = keyof ReactNavigation.RootParamList;
type StackState = { routes: readonly { name: string; params?: object }[] } | undefined;

/** Routes that hold unsaved input or a running task for as long as they are open. */
const UNINTERRUPTIBLE_ROUTES: readonly RouteName[] = [
  "Drawing",
  "ImportVideo",
  "MarkerEditor",
  "ReceivePackage",
  "RelinkVideo",
  "RenameVideo",
  "StudentEditor",
];

function hasRoute(state: StackState, names: readonly string[]): boolean {
  return state?.routes.some(({ name }) => names.includes(name)) ?? false;
}

function isReceiving(state: StackState, uri: string): boolean {
  const params = state?.routes.find(({ name }) => name === "ReceivePackage")?.params ?? {};
  return "uri" in params && params.uri === uri;
}

/**
 * Opens each file from another app directly above the tabs. While closing the open screens would
 * lose work, files wait in a queue. Call it from the Tabs route, which is always mounted.
 */
export function useIncomingPackages(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { incomingFiles } = useServices();
  const queuedUrisRef = useRef(new Set<string>());

  const isRecording = useAppSelector(selectIsRecording);
  // A file that arrived during an export also waits until the user has left the export's result.
  const isQueueBlocked = useNavigationState((state) =>
    hasRoute(state, [...UNINTERRUPTIBLE_ROUTES, "Export"]),
  );

  const openFile = useEffectEvent((uri: string) => {
    queuedUrisRef.current.delete(uri);
    navigation.dispatch(StackActions.popTo("Tabs"));
    navigation.navigate("ReceivePackage", { uri, isDelivered: true });
  });

  const handleDelivery = useEffectEvent((uri: string, isExporting: boolean) => {
    const state = navigation.getState();
    if (isReceiving(state, uri)) return;

    if (isRecording || isExporting || hasRoute(state, UNINTERRUPTIBLE_ROUTES)) {
      queuedUrisRef.current.add(uri);
      showToast({ message: t("receive.queued") });
    } else {
      openFile(uri);
    }
  });

  useEffect(
    () =>
      incomingFiles.subscribe((uri) => {
        dispatch(hasActiveExportJob())
          .then((isExporting) => handleDelivery(uri, isExporting))
          .catch((error: unknown) => logError("handleDelivery", error));
      }),
    [dispatch, incomingFiles],
  );

  useEffect(() => {
    const [nextUri] = queuedUrisRef.current;
    if (nextUri !== undefined && !isRecording && !isQueueBlocked) openFile(nextUri);
  }, [isQueueBlocked, isRecording]);
}
