export interface Permissions {
  /** Prompts if the system allows it, and resolves to whether access is granted. */
  requestAccess(resource: 'camera' | 'location'): Promise<boolean>;
  openSettings(): Promise<void>;
}
