paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the caller's notifications, newest first.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of notifications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      summary: Marks a notification as read.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: includeOlder
          in: query
          description: Also marks every older notification.
          schema: { type: boolean }
      responses:
        '204':
          description: Marked, or the caller has no such notification.
components:
  schemas:
    NotificationKind:
      type: string
      enum: [reply, application, applicationStatus, offerClosed, savedSearchMatch, moderationDecision]
    Notification:
      type: object
      required: [id, kind, targetType, targetId, title, outcome, reason, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        targetType: { type: string, description: '`application` or a `ModerationTargetType`.' }
        targetId: { type: string, format: uuid }
        threadId: { type: string, format: uuid, description: The thread of a targeted post. }
        title: { type: string, description: The title of the target. }
        outcome: { type: string, description: "An application's new status, an editor's decision, or empty." }
        reason: { type: string, description: "The editor's reason, or empty." }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
        nextCursor: { type: string }
