/** A question that the app shows as a sheet and the website as a dialog. */
export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isPending: boolean;
  errorMessage: string | null;
  confirm: () => void;
  dismiss: () => void;
}
