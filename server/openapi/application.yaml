paths:
  /applications:
    get:
      operationId: listApplications
      summary: Lists the caller's applications, newest first.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of 20 applications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApplicationPage' }
    post:
      operationId: createApplication
      summary: Applies to a published offer, and freezes the PDF of the CV.
      description: Errors are 409 `alreadyApplied`, `offerClosed`, `offerUnavailable` or `ownOffer`, and those of the CV export.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationInput' }
            example:
              offerId: 0194f3a0-7c1e-7b52-9a3d-5e6f7a8b9c0d
              cvId: 0194f3a0-7c1e-7b52-9a3d-5e6f7a8b9c0e
              message: Je suis disponible dès le 5 juillet.
      responses:
        '201':
          description: The application.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
  /applications/{id}:
    get:
      operationId: getApplication
      summary: Returns an application to its author or to the offer's owner. The owner's first read sets `viewed`.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The application.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
    patch:
      operationId: updateApplication
      summary: Sets the status of an application to one of the caller's offers.
      description: A withdrawn application gives 409 `applicationWithdrawn`.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationUpdate' }
            example:
              status: shortlisted
      responses:
        '200':
          description: The application.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
  /applications/{id}/withdraw:
    post:
      operationId: withdrawApplication
      summary: Withdraws one of the caller's applications for good.
      description: A rejected application gives 409 `applicationRejected`.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The application.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
  /applications/{id}/pdf:
    get:
      operationId: getApplicationPdf
      summary: Serves the frozen CV to the applicant or to the offer's owner. The owner's first read sets `viewed`.
      x-access: user
      x-download: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The PDF as it was sent.
          content:
            application/pdf:
              schema: { type: string, format: binary }
  /offers/{id}/applications:
    get:
      operationId: listOfferApplications
      summary: Lists the applications to one of the caller's offers, newest first.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ApplicationStatus' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of 20 applications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApplicationPage' }
components:
  schemas:
    ApplicationStatus:
      type: string
      enum: [sent, viewed, shortlisted, rejected, withdrawn]
    ApplicationInput:
      type: object
      required: [offerId, cvId]
      properties:
        offerId: { type: string, format: uuid }
        cvId: { type: string, format: uuid }
        message: { type: string, maxLength: 1000 }
    ApplicationUpdate:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [viewed, shortlisted, rejected] }
    Application:
      type: object
      required: [id, offerId, userId, cvId, cvPdfUrl, message, status, createdAt, updatedAt, offer, applicant]
      properties:
        id: { type: string, format: uuid }
        offerId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        cvId: { type: string, format: uuid }
        cvPdfUrl: { type: string, description: A path on the API's address. }
        message: { type: string }
        status: { $ref: '#/components/schemas/ApplicationStatus' }
        createdAt: { type: string, format: date-time }
        viewedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time, description: The last change of status. }
        offer: { $ref: '#/components/schemas/ApplicationOffer' }
        applicant: { $ref: '#/components/schemas/Applicant' }
    ApplicationOffer:
      type: object
      required: [title, companyName, city, contractType, state]
      properties:
        title: { type: string }
        companyName: { type: string }
        city: { type: string }
        contractType: { $ref: '#/components/schemas/ContractType' }
        state: { $ref: '#/components/schemas/OfferState' }
    Applicant:
      type: object
      required: [displayName, studyLevel, city]
      properties:
        displayName: { type: string }
        studyLevel: { $ref: '#/components/schemas/StudyLevel' }
        city: { type: string }
    ApplicationPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Application' }
        nextCursor: { type: string }
