paths:
  /legal/{document}:
    get:
      operationId: getLegalDocument
      summary: Returns the terms of use or the privacy policy.
      x-access: public
      parameters:
        - name: document
          in: path
          required: true
          schema: { $ref: '#/components/schemas/LegalDocumentName' }
        - $ref: '#/components/parameters/PageLanguage'
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LegalDocument' }
  /operator:
    get:
      operationId: getOperator
      summary: Returns the legal name and the contact details of whoever runs this server.
      x-access: public
      responses:
        '200':
          description: The operator.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Operator' }
  /terms:
    get:
      operationId: getTermsPage
      summary: Serves the terms of use as a web page.
      x-access: public
      parameters: [$ref: '#/components/parameters/PageLanguage']
      responses:
        '200': { $ref: '#/components/responses/WebPage' }
  /privacy:
    get:
      operationId: getPrivacyPage
      summary: Serves the privacy policy as a web page.
      x-access: public
      parameters: [$ref: '#/components/parameters/PageLanguage']
      responses:
        '200': { $ref: '#/components/responses/WebPage' }
components:
  parameters:
    PageLanguage:
      name: language
      in: query
      description: Defaults to `Accept-Language`, then to French.
      schema: { $ref: '#/components/schemas/Language' }
  responses:
    WebPage:
      description: A web page.
      content:
        text/html:
          schema: { type: string }
  schemas:
    LegalDocumentName:
      type: string
      enum: [terms, privacy]
    LegalDocument:
      type: object
      required: [title, updatedOn, sections]
      properties:
        title: { type: string }
        updatedOn: { type: string, description: 'A day, as YYYY-MM-DD.' }
        sections:
          type: array
          items: { $ref: '#/components/schemas/LegalSection' }
    LegalSection:
      type: object
      required: [heading, paragraphs]
      properties:
        heading: { type: string }
        paragraphs:
          type: array
          items: { type: string }
    Operator:
      type: object
      required: [name, postalAddress, contactEmail]
      properties:
        name: { type: string }
        postalAddress: { type: string }
        contactEmail: { type: string }
