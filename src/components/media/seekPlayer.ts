import type { VideoPlayer } from "expo-video";

export function seekPlayer(player: Pick<VideoPlayer, "currentTime">, timeMs: number): void {
  player.currentTime = timeMs / 1000;
}
