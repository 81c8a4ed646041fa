paths:
  /reports:
    post:
      operationId: createReport
      summary: Reports an item to the editors.
      description: |
        A user's second report of an item changes nothing. The third distinct reporter hides a thread or a post.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
            example: { targetType: thread, targetId: 0198c5f2-7b1e-7c3a-9d41-5e2f8a6b0c17, reason: spam }
      responses:
        '204':
          description: Recorded.
  /blocks:
    get:
      operationId: listBlockedUsers
      summary: Lists the users whom the caller blocks, latest first.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RestrictedUserPage' }
  /blocks/{id}:
    put:
      operationId: blockUser
      summary: Blocks a user.
      description: |
        Blocking oneself gives 422 `cannotBlockSelf`.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Blocked.
    delete:
      operationId: unblockUser
      summary: Unblocks a user.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Unblocked.
  /moderation/queue:
    get:
      operationId: listModerationQueue
      summary: Lists the items that wait for an editor, latest first.
      x-access: editor
      parameters:
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/ModerationCategory' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationQueuePage' }
  /moderation/decisions:
    post:
      operationId: createModerationDecision
      summary: Settles an item, notifies its author and writes the audit log.
      description: |
        A decision that the item's state does not allow gives 409 `decisionNotApplicable`.
      x-access: editor
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ModerationDecisionInput' }
            example: { targetType: thread, targetId: 0198c5f2-7b1e-7c3a-9d41-5e2f8a6b0c17, decision: remove, reason: Vente de sujets d’examen. }
      responses:
        '204':
          description: Applied.
  /moderation/audit-log:
    get:
      operationId: listAuditEntries
      summary: Lists what editors decided, latest first.
      x-access: editor
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryPage' }
  /moderation/suspensions:
    get:
      operationId: listSuspendedUsers
      summary: Lists the suspended users, latest first.
      x-access: editor
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RestrictedUserPage' }
    post:
      operationId: suspendUser
      summary: Suspends a user and revokes their sessions.
      description: |
        An editor cannot be suspended: 422 `cannotSuspendEditor`.
      x-access: editor
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SuspensionInput' }
            example: { userId: 0198c5f2-7b1e-7c3a-9d41-5e2f8a6b0c17, reason: Insultes répétées. }
      responses:
        '204':
          description: Suspended.
  /moderation/suspensions/{id}:
    delete:
      operationId: reinstateUser
      summary: Lets a suspended user sign in again.
      x-access: editor
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Reinstated.
  /moderation/blocked-terms:
    get:
      operationId: listBlockedTerms
      summary: Lists every blocked term, in alphabetical order.
      x-access: editor
      responses:
        '200':
          description: The terms.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockedTermList' }
    post:
      operationId: createBlockedTerm
      summary: Adds a blocked word or phrase.
      description: |
        Errors are 409 `blockedTermExists`, and 422 `blockedTermHasNoWord` or `tooManyBlockedTerms`.
      x-access: editor
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BlockedTermInput' }
            example: { term: argent facile }
      responses:
        '201':
          description: Added.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockedTerm' }
  /moderation/blocked-terms/{id}:
    delete:
      operationId: deleteBlockedTerm
      summary: Removes a blocked term.
      x-access: editor
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Removed.
components:
  schemas:
    ModerationTargetType:
      type: string
      enum: [thread, post, offer, housing, message, question, recruiterRequest]
    ModerationDecisionType:
      type: string
      description: |
        `publish` and `reject` settle a pending offer, listing or recruiter request.
        `restore` keeps a reported item and `remove` takes it down.
      enum: [publish, reject, restore, remove]
    ModerationCause:
      type: string
      enum: [pending, reported, hidden, blockedTerm]
    ModerationCategory:
      type: string
      description: The queue's filters. `forum` covers threads and posts.
      enum: [forum, offer, housing, message, question, recruiterRequest]
    ModerationUser:
      type: object
      description: A user as editors and other users see them.
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: The first name and an initial. }
    ReportInput:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/ModerationTargetType' }
        targetId: { type: string, format: uuid }
        reason:
          type: string
          minLength: 1
          maxLength: 200
          pattern: '\S'
          description: A code that the app translates, such as `spam` or `fraud`, or free text.
        comment: { type: string, maxLength: 500 }
    ReportReasonCount:
      type: object
      required: [reason, count]
      properties:
        reason: { type: string }
        count: { type: integer }
    ModerationQueueItem:
      type: object
      required: [targetType, targetId, cause, title, context, body, imageUrls, isAuthorSuspended, reportCount, reasons, comments, blockedTerms, queuedAt, contentHash]
      properties:
        targetType: { $ref: '#/components/schemas/ModerationTargetType' }
        targetId: { type: string, format: uuid }
        cause: { $ref: '#/components/schemas/ModerationCause' }
        title: { type: string }
        context: { type: string }
        body: { type: string }
        imageUrls: { type: array, items: { type: string } }
        author: { $ref: '#/components/schemas/ModerationUser' }
        isAuthorSuspended: { type: boolean }
        reportCount: { type: integer }
        reasons: { type: array, items: { $ref: '#/components/schemas/ReportReasonCount' } }
        comments: { type: array, description: The latest comments of reporters., items: { type: string } }
        blockedTerms: { type: array, items: { type: string } }
        queuedAt: { type: string, format: date-time }
        contentHash: { type: string, description: Changes when the author edits what this item shows. }
    ModerationQueuePage:
      type: object
      required: [items, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModerationQueueItem' } }
        nextCursor: { type: string }
        counts:
          type: object
          description: The number of waiting items in each category that has any.
          additionalProperties: { type: integer }
    ModerationDecisionInput:
      type: object
      required: [targetType, targetId, decision]
      properties:
        targetType: { $ref: '#/components/schemas/ModerationTargetType' }
        targetId: { type: string, format: uuid }
        decision: { $ref: '#/components/schemas/ModerationDecisionType' }
        reason: { type: string, maxLength: 500, description: Required to reject or remove. The author reads it. }
        contentHash: { type: string, maxLength: 64, description: The queue item's. The decision is refused if the item has changed since. }
    AuditAction:
      type: string
      enum: [publish, reject, restore, remove, suspend, reinstate, addBlockedTerm, deleteBlockedTerm]
    AuditEntry:
      type: object
      required: [id, action, targetId, title, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/AuditAction' }
        targetType: { $ref: '#/components/schemas/ModerationTargetType' }
        targetId: { type: string, format: uuid }
        title: { type: string }
        reason: { type: string }
        editor: { $ref: '#/components/schemas/ModerationUser' }
        author: { $ref: '#/components/schemas/ModerationUser' }
        createdAt: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string }
    RestrictedUser:
      type: object
      description: A blocked or suspended user.
      required: [id, name, since]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        since: { type: string, format: date-time }
    RestrictedUserPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RestrictedUser' } }
        nextCursor: { type: string }
    SuspensionInput:
      type: object
      required: [userId, reason]
      properties:
        userId: { type: string, format: uuid }
        reason: { type: string, minLength: 1, maxLength: 500, pattern: '\S' }
    BlockedTermInput:
      type: object
      required: [term]
      properties:
        term: { type: string, minLength: 2, maxLength: 60 }
    BlockedTerm:
      type: object
      required: [id, term]
      properties:
        id: { type: string, format: uuid }
        term: { type: string }
    BlockedTermList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedTerm' } }
