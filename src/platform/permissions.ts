import type { PermissionResponse } from "expo";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Camera } from "expo-camera";
import { openSettings } from "expo-linking";

import type { PermissionName, Permissions, PermissionStatus } from "@/services/permissions";

import { canAddToGallery, getGalleryAccess, requestGalleryAccess } from "./galleryAccess";

type PermissionApi = Record<"get" | "request", () => Promise<PermissionResponse>>;

// The iOS speech recognition permission is consent to server processing, and is never requested.
const PERMISSION_APIS: Record<PermissionName, PermissionApi> = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  gallery: { get: getGalleryAccess, request: requestGalleryAccess },
};

async function resolveStatus(
  name: PermissionName,
  response: PermissionResponse,
): Promise<PermissionStatus> {
  if (response.granted) return "granted";
  if (response.canAskAgain) return "undetermined";
  return name === "gallery" && (await canAddToGallery()) ? "granted" : "denied";
}

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  return resolveStatus(name, await PERMISSION_APIS[name].get());
}

export function createPermissions(): Permissions {
  return {
    getStatus,
    async request(name) {
      // On Android any request can pause the activity, which the app sees as `background`.
      if ((await getStatus(name)) === "granted") return "granted";
      return resolveStatus(name, await PERMISSION_APIS[name].request());
    },
    openSystemSettings: openSettings,
  };
}
