import type { VideoSource, VideoViewProps } from "expo-video";
import { type ReactElement, useEffect, useState } from "react";
import { Platform, View } from "react-native";

import { type MockVideoOptions, MockVideoPlayer } from "./expoVideoPlayer";

let options: Partial<MockVideoOptions> = {};
let players: MockVideoPlayer[] = [];

/** Sets the options of the players that are created afterwards. */
export function configureVideoMock(changes: Partial<MockVideoOptions>): void {
  options = { ...options, ...changes };
}

export function resetVideoMock(): void {
  options = {};
  players = [];
}

/** Returns the players that have not been released, oldest first. */
export function getOpenVideoPlayers(): MockVideoPlayer[] {
  return players.filter((player) => !player.isReleased);
}

/** Returns the newest player that has not been released. */
export function getVideoPlayer(): MockVideoPlayer {
  const player = getOpenVideoPlayers().at(-1);
  if (!player) throw new Error(`No open VideoPlayer; ${players.length} created and released`);
  return player;
}

export function createVideoPlayer(source: VideoSource): MockVideoPlayer {
  const player = new MockVideoPlayer(source, Platform.OS, options);
  players.push(player);
  return player;
}

export function useVideoPlayer(
  uri: string | null,
  setUpPlayer?: (player: MockVideoPlayer) => void,
): MockVideoPlayer {
  const [player] = useState(() => {
    const createdPlayer = createVideoPlayer(uri);
    setUpPlayer?.(createdPlayer);
    return createdPlayer;
  });

  useEffect(() => {
    if (player.uri !== uri) void player.replaceAsync(uri);
  }, [player, uri]);

  // The library releases the player in a microtask, after the cleanup of the caller's effects.
  useEffect(
    () => () => {
      void Promise.resolve().then(() => {
        player.release();
      });
    },
    [player],
  );

  return player;
}

export function VideoView({ style }: VideoViewProps): ReactElement {
  return <View testID="video-view" style={style} />;
}
