openapi: 3.0.3
info:
  title: Tiledrop API
  version: 1.0.0
  description: >-
    Shortens links, hosts images and relays uploads to S3 and SFTP
    destinations. There are no accounts.
security: []
paths:
  /v1/shorten:
    post:
      operationId: createLink
      summary: Creates a short link.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShortenRequest'
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShortLink'
        default:
          $ref: '#/components/responses/ErrorResponse'
  /v1/links/{code}:
    delete:
      operationId: deleteLink
      summary: Deletes a short link.
      security:
        - deleteToken: []
      parameters:
        - $ref: '#/components/parameters/LinkCode'
      responses:
        '204':
          description: The link is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
  /{code}:
    get:
      operationId: followLink
      summary: Redirects to the target of a short link.
      parameters:
        - $ref: '#/components/parameters/LinkCode'
      responses:
        '302':
          description: The redirect.
          headers:
            Location:
              description: The target, byte for byte as it was shortened.
              schema:
                type: string
        '404':
          $ref: '#/components/responses/NotFoundPage'
  /v1/images:
    post:
      operationId: createImage
      summary: Hosts a JPEG, PNG, WebP or GIF image without its metadata.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  description: At most 20 × 1024 × 1024 bytes.
                  type: string
                  format: binary
      responses:
        '200':
          description: The image.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HostedImage'
        default:
          $ref: '#/components/responses/ErrorResponse'
  /v1/images/{id}:
    delete:
      operationId: deleteImage
      summary: Deletes a hosted image.
      security:
        - deleteToken: []
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
      responses:
        '204':
          description: The image is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
  /i/{name}:
    get:
      operationId: getImage
      summary: Downloads a hosted image. Honours If-None-Match and Range.
      parameters:
        - name: name
          in: path
          required: true
          description: The image ID and its file extension.
          schema:
            type: string
      responses:
        '200':
          description: The image.
          headers:
            ETag:
              schema:
                type: string
          content:
            image/*:
              schema:
                type: string
                format: binary
        '304':
          description: The client's copy is current.
        '404':
          $ref: '#/components/responses/NotFoundPage'
  /v1/uploads/s3:
    post:
      operationId: uploadToS3
      summary: Streams the body to an S3-compatible bucket.
      description: The Authorization header carries an S3Destination.
      security:
        - destination: []
      parameters:
        - $ref: '#/components/parameters/FileName'
        - $ref: '#/components/parameters/Probe'
        - $ref: '#/components/parameters/Check'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        $ref: '#/components/requestBodies/FileContent'
      responses:
        '200':
          $ref: '#/components/responses/Uploaded'
        '204':
          $ref: '#/components/responses/DestinationVerified'
        default:
          $ref: '#/components/responses/ErrorResponse'
  /v1/uploads/sftp:
    post:
      operationId: uploadToSftp
      summary: Streams the body to an SFTP server.
      description: The Authorization header carries an SftpDestination.
      security:
        - destination: []
      parameters:
        - $ref: '#/components/parameters/FileName'
        - $ref: '#/components/parameters/Probe'
        - $ref: '#/components/parameters/Check'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        $ref: '#/components/requestBodies/FileContent'
      responses:
        '200':
          $ref: '#/components/responses/Uploaded'
        '204':
          $ref: '#/components/responses/DestinationVerified'
        default:
          $ref: '#/components/responses/ErrorResponse'
  /healthz:
    get:
      operationId: getHealth
      summary: Reports whether PostgreSQL answers.
      responses:
        '200':
          description: The server is ready.
          content:
            text/plain:
              schema:
                type: string
        default:
          $ref: '#/components/responses/ErrorResponse'
components:
  securitySchemes:
    deleteToken:
      type: http
      scheme: bearer
      description: The deleteToken that was returned with the link or image.
    destination:
      type: apiKey
      in: header
      name: Authorization
      description: >-
        `Destination ` followed by an S3Destination or an SftpDestination as
        base64url-encoded UTF-8 JSON. The server never stores it.
  parameters:
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: >-
        A repeat of a request with the same key returns the first result and
        creates nothing. The key recovers the delete token, so it must be
        unguessable, such as a random UUID.
      schema:
        type: string
        minLength: 16
        maxLength: 255
    LinkCode:
      name: code
      in: path
      required: true
      schema:
        type: string
    FileName:
      name: X-File-Name
      in: header
      description: >-
        The percent-encoded path of the file below pathPrefix, which may hold
        subdirectories. Required unless probe or check is true.
      schema:
        type: string
    Probe:
      name: probe
      in: query
      description: Uploads and deletes a 0-byte file. The request has no body.
      schema:
        type: boolean
    Check:
      name: check
      in: query
      description: >-
        Checks the credentials and writes nothing. The request has no body.
      schema:
        type: boolean
  requestBodies:
    FileContent:
      description: The bytes of the file, with Content-Length.
      content:
        '*/*':
          schema:
            type: string
            format: binary
  responses:
    Uploaded:
      description: The file is stored at the destination.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/UploadResult'
    DestinationVerified:
      description: The probe or the check succeeded.
    NotFoundPage:
      description: A page that says that nothing is stored at this address.
      content:
        text/html:
          schema:
            type: string
    ErrorResponse:
      description: >-
        A 4xx status is a refusal; a refusal by a destination is 422. A 5xx
        status is a failure that a retry may overcome. 429 and 503 carry
        Retry-After.
      headers:
        Retry-After:
          description: Seconds to wait before a retry.
          schema:
            type: integer
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
  schemas:
    ShortenRequest:
      type: object
      required: [url]
      properties:
        url:
          description: An http or https URL without credentials.
          type: string
          maxLength: 2048
    ShortLink:
      type: object
      required: [short, code, deleteToken]
      properties:
        short:
          description: The absolute short URL.
          type: string
        code:
          description: Identifies the link to deleteLink.
          type: string
        deleteToken:
          type: string
    HostedImage:
      type: object
      required: [url, id, deleteToken]
      properties:
        url:
          description: The absolute URL of the image.
          type: string
        id:
          description: Identifies the image to deleteImage.
          type: string
        deleteToken:
          type: string
    S3Destination:
      type: object
      required: [region, bucket, accessKeyId, secretAccessKey, pathPrefix]
      properties:
        endpoint:
          description: The URL of an S3-compatible service. Omitted for AWS.
          type: string
        region:
          type: string
        bucket:
          type: string
        accessKeyId:
          type: string
        secretAccessKey:
          type: string
        pathPrefix:
          description: The key prefix. May be empty.
          type: string
        urlBase:
          description: The public URL from which the returned url is built.
          type: string
    SftpDestination:
      type: object
      required: [host, port, user, pathPrefix]
      properties:
        host:
          type: string
        port:
          type: integer
          minimum: 1
          maximum: 65535
        user:
          type: string
        password:
          type: string
        privateKey:
          description: A private key in OpenSSH or PEM format.
          type: string
        passphrase:
          description: Decrypts privateKey.
          type: string
        pathPrefix:
          description: The remote directory. May be empty.
          type: string
        urlBase:
          description: The public URL from which the returned url is built.
          type: string
        hostKey:
          $ref: '#/components/schemas/HostKey'
    HostKey:
      description: The identity of an SSH server.
      type: object
      x-go-type-skip-optional-pointer: false
      required: [type, fingerprint]
      properties:
        type:
          type: string
          example: ssh-ed25519
        fingerprint:
          description: '`SHA256:` and the digest, as `ssh-keygen -l` prints it.'
          type: string
    UploadResult:
      type: object
      required: [path]
      properties:
        path:
          description: The object key or remote path that was written.
          type: string
        url:
          description: The public URL, if the destination has a urlBase.
          type: string
    Error:
      description: >-
        hostKey is the key that the SFTP server presented. It is set with the
        codes host_key_unknown and host_key_changed.
      type: object
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          description: A sentence fit to show to the user.
          type: string
        hostKey:
          $ref: '#/components/schemas/HostKey'
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_url
        - invalid_image
        - unsupported_image
        - too_large
        - invalid_token
        - not_found
        - rate_limited
        - quota_exceeded
        - storage_full
        - upload_interrupted
        - server_busy
        - unavailable
        - internal_error
        - length_required
        - invalid_destination
        - invalid_file_name
        - invalid_private_key
        - passphrase_required
        - passphrase_incorrect
        - address_not_allowed
        - host_key_unknown
        - host_key_changed
        - authentication_failed
        - too_many_failed_logins
        - bucket_not_found
        - destination_refused
        - destination_unavailable
        - destination_timeout
        - upload_conflict
