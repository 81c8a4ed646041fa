paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Reports that the process is running.
      x-access: public
      responses:
        '200':
          description: Running.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports that PostgreSQL answers; 503 `databaseUnavailable` otherwise.
      x-access: public
      responses:
        '200':
          description: Ready.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
  /openapi.json:
    get:
      operationId: getOpenApiDocument
      summary: Returns this document.
      x-access: public
      responses:
        '200':
          description: The OpenAPI document.
          content:
            application/json:
              schema: { type: object, additionalProperties: true }
  /events:
    get:
      operationId: streamEvents
      summary: Opens the WebSocket for live updates.
      description: |
        The server sends `{"topic": "..."}` when the data behind a topic changes, and the client reads it again.
        The user's own topics need no subscription. For a public one, send `{"subscribe": "threads/<id>"}`,
        and `{"unsubscribe": ...}` to stop.
      x-access: user
      responses:
        '101': { description: Switched to WebSocket. }
components:
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
