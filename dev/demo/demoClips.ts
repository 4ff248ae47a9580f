export const DEMO_CLIPS = {
  ballet: { durationMs: 30_000, width: 960, height: 540, frameRate: 30 },
  contemporary: { durationMs: 20_000, width: 960, height: 540, frameRate: 30 },
  jazz: { durationMs: 60_000, width: 960, height: 540, frameRate: 30 },
  portrait: { durationMs: 20_000, width: 540, height: 960, frameRate: 30 },
  street: { durationMs: 10_000, width: 960, height: 540, frameRate: 30 },
};

export type ClipName = keyof typeof DEMO_CLIPS;

export function getClipUrl(clipName: ClipName): string {
  return `/demo/${clipName}.mp4`;
}
