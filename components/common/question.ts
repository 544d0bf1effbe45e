export interface Question {
  title: string;
  message: string;
  accept: string;
  decline?: string;
  /** Accepting destroys nothing. */
  harmless?: boolean;
}
