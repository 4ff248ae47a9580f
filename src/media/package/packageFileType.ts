// app.json registers the same values with iOS and Android.
export const PACKAGE_EXTENSION = "floornote";
export const PACKAGE_MIME_TYPE = "application/vnd.floornote.package";
export const PACKAGE_UTI = "app.floornote.package";
