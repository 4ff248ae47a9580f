import type { Drawing, DrawingColor, DrawingTool, Shape } from "@/domain/drawing";
import type { MarkerSource } from "@/domain/marker";
import type { VideoOrigin } from "@/domain/video";

import type { ClipName } from "./demoClips";

export type DemoMarker = { timeMs: number; source: MarkerSource; note: string; drawing?: Drawing };

export type DemoVideo = {
  clipName: ClipName;
  /** `{weekday}` is replaced with the weekday of the video's date. */
  title: string;
  origin: VideoOrigin;
  daysAgo: number;
  startTime: { hour: number; minute: number };
  markers: DemoMarker[];
};

export const DEMO_STUDENT_NAMES = ["Maya", "Jonah", "Priya", "Elise", "Amara", "Leo"];

function buildShape(tool: DrawingTool, color: DrawingColor, ...points: [number, number][]): Shape {
  return { tool, color, points: points.map(([x, y]) => ({ x, y })) };
}

export const DEMO_VIDEOS: DemoVideo[] = [
  {
    clipName: "jazz",
    title: "{weekday} jazz",
    origin: "recorded",
    daysAgo: 0,
    startTime: { hour: 18, minute: 0 },
    markers: [
      { timeMs: 4200, source: "voice", note: "Knees soft on landing" },
      {
        timeMs: 10_000,
        source: "voice",
        note: "Maya, top arm is late. Reach through the fingertips.",
        drawing: [
          buildShape("circle", "red", [0.418, 0.36], [0.465, 0.36]),
          buildShape("arrow", "red", [0.392, 0.26], [0.355, 0.13]),
        ],
      },
      { timeMs: 14_600, source: "tap", note: "" },
      { timeMs: 18_300, source: "voice", note: "Jonah, shoulders down when the arms open" },
      {
        timeMs: 24_000,
        source: "voice",
        note: "Maya, sit deeper in the plié, knees over toes",
        drawing: [buildShape("angle", "yellow", [0.525, 0.66], [0.592, 0.75], [0.587, 0.885])],
      },
      { timeMs: 30_400, source: "voice", note: "Priya, lovely line here" },
      { timeMs: 38_100, source: "tap", note: "Everyone lands on five, not after it" },
      { timeMs: 42_500, source: "voice", note: "Jonah and Priya, eyes to the corner" },
      { timeMs: 48_200, source: "voice", note: "Jonah, much better arms" },
      { timeMs: 55_700, source: "playback", note: "Start from this phrase next week" },
    ],
  },
  {
    clipName: "ballet",
    title: "Grade 5 ballet",
    origin: "recorded",
    daysAgo: 1,
    startTime: { hour: 16, minute: 30 },
    markers: [
      { timeMs: 2100, source: "voice", note: "Amara, retiré up to the knee" },
      {
        timeMs: 10_000,
        source: "voice",
        note: "Elise, nearly at ninety. Lift out of the supporting hip.",
        drawing: [buildShape("angle", "yellow", [0.11, 0.605], [0.3, 0.55], [0.305, 0.86])],
      },
      { timeMs: 14_200, source: "tap", note: "Stretch the back foot in the jeté" },
      { timeMs: 21_800, source: "voice", note: "Elise and Amara, beautifully together" },
      { timeMs: 26_300, source: "voice", note: "Finish through demi-plié, heels down" },
    ],
  },
  {
    clipName: "portrait",
    title: "Priya’s festival solo",
    origin: "recorded",
    daysAgo: 2,
    startTime: { hour: 17, minute: 15 },
    markers: [
      { timeMs: 2000, source: "voice", note: "Priya, hold the balance one more count" },
      { timeMs: 8400, source: "voice", note: "Priya, breathe before the reach" },
      { timeMs: 16_000, source: "tap", note: "Best jump so far" },
    ],
  },
  {
    clipName: "contemporary",
    title: "Amara’s audition",
    origin: "received",
    daysAgo: 5,
    startTime: { hour: 11, minute: 0 },
    markers: [
      {
        timeMs: 6000,
        source: "imported",
        note: "Amara, one long diagonal from shoulder to toe",
        drawing: [buildShape("line", "green", [0.455, 0.42], [0.675, 0.745])],
      },
      { timeMs: 12_300, source: "imported", note: "Let the weight drop before you travel" },
      { timeMs: 18_000, source: "imported", note: "Stay still until the music ends" },
    ],
  },
  {
    clipName: "street",
    title: "Street showcase",
    origin: "imported",
    daysAgo: 19,
    startTime: { hour: 19, minute: 30 },
    markers: [
      { timeMs: 3900, source: "playback", note: "Leo, half a beat early on the lunge" },
      { timeMs: 7800, source: "playback", note: "Back row, close the gap" },
    ],
  },
];
