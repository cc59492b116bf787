export type SharedPdf = {
  /** Without a directory, such as "Medical card.pdf". */
  fileName: string;
  /** A whole document. The caller escapes any user text in it. */
  html: string;
};

export type SharedFile = { fileName: string; mimeType: string; text: string };

/** Each method opens the system's share sheet. It resolves when the user cancels, and rejects on a failure. */
export type Sharing = {
  shareText(text: string): Promise<void>;
  sharePdf(pdf: SharedPdf): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
};
