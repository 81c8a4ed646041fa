paths:
  /editor/overview:
    get:
      operationId: getEditorOverview
      summary: Counts the content.
      x-access: editor
      responses:
        '200':
          description: Found.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EditorOverview' }
  /subjects:
    post:
      operationId: createSubject
      summary: Creates a subject.
      x-access: editor
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubjectInput' }
            example: { name: Marketing, icon: globe }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedContent' }
  /subjects/{id}:
    put:
      operationId: updateSubject
      summary: Replaces a subject.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubjectInput' }
            example: { name: Marketing, icon: globe }
      responses:
        '200':
          description: Done.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedContent' }
    delete:
      operationId: deleteSubject
      summary: Deletes a subject. One with notes, decks or threads gives 409 `subjectNotEmpty`.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Done. }
  /subject-order:
    put:
      operationId: setSubjectOrder
      summary: Orders the subjects. Those not listed follow in their current order.
      x-access: editor
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubjectOrder' }
            example: { subjectIds: [0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b] }
      responses:
        '204': { description: Done. }
  /notes:
    post:
      operationId: createNote
      summary: Creates a note.
      x-access: editor
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NoteInput' }
            example: { subjectId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b, kind: note, title: La VAN, bodyMarkdown: Texte }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedContent' }
  /notes/{id}:
    put:
      operationId: updateNote
      summary: Replaces a note.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NoteInput' }
            example: { subjectId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b, kind: note, title: La VAN, bodyMarkdown: Texte }
      responses:
        '200':
          description: Done.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedContent' }
    delete:
      operationId: deleteNote
      summary: Deletes a note or a sheet.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Done. }
  /decks:
    post:
      operationId: createDeck
      summary: Creates a deck.
      x-access: editor
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeckInput' }
            example: { subjectId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b, title: Ratios }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedContent' }
  /decks/{id}:
    put:
      operationId: updateDeck
      summary: Replaces a deck.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeckInput' }
            example: { subjectId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b, title: Ratios }
      responses:
        '200':
          description: Done.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedContent' }
    delete:
      operationId: deleteDeck
      summary: Deletes a public deck, its cards and their reviews.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Done. }
  /decks/{id}/cards:
    post:
      operationId: createCard
      summary: Creates a card.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardInput' }
            example: { front: taux réel, back: real rate }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedContent' }
  /cards/{id}:
    put:
      operationId: updateCard
      summary: Replaces a card.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardInput' }
            example: { front: taux réel, back: real rate }
      responses:
        '200':
          description: Done.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedContent' }
    delete:
      operationId: deleteCard
      summary: Deletes a card of a public deck, and its reviews.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Done. }
  /editor/decks/{id}/cards:
    get:
      operationId: searchDeckCards
      summary: Lists the cards of a public deck, last first.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/ContentQuery' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: Found.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EditorCardPage' }
  /questions:
    get:
      operationId: listQuestionItems
      summary: Lists single questions and groups, newest first. A group has the ID of its first question.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/ContentQuery' }
        - { $ref: '#/components/parameters/QuestionExam' }
        - { $ref: '#/components/parameters/QuestionPart' }
        - { $ref: '#/components/parameters/QuestionState' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: Found.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionItemPage' }
    post:
      operationId: createQuestionItem
      summary: Creates a single question or, in TOEIC parts 3, 4, 6 and 7, a group.
      x-access: editor
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuestionItemInput' }
            example:
              exam: TOEIC
              part: '5'
              status: draft
              prompts:
                - stem: The report is due _____ Friday.
                  options: [by, at, of, to]
                  correctIndex: 0
                  explanation: By marque une échéance.
                  difficulty: 1
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionItem' }
  /questions/{id}:
    get:
      operationId: getQuestionItem
      summary: Returns a question, with its whole group if it has one.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: Found.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionItem' }
    put:
      operationId: updateQuestionItem
      summary: Replaces a question or its whole group. It cannot change from one to the other.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuestionItemInput' }
            example:
              exam: TOEIC
              part: '5'
              status: draft
              prompts:
                - stem: The report is due _____ Friday.
                  options: [by, at, of, to]
                  correctIndex: 0
                  explanation: By marque une échéance.
                  difficulty: 1
      responses:
        '200':
          description: Done.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionItem' }
    delete:
      operationId: deleteQuestionItem
      summary: Deletes a question with its group. One that a student has received gives 409 `questionInUse`.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Done. }
  /question-status-changes:
    post:
      operationId: changeQuestionStatus
      summary: Publishes or unpublishes the listed questions, or else those that match the filter, each with its group.
      description: |
        One request changes at most 1,000 items; repeat it while `hasMore` is true.
        A group with too few questions gives 422 `groupNotPublishable`, and the request changes nothing.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/ContentQuery' }
        - { $ref: '#/components/parameters/QuestionExam' }
        - { $ref: '#/components/parameters/QuestionPart' }
        - { $ref: '#/components/parameters/QuestionState' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuestionStatusChange' }
            example: { status: published, questionIds: [0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b] }
      responses:
        '200':
          description: Done.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionStatusResult' }
  /imports:
    post:
      operationId: importFile
      summary: Imports a CSV, XLSX or Anki text file, all or nothing.
      description: |
        A dry run lists invalid rows in its report. Otherwise they give 422 `importRejected`, with the report in `parameters.report`.
        A file that cannot be read gives 413 `payloadTooLarge` or `importTooLarge`, or 422 `unsupportedImportFile`, `importEmpty`,
        `importTooManyRows`, `importMissingColumns`, `importDuplicateColumn`, `importUnclosedQuote` or `importSeveralSheets`.
      x-access: editor
      x-upload-limit: 20971520
      parameters:
        - { $ref: '#/components/parameters/ImportKind' }
        - { $ref: '#/components/parameters/ImportDeckId' }
        - { $ref: '#/components/parameters/FileLanguage' }
        - { name: dryRun, in: query, description: Checks and counts without storing., schema: { type: boolean } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
            example: { file: questions.csv }
      responses:
        '200':
          description: Done.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportReport' }
  /imports/template:
    get:
      operationId: getImportTemplate
      summary: Returns a CSV file with the header and example rows.
      x-access: editor
      parameters:
        - { $ref: '#/components/parameters/ImportKind' }
        - { $ref: '#/components/parameters/FileLanguage' }
      responses:
        '200':
          description: UTF-8 with a byte order mark. French files use semicolons.
          content:
            text/csv:
              schema: { type: string, format: binary }
  /exports:
    get:
      operationId: exportFile
      summary: Returns the matching questions, the cards of a deck or the open imported offers, as CSV that imports unchanged.
      description: |
        An export that would exceed the import limits gives 422 `exportTooLarge`.
      x-access: editor
      x-download: true
      parameters:
        - { $ref: '#/components/parameters/ImportKind' }
        - { $ref: '#/components/parameters/ImportDeckId' }
        - { $ref: '#/components/parameters/FileLanguage' }
        - { $ref: '#/components/parameters/ContentQuery' }
        - { $ref: '#/components/parameters/QuestionExam' }
        - { $ref: '#/components/parameters/QuestionPart' }
        - { $ref: '#/components/parameters/QuestionState' }
      responses:
        '200':
          description: UTF-8 with a byte order mark. French files use semicolons.
          content:
            text/csv:
              schema: { type: string, format: binary }
components:
  parameters:
    ContentQuery: { name: query, in: query, description: Word prefixes to find., schema: { type: string, maxLength: 200 } }
    QuestionExam: { name: exam, in: query, schema: { $ref: '#/components/schemas/Exam' } }
    QuestionPart: { name: part, in: query, schema: { type: string, maxLength: 40 } }
    QuestionState: { name: state, in: query, schema: { $ref: '#/components/schemas/QuestionItemState' } }
    ImportKind: { name: kind, in: query, required: true, schema: { $ref: '#/components/schemas/ImportFileKind' } }
    ImportDeckId: { name: deckId, in: query, description: Required for cards., schema: { type: string, format: uuid } }
    FileLanguage:
      name: language
      in: query
      description: The language of column names. The default is French.
      schema: { $ref: '#/components/schemas/Language' }
  schemas:
    EditorOverview:
      type: object
      required: [publishedQuestionCount, draftQuestionCount, awaitingAudioQuestionCount, subjectCount, noteCount, cardCount]
      properties:
        publishedQuestionCount: { type: integer }
        draftQuestionCount: { type: integer }
        awaitingAudioQuestionCount: { type: integer }
        subjectCount: { type: integer }
        noteCount: { type: integer }
        cardCount: { type: integer }
    SavedContent:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    SubjectInput:
      type: object
      required: [name, icon]
      properties:
        name: { type: string, minLength: 1, maxLength: 160 }
        icon: { type: string, minLength: 1, maxLength: 40 }
    SubjectOrder:
      type: object
      required: [subjectIds]
      properties:
        subjectIds: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
    NoteInput:
      type: object
      required: [subjectId, kind, title, bodyMarkdown]
      properties:
        subjectId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NoteKind' }
        title: { type: string, minLength: 1, maxLength: 160 }
        bodyMarkdown: { type: string, minLength: 1, maxLength: 50000 }
        sheetId: { type: string, format: uuid }
        deckId: { type: string, format: uuid }
    DeckInput:
      type: object
      required: [subjectId, title]
      properties:
        subjectId: { type: string, format: uuid }
        title: { type: string, minLength: 1, maxLength: 160 }
    CardInput:
      type: object
      required: [front, back]
      properties:
        front: { type: string, minLength: 1, maxLength: 2000 }
        back: { type: string, minLength: 1, maxLength: 2000 }
    EditorCard:
      type: object
      required: [id, front, back]
      properties:
        id: { type: string, format: uuid }
        front: { type: string }
        back: { type: string }
    EditorCardPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EditorCard' } }
        nextCursor: { type: string }
    QuestionStatus:
      type: string
      enum: [draft, published]
    QuestionItemState:
      type: string
      description: An item in `awaitingAudio` is published as soon as it has a recording or a synthesized clip.
      enum: [draft, published, awaitingAudio]
    QuestionPrompt:
      type: object
      required: [stem, options, correctIndex, explanation, difficulty]
      properties:
        externalId: { type: string, minLength: 1, maxLength: 120, description: 'Identifies a stored question of the item. Absent for a new one.' }
        stem: { type: string, maxLength: 2000 }
        options: { type: array, minItems: 4, maxItems: 4, items: { type: string, minLength: 1, maxLength: 500 } }
        correctIndex: { type: integer, minimum: 0, maximum: 3 }
        explanation: { type: string, minLength: 1, maxLength: 4000 }
        difficulty: { type: integer, minimum: 1, maximum: 3 }
    QuestionItemInput:
      type: object
      required: [exam, part, status, prompts]
      properties:
        exam: { $ref: '#/components/schemas/Exam' }
        part: { type: string, minLength: 1, maxLength: 40 }
        status: { $ref: '#/components/schemas/QuestionStatus' }
        passage: { type: string, maxLength: 12000 }
        transcript: { type: string, maxLength: 12000 }
        imageUrl: { type: string, maxLength: 500 }
        recordingUrl: { type: string, maxLength: 500, description: 'An uploaded recording, which replaces the synthesized clip.' }
        prompts: { type: array, minItems: 1, maxItems: 5, items: { $ref: '#/components/schemas/QuestionPrompt' } }
    QuestionItem:
      type: object
      required: [id, externalId, exam, part, state, passage, transcript, imageUrl, audioUrl, audioDurationMs, hasRecording, prompts]
      properties:
        id: { type: string, format: uuid }
        externalId: { type: string }
        exam: { $ref: '#/components/schemas/Exam' }
        part: { type: string }
        state: { $ref: '#/components/schemas/QuestionItemState' }
        passage: { type: string }
        transcript: { type: string }
        imageUrl: { type: string }
        audioUrl: { type: string, description: The recording or else the synthesized clip. }
        audioDurationMs: { type: integer }
        hasRecording: { type: boolean }
        prompts: { type: array, items: { $ref: '#/components/schemas/QuestionPrompt' } }
    QuestionItemSummary:
      type: object
      required: [id, exam, part, state, excerpt, questionCount]
      properties:
        id: { type: string, format: uuid }
        exam: { $ref: '#/components/schemas/Exam' }
        part: { type: string }
        state: { $ref: '#/components/schemas/QuestionItemState' }
        excerpt: { type: string }
        questionCount: { type: integer }
    QuestionItemPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/QuestionItemSummary' } }
        nextCursor: { type: string }
        totalCount: { type: integer, description: On the first page only. }
    QuestionStatusChange:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/QuestionStatus' }
        questionIds: { type: array, minItems: 1, maxItems: 1000, items: { type: string, format: uuid } }
    QuestionStatusResult:
      type: object
      required: [changedQuestionCount, awaitingAudioQuestionCount, hasMore]
      properties:
        changedQuestionCount: { type: integer }
        awaitingAudioQuestionCount: { type: integer }
        hasMore: { type: boolean }
    ImportFileKind:
      type: string
      enum: [questions, cards, offers]
    ImportErrorCode:
      type: string
      enum: [required, tooLong, tooShort, invalid, duplicate, duplicateRow, extraCells, formulaError, corruptCharacter,
        invalidDate, ambiguousDate, dateRange, unknownMedia, groupSize, groupConflict, groupIncomplete, otherGroup]
    ImportRowError:
      type: object
      required: [row, field, column, code, value, detail]
      properties:
        row: { type: integer, description: The row number that a spreadsheet program shows. }
        field: { type: string, description: The column's English name. Empty for the whole row. }
        column: { type: string, description: The column's header in the file. }
        code: { $ref: '#/components/schemas/ImportErrorCode' }
        value: { type: string, description: The start of the cell. }
        limit: { type: integer, description: The length that `tooLong` or `tooShort` refers to. }
        otherRow: { type: integer, description: The row that this one repeats or contradicts. }
        detail: { type: string }
    ImportReport:
      type: object
      required: [rowCount, createdCount, updatedCount, unchangedCount, errorCount, errors, ignoredColumns]
      properties:
        rowCount: { type: integer }
        createdCount: { type: integer }
        updatedCount: { type: integer }
        unchangedCount: { type: integer }
        errorCount: { type: integer }
        errors: { type: array, description: The first 100 by row., items: { $ref: '#/components/schemas/ImportRowError' } }
        ignoredColumns: { type: array, items: { type: string } }
