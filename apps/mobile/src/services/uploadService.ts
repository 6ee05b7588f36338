export interface UploadRequest {
  url: string;
  fileUri: string;
  mimeType: string;
  /** `multipart` sends the field `file`; `binary` sends the raw bytes. */
  encoding: 'multipart' | 'binary';
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (sentByteCount: number, totalByteCount: number) => void;
}

export interface UploadResponse {
  status: number;
  /** Header names are lowercase. */
  headers: Record<string, string>;
  body: string;
}

export interface UploadService {
  /**
   * Streams a file in a POST request, with no timeout, and resolves on any
   * status. Rejects when `signal` aborts, and with `ServiceError` code
   * `connectionFailed` when the connection fails.
   */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}
