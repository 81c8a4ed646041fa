paths:
  /subjects:
    get:
      operationId: listSubjects
      summary: Lists every subject, in display order.
      x-access: user
      responses:
        '200':
          description: The subjects.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubjectPage' }
  /notes:
    get:
      operationId: listNotes
      summary: Lists notes and sheets in course order or, with `query`, title matches first.
      x-access: user
      parameters:
        - { name: subjectId, in: query, schema: { type: string, format: uuid } }
        - { name: query, in: query, description: Word prefixes to find in the title or the body., schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of notes, without their bodies.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotePage' }
  /notes/{id}:
    get:
      operationId: getNote
      summary: Returns a note or a sheet, with the caller's reading position.
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: The note.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Note' }
  /notes/{id}/bookmark:
    put:
      operationId: setBookmark
      summary: Adds or removes a bookmark.
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookmarkUpdate' }
            example: { isBookmarked: true }
      responses:
        '204': { description: The bookmark is in the requested state. }
  /notes/{id}/reading-position:
    put:
      operationId: setReadingPosition
      summary: Stores how far the caller has read. The latest `readAt` wins.
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadingPositionUpdate' }
            example: { progress: 0.4, readAt: '2027-01-11T09:00:00Z' }
      responses:
        '204': { description: The position is stored or superseded. }
  /bookmarks:
    get:
      operationId: listBookmarks
      summary: Lists the caller's bookmarked notes, newest bookmark first.
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of notes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotePage' }
  /decks:
    get:
      operationId: listDecks
      summary: Lists the decks of a subject or, without `subjectId`, all public decks and the caller's private one.
      x-access: user
      parameters:
        - { name: subjectId, in: query, schema: { type: string, format: uuid } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of at most 1,000 decks.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeckPage' }
  /decks/{id}/cards:
    get:
      operationId: listDeckCards
      summary: Lists the cards of a deck, in order.
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of at most 1,000 cards.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardPage' }
  /card-schedules:
    get:
      operationId: listCardSchedules
      summary: Lists the schedule of every card that the caller has reviewed.
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of at most 1,000 schedules.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardSchedulePage' }
  /card-reviews:
    post:
      operationId: createCardReview
      summary: Records a review and replays the card's reviews in `(reviewedAt, id)` order.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardReviewInput' }
            example: { cardId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b, rating: good, reviewedAt: '2027-01-11T09:00:00Z' }
      responses:
        '200':
          description: The resulting schedule.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardSchedule' }
  /card-reviews/{id}:
    delete:
      operationId: deleteCardReview
      summary: Undoes a review and recomputes the card's schedule.
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: The caller has no such review any more. }
  /mistake-cards:
    post:
      operationId: createMistakeCard
      summary: Adds a question to the caller's private deck, once. Answers 409 `answerNotRevealed` unless the caller has seen its correction.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MistakeCardInput' }
            example: { questionId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b }
      responses:
        '200':
          description: The card.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Card' }
  /mistake-cards/{id}:
    delete:
      operationId: deleteMistakeCard
      summary: Removes a card and its reviews from the caller's private deck.
      x-access: user
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: The private deck has no such card any more. }
components:
  schemas:
    Subject:
      type: object
      required: [id, name, icon, order, noteCount, deckCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        icon: { type: string }
        order: { type: integer }
        noteCount: { type: integer, description: Notes and sheets. }
        deckCount: { type: integer }
    SubjectPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Subject' }
        nextCursor: { type: string }
    NoteKind:
      type: string
      enum: [note, sheet]
    NoteSummary:
      type: object
      required: [id, subjectId, subjectName, kind, title, readingMinutes, progress, updatedAt]
      properties:
        id: { type: string, format: uuid }
        subjectId: { type: string, format: uuid }
        subjectName: { type: string }
        kind: { $ref: '#/components/schemas/NoteKind' }
        title: { type: string }
        readingMinutes: { type: integer }
        progress: { type: number, format: double, description: 'How far the caller has read, from 0 to 1.' }
        updatedAt: { type: string, format: date-time }
    NotePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/NoteSummary' }
        nextCursor: { type: string }
    Note:
      allOf:
        - { $ref: '#/components/schemas/NoteSummary' }
        - type: object
          required: [bodyMarkdown]
          properties:
            bodyMarkdown: { type: string }
            sheetId: { type: string, format: uuid, description: The sheet that sums the note up. }
            deckId: { type: string, format: uuid, description: The deck that drills the note. }
            authorId: { type: string, format: uuid }
    BookmarkUpdate:
      type: object
      required: [isBookmarked]
      properties:
        isBookmarked: { type: boolean }
    ReadingPositionUpdate:
      type: object
      required: [progress, readAt]
      properties:
        progress: { type: number, format: double, minimum: 0, maximum: 1 }
        readAt: { type: string, format: date-time }
    Deck:
      type: object
      required: [id, title, cardCount]
      properties:
        id: { type: string, format: uuid }
        subjectId: { type: string, format: uuid, description: Absent for the caller's private deck of mistakes. }
        title: { type: string }
        cardCount: { type: integer }
    DeckPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Deck' }
        nextCursor: { type: string }
    Card:
      type: object
      required: [id, deckId, front, back]
      properties:
        id: { type: string, format: uuid }
        deckId: { type: string, format: uuid }
        front: { type: string }
        back: { type: string, description: The first line is the answer. Further lines are an example or an explanation. }
        sourceQuestionId: { type: string, format: uuid, description: The question that a private card was made from. }
        passage: { type: string, description: The source question's passage in Markdown. }
        transcript: { type: string, description: The source question's conversation or talk. }
        imageUrl: { type: string, description: The source question's picture. }
    CardPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Card' }
        nextCursor: { type: string }
    CardRating:
      type: string
      enum: [again, hard, good, easy]
    CardReviewInput:
      type: object
      required: [cardId, rating, reviewedAt]
      properties:
        id: { type: string, format: uuid, description: Chosen by the client so that it can undo the review. }
        cardId: { type: string, format: uuid }
        rating: { $ref: '#/components/schemas/CardRating' }
        reviewedAt: { type: string, format: date-time, description: A time in the future counts as now. }
    CardSchedule:
      type: object
      required: [cardId, deckId, ease, intervalDays, lapses, dueAt]
      properties:
        cardId: { type: string, format: uuid }
        deckId: { type: string, format: uuid }
        ease: { type: number, format: double }
        intervalDays: { type: integer }
        lapses: { type: integer }
        dueAt: { type: string, format: date-time }
    CardSchedulePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/CardSchedule' }
        nextCursor: { type: string }
    MistakeCardInput:
      type: object
      required: [questionId]
      properties:
        questionId: { type: string, format: uuid }
