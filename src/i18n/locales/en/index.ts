import app from "./app.json";
import common from "./common.json";
import drawing from "./drawing.json";
import library from "./library.json";
import markerEditor from "./markerEditor.json";
import player from "./player.json";
import receive from "./receive.json";
import recorder from "./recorder.json";
import settings from "./settings.json";
import sharing from "./sharing.json";
import voice from "./voice.json";

export const en = {
  app,
  common,
  drawing,
  library,
  markerEditor,
  player,
  receive,
  recorder,
  settings,
  sharing,
  voice,
};
