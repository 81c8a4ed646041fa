paths:
  /recruiter-requests:
    post:
      operationId: createRecruiterRequest
      summary: Asks the editors for a recruiter account. It replaces the caller's rejected request.
      description: Errors are 409 `recruiterRequestPending` or `notAStudent`, and 422 `invalidSiret`.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecruiterRequestInput' }
            example:
              companyName: Orvelle Finance
              siret: '123 456 782 00010'
      responses:
        '201':
          description: The pending request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecruiterRequest' }
  /me/recruiter-request:
    get:
      operationId: getRecruiterRequest
      summary: Returns the caller's request, if there is one.
      x-access: user
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnRecruiterRequest' }
components:
  schemas:
    RecruiterRequestState:
      type: string
      enum: [pending, approved, rejected]
    RecruiterRequestInput:
      type: object
      required: [companyName, siret]
      properties:
        companyName: { type: string, minLength: 1, maxLength: 100 }
        siret: { type: string, maxLength: 30, description: 14 digits with a valid check digit. Spaces are ignored. }
    RecruiterRequest:
      type: object
      required: [id, companyName, siret, state, rejectionReason, createdAt]
      properties:
        id: { type: string, format: uuid }
        companyName: { type: string }
        siret: { type: string }
        state: { $ref: '#/components/schemas/RecruiterRequestState' }
        rejectionReason: { type: string }
        createdAt: { type: string, format: date-time }
    OwnRecruiterRequest:
      type: object
      properties:
        request: { $ref: '#/components/schemas/RecruiterRequest' }
