import { registerApp } from "@/app/registerApp";
import { createDeviceServices } from "@/platform/createDeviceServices";

registerApp(createDeviceServices());
