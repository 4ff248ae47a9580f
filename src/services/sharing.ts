export type SharedFileType = "video" | "package" | "pdf" | "srt" | "vtt" | "csv";

/** The Poppins 400 and 600 TrueType files, in base64. */
export type ReportFonts = { regular: string; semiBold: string };

export type Sharing = {
  copyText: (text: string) => Promise<void>;
  /** Opens the system share sheet. Resolves in the same way if the user cancels. */
  shareFile: (fileUri: string, type: SharedFileType) => Promise<void>;
  /** Renders self-contained `html` to an A4 PDF at `outputUri`. */
  printToPdf: (html: string, outputUri: string) => Promise<void>;
  loadReportFonts: () => Promise<ReportFonts>;
};
