import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type PermissionResponse,
} from "expo-media-library";
import { Platform } from "react-native";

// Android lets an app read the entries that it created with write access alone. The add-only
// access of iOS cannot read them, but limited access, even to no other item, can.
const IS_WRITE_ONLY_SUFFICIENT = Platform.OS === "android";

/** Requests the least access that can save a video and read it back. */
export function requestGalleryAccess(): Promise<PermissionResponse> {
  return requestPermissionsAsync(IS_WRITE_ONLY_SUFFICIENT, []);
}

export function getGalleryAccess(): Promise<PermissionResponse> {
  return getPermissionsAsync(IS_WRITE_ONLY_SUFFICIENT, []);
}

/** Also true for add-only access, which the user can choose in the iOS settings. */
export async function canAddToGallery(): Promise<boolean> {
  const responses = await Promise.all([getGalleryAccess(), getPermissionsAsync(true, [])]);
  return responses.some(({ granted }) => granted);
}
