/** The platform's store for secrets. On iOS its values outlive an uninstall. */
export type SecureStorage = {
  getString(key: string): Promise<string | null>;
  setString(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};
