import { CodedError } from "@/lib/CodedError";

type PackageErrorCode =
  | "notArchive"
  | "incompleteArchive"
  | "damagedArchive"
  | "encryptedArchive"
  | "noVideo"
  | "unplayableVideo"
  | "noMarkersFile"
  | "invalidMarkersFile"
  | "oversizedMarkersFile"
  | "newerFormat";

/** The file was read, and its content is not a package that this version can import. */
export class PackageError extends CodedError<PackageErrorCode> {}
