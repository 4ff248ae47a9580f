import { useNavigation } from "@react-navigation/native";
import type { VideoPlayer } from "expo-video";
import { useEffect, useEffectEvent, useMemo } from "react";

import { useAppSelector, useServices } from "@/store/hooks";
import { selectSettings } from "@/store/settings/settingsSlice";

import { ignoreCommandsAfterDisconnect } from "../playback/ignoreCommandsAfterDisconnect";
import { createPlaybackController, type PlaybackController } from "../playback/playbackController";

/** Controls `player` at the stored volume, and pauses it when the Player is not in front. */
export function usePlayback(
  player: VideoPlayer,
  durationMs: number,
  onFailure: (positionMs: number) => void,
): PlaybackController {
  const navigation = useNavigation();
  const { device } = useServices();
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

  useEffect(
    () =>
      device.subscribeToLifecycle((state) => {
        if (state === "background") playback.pause();
      }),
    [device, playback],
  );

  return playback;
}
