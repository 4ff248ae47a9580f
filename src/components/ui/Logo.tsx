import { useId, type ReactElement } from "react";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { logoColors } from "@/theme/palette";

const PIN_PATH =
  "M512 186c-128 0-226 98-226 222 0 132 128 246 196 302a47 47 0 0 0 60 0c68-56 196-170 196-302 " +
  "0-124-98-222-226-222zM446 336c0-19 20-30 36-21l124 74c16 9 16 32 0 41l-124 74c-16 9-36-2-36-21z";

/** The geometry of `assets/logo.svg`, with rounded corners. */
export function Logo({ size = 34 }: { size?: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={logoColors.gradientStart} />
          <Stop offset="1" stopColor={logoColors.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width={1024} height={1024} rx={260} fill={`url(#${gradientId})`} />
      <Path d="M218 794H806" stroke={logoColors.track} strokeWidth={44} strokeLinecap="round" />
      <Path d="M218 794H512" stroke={logoColors.progress} strokeWidth={44} strokeLinecap="round" />
      <Path d={PIN_PATH} fill={logoColors.pin} fillRule="evenodd" />
    </Svg>
  );
}
