export const APP_FRAME_ID = "app-frame";

export const isInsidePhoneFrame = window.frameElement?.id === APP_FRAME_ID;

/** The window that owns the simulator: the parent of the phone frame, otherwise this one. */
export const hostWindow = isInsidePhoneFrame ? window.parent : window;
