paths:
  /cvs:
    get:
      operationId: listCvs
      summary: Lists the caller's CVs, last saved first. There are at most 20, so the list has one page.
      x-access: user
      responses:
        '200':
          description: The CVs.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CvList' }
    post:
      operationId: createCv
      summary: Creates a CV at version 1.
      description: The 21st CV gets 422 `cvLimitReached`.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CvCreation' }
            example:
              title: CV Stage finance
              templateId: modern
              language: fr
              identity: { fullName: Inès Marchal, email: ines.marchal@example.com }
              sections:
                - type: education
                  items:
                    - { title: Master Finance, organization: Institut Valmont, startDate: '2026', endDate: '2028' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Cv' }
  /cvs/{id}:
    get:
      operationId: getCv
      summary: Returns one of the caller's CVs.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The CV.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Cv' }
    put:
      operationId: updateCv
      summary: Replaces the content of a CV.
      description: |
        The save is accepted if `baseVersion` is the stored version, or if the last save had the same `editSessionId`.
        Otherwise the answer is 409 `cvConflict`.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CvUpdate' }
            example:
              baseVersion: 1
              title: CV Stage finance
              templateId: classic
              language: fr
              identity: { fullName: Inès Marchal, email: ines.marchal@example.com }
              sections:
                - type: education
                  items:
                    - { title: Master Finance, organization: Institut Valmont, startDate: '2026', endDate: '2028' }
      responses:
        '200':
          description: Saved.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Cv' }
    delete:
      operationId: deleteCv
      summary: Deletes one of the caller's CVs, if it exists. Applications keep their frozen PDF.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The caller has no CV with this ID any more.
  /cvs/{id}/pdf:
    get:
      operationId: getCvPdf
      summary: Draws one of the caller's CVs.
      description: |
        Errors are 422 `cvIncomplete`, whose `missingSection` is `identity` or `education`,
        and 422 `cvUnsupportedCharacters`, whose `characters` lists those that no bundled font covers.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: omitUnsupportedCharacters
          in: query
          description: Draws the CV without the characters that `cvUnsupportedCharacters` named.
          schema: { type: boolean }
      responses:
        '200':
          description: The PDF.
          content:
            application/pdf:
              schema: { type: string, format: binary }
components:
  schemas:
    CvTemplateId:
      type: string
      enum: [classic, modern, compact]
    CvSectionType:
      type: string
      enum: [education, experience, skills, languages, interests]
    CvLanguageLevel:
      type: string
      enum: [A1, A2, B1, B2, C1, C2, native]
    CvDate:
      type: string
      description: A year, or a year and a month.
      maxLength: 7
      pattern: '^(19|20)\d\d(-(0[1-9]|1[0-2]))?$'
      x-go-type-skip-optional-pointer: true
    CvIdentity:
      type: object
      additionalProperties: false
      required: [fullName, email]
      properties:
        fullName: { type: string, maxLength: 80 }
        email: { type: string, maxLength: 254, description: Empty until the user gives one. }
        headline: { type: string, maxLength: 120, x-go-type-skip-optional-pointer: true }
        summary: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true }
        phone: { type: string, maxLength: 30, x-go-type-skip-optional-pointer: true }
        city: { type: string, maxLength: 80, x-go-type-skip-optional-pointer: true }
        links:
          type: array
          description: Web addresses. One without a scheme opens with `https`.
          maxItems: 3
          items: { type: string, minLength: 1, maxLength: 200 }
          x-go-type-skip-optional-pointer: true
    CvItem:
      type: object
      description: |
        An entry. Its texts total at most 2,000 characters. `organization`, `city` and the dates belong to
        education and experience; `level` and the TOEIC fields belong to languages.
      additionalProperties: false
      required: [title]
      properties:
        title: { type: string, minLength: 1, maxLength: 120, pattern: '\S', description: 'The degree, job, skill or skill group, language or interest.' }
        organization: { type: string, maxLength: 120, x-go-type-skip-optional-pointer: true }
        city: { type: string, maxLength: 80, x-go-type-skip-optional-pointer: true }
        startDate: { $ref: '#/components/schemas/CvDate' }
        endDate: { $ref: '#/components/schemas/CvDate' }
        isCurrent: { type: boolean, x-go-type-skip-optional-pointer: true }
        description: { type: string, maxLength: 2000, description: 'In education and experience, each line is a bullet.', x-go-type-skip-optional-pointer: true }
        level: { $ref: '#/components/schemas/CvLanguageLevel' }
        estimatedToeicScore: { type: integer, minimum: 10, maximum: 990, description: Printed as a practice estimate. }
        officialToeic: { $ref: '#/components/schemas/CvOfficialScore' }
    CvOfficialScore:
      type: object
      additionalProperties: false
      required: [score, date]
      properties:
        score: { type: integer, minimum: 10, maximum: 990 }
        date: { $ref: '#/components/schemas/CvDate' }
    CvSection:
      type: object
      additionalProperties: false
      required: [type, items]
      properties:
        type: { $ref: '#/components/schemas/CvSectionType' }
        items:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/CvItem' }
    CvTitle: { type: string, minLength: 1, maxLength: 80, pattern: '\S' }
    CvPhotoUrl: { type: string, maxLength: 100, description: A private image that the caller uploaded. }
    CvSections:
      type: array
      description: In print order, each type at most once.
      maxItems: 5
      items: { $ref: '#/components/schemas/CvSection' }
    CvContent:
      type: object
      required: [title, templateId, language, identity, sections]
      properties:
        title: { $ref: '#/components/schemas/CvTitle' }
        templateId: { $ref: '#/components/schemas/CvTemplateId' }
        language: { $ref: '#/components/schemas/Language' }
        identity: { $ref: '#/components/schemas/CvIdentity' }
        sections: { $ref: '#/components/schemas/CvSections' }
        photoUrl: { $ref: '#/components/schemas/CvPhotoUrl' }
    # The request bodies do not use allOf, under which the validator reports no field path.
    CvCreation:
      type: object
      required: [title, templateId, language, identity, sections]
      properties:
        title: { $ref: '#/components/schemas/CvTitle' }
        templateId: { $ref: '#/components/schemas/CvTemplateId' }
        language: { $ref: '#/components/schemas/Language' }
        identity: { $ref: '#/components/schemas/CvIdentity' }
        sections: { $ref: '#/components/schemas/CvSections' }
        photoUrl: { $ref: '#/components/schemas/CvPhotoUrl' }
        id: { type: string, format: uuid }
        editSessionId: { type: string, format: uuid }
    CvUpdate:
      type: object
      required: [title, templateId, language, identity, sections, baseVersion]
      properties:
        title: { $ref: '#/components/schemas/CvTitle' }
        templateId: { $ref: '#/components/schemas/CvTemplateId' }
        language: { $ref: '#/components/schemas/Language' }
        identity: { $ref: '#/components/schemas/CvIdentity' }
        sections: { $ref: '#/components/schemas/CvSections' }
        photoUrl: { $ref: '#/components/schemas/CvPhotoUrl' }
        baseVersion: { type: integer, minimum: 1, maximum: 2147483647, description: The version that the user edited. }
        editSessionId: { type: string, format: uuid, description: Shared by saves that each build on the previous one. }
    Cv:
      allOf:
        - $ref: '#/components/schemas/CvContent'
        - type: object
          required: [id, version, updatedAt]
          properties:
            id: { type: string, format: uuid }
            version: { type: integer }
            pdfUrl: { type: string, description: Present once the CV has an identity and an education item. }
            updatedAt: { type: string, format: date-time }
    CvList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Cv' }
        nextCursor: { type: string }
