export interface CameraPermission {
  /** Shows the system prompt while the system still allows one. Returns whether access is granted. */
  requestAccess: () => Promise<boolean>;
  /** Returns whether access is granted, without a prompt. */
  hasAccess: () => Promise<boolean>;
}
