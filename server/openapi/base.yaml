openapi: 3.0.3
info:
  title: Jalon API
  version: 1.0.0
  description: |
    `x-access` says who may call an operation: `public`, `optional` (a token is read if present),
    `user` (any signed-in account), `recruiter` or `editor`.

    A write outside `/auth` may carry an `Idempotency-Key` header of at most 100 characters.
    A replay returns the first successful response; the same key with another request gets 422.

    Every response has `X-Server-Time` (Unix milliseconds) and `X-Request-Id`.
paths: {}
components:
  securitySchemes:
    bearer: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 500 }
  responses:
    Problem:
      description: An RFC 9457 problem.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code:
          type: string
          description: |
            Stable identifier that the app translates. Any operation can answer `invalidRequest`,
            `validationFailed`, `unauthenticated`, `forbidden`, `accountClosed`, `accountSuspended`,
            `notFound`, `conflict`, `payloadTooLarge`, `idempotencyKeyReused` or `internalError`.
        detail: { type: string }
        errors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
        parameters:
          type: object
          description: Values for the translated message, such as `remainingAttemptCount`.
          additionalProperties: true
    FieldError:
      type: object
      required: [field, code, detail]
      properties:
        field: { type: string, description: Dotted body path or parameter name. }
        code: { type: string }
        detail: { type: string }
    Exam:
      type: string
      enum: [TOEIC, CFA]
    ContractType:
      type: string
      enum: [studentJob, internship, apprenticeship, fixedTerm, permanent]
    Language:
      type: string
      enum: [fr, en]
