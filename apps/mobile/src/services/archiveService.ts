export interface ArchiveService {
  /**
   * Zips the contents of a directory into a new file. Both URIs are in app
   * storage, and the directory's own name is not part of the entry paths.
   */
  zipDirectory(
    directoryUri: string,
    archiveUri: string,
    onProgress: (fraction: number) => void
  ): Promise<void>;
}
