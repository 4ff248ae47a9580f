import { registerRootComponent } from "expo";

import { registerApp } from "@/app/registerApp";

import { isInsidePhoneFrame } from "./browser/hostWindow";
import { SimulatorPage } from "./panel/SimulatorPage";
import { createPreviewServices } from "./services/createPreviewServices";
import { simulator } from "./simulator/simulator";

const wideWindowQuery = matchMedia("(min-width: 900px)");

window.simulator = simulator;
document.body.toggleAttribute("data-inside-phone-frame", isInsidePhoneFrame);

if (wideWindowQuery.matches) {
  // Its phone frame is a narrow iframe that loads this entry point again.
  registerRootComponent(SimulatorPage);
} else {
  registerApp(createPreviewServices());
}

wideWindowQuery.addEventListener("change", () => {
  location.reload();
});
