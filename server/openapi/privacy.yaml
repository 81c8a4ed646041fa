paths:
  /me:
    delete:
      operationId: deleteMe
      summary: Closes the account at once. Its data is purged 28 days later.
      x-access: user
      parameters:
        - name: erasePosts
          in: query
          description: Also erases the user's forum threads and replies, at once.
          schema: { type: boolean }
      responses:
        '204': { description: Closed. }
  /me/export:
    get:
      operationId: exportMe
      summary: Returns everything that is stored about the user.
      x-access: user
      x-download: true
      responses:
        '200':
          description: The export.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataExport' }
  /delete-account:
    get:
      operationId: getDeletionPage
      summary: Serves the public page for deleting an account without the app.
      x-access: public
      parameters: [$ref: '#/components/parameters/PageLanguage']
      responses:
        '200': { $ref: '#/components/responses/WebPage' }
    post:
      operationId: submitDeletionPage
      summary: Mails a code to `email`, or closes its account if the form has a valid `code`.
      x-access: public
      parameters: [$ref: '#/components/parameters/PageLanguage']
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                email: { type: string, maxLength: 254, nullable: true }
                code: { type: string, maxLength: 20, nullable: true }
                erasePosts: { type: boolean, nullable: true }
            example: { email: ines@example.com }
      responses:
        '200': { $ref: '#/components/responses/WebPage' }
components:
  schemas:
    DataExport:
      type: object
      required: [formatVersion, exportedAt, records]
      properties:
        formatVersion: { type: integer }
        exportedAt: { type: string, format: date-time }
        records:
          type: object
          description: An array of rows for each table, under the table's name.
          additionalProperties: true
