export const TRACK_AREA_HEIGHT = 46;
export const TIME_ROW_HEIGHT = 28;
/** The touch area extends this far past each end of the track. */
export const TRACK_INSET = 12;
export const TRACK_CENTER_Y = 35;
export const TICK_BOTTOM_Y = 24;
