paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Stores an image, or an audio file for an editor.
      description: |
        Images are JPEG or PNG of at most 5 MB and 25 megapixels; they are stored upright, resized and without metadata.
        Audio is MP3 or M4A of at most 50 MB. The type is read from the content.
        Errors are 413 `imageTooLarge` or `payloadTooLarge`, 422 `unsupportedMediaType`, `imageTooManyPixels`
        or `imageUnreadable`, and 429 `tooManyUploads`.
      x-access: user
      x-upload-limit: 52428800
      parameters:
        - name: visibility
          in: query
          description: Only its owner can read a private file. The default is `private`.
          schema: { $ref: '#/components/schemas/MediaVisibility' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
            example: { file: photo.jpg }
      responses:
        '201':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
  /media/{id}:
    get:
      operationId: getMedia
      summary: Serves a stored file, with Range support.
      x-access: optional
      x-download: true
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: thumbnail
          in: query
          description: For an image, serves the copy of at most 640 pixels a side.
          schema: { type: boolean }
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            '*/*':
              schema: { type: string, format: binary }
components:
  schemas:
    MediaVisibility:
      type: string
      enum: [public, private]
    Media:
      type: object
      required: [id, url, contentType, byteSize]
      properties:
        id: { type: string, format: uuid }
        url: { type: string, description: A path on the API's address. }
        contentType: { type: string }
        byteSize: { type: integer, format: int64 }
