import { useEffect, useState } from "react";

import { useAppDispatch, useAppSelector, useServices } from "@/store/hooks";
import { createRecorderSession, type RecorderSession } from "@/store/recorder/recorderSession";
import { selectIsCameraBusy } from "@/store/recorder/recorderSlice";

/** Opens a session until unmount. A recording keeps the screen awake and locks its orientation. */
export function useRecorderSession(): RecorderSession {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const isCameraBusy = useAppSelector(selectIsCameraBusy);
  const [session] = useState(() => dispatch(createRecorderSession()));

  useEffect(() => session.open(), [session]);

  useEffect(() => {
    if (!isCameraBusy) return undefined;
    const allowScreenSleep = device.keepScreenAwake();
    device.setOrientationMode("locked");
    return () => {
      allowScreenSleep();
      device.setOrientationMode("free");
    };
  }, [device, isCameraBusy]);

  return session;
}
