import { useNavigation } from "@react-navigation/native";
import type { VideoPlayer } from "expo-video";
import { useEffect, useEffectEvent, useMemo } from "react";

import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settings/settingsSlice";
import { useLifecycleListener } from "@/store/useLifecycleListener";

import { ignoreCommandsAfterDisconnect } from "../playback/ignoreCommandsAfterDisconnect";
import { createPlaybackController, type PlaybackController } from "../playback/playbackController";

/** Controls `player` at the stored volume, and pauses it on blur and in the background. */
export function usePlayback(
  player: VideoPlayer,
  durationMs: number,
  onFailure: (positionMs: number) => void,
): PlaybackController {
  const navigation = useNavigation();
  const volume = useAppSelector((state) => selectSettings(state).volume);
  const playback = useMemo(
    () => ignoreCommandsAfterDisconnect(createPlaybackController(player, durationMs)),
    [player, durationMs],
  );
  const handleFailure = useEffectEvent(onFailure);

  useEffect(
    () =>
      playback.subscribe(() => {
        const { status, positionMs } = playback.getState();
        if (status === "failed") handleFailure(positionMs);
      }),
    [playback],
  );

  useEffect(() => playback.connect(), [playback]);

  useEffect(() => {
    playback.setVolume(volume);
  }, [playback, volume]);

  useEffect(() => navigation.addListener("blur", playback.pause), [navigation, playback]);

  useLifecycleListener("background", playback.pause);

  return playback;
}
