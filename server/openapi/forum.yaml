paths:
  /threads:
    get:
      operationId: listThreads
      summary: Lists visible threads, except those of users whom the caller blocks.
      x-access: user
      parameters:
        - name: query
          in: query
          description: Word prefixes of the title. Case, accents and punctuation are ignored.
          schema: { type: string, maxLength: 120 }
        - name: subjectId
          in: query
          schema: { type: string, format: uuid }
        - name: sort
          in: query
          description: The default is `newest`.
          schema: { $ref: '#/components/schemas/ThreadSort' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadPage' }
    post:
      operationId: createThread
      summary: Starts a thread.
      description: |
        Text with a blocked term is stored `hidden` until an editor restores it.
        A user without a name or accepted terms gets 403 `profileIncomplete`.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ThreadInput' }
            example: { subjectId: 0198c5f2-7b1e-7c3a-9d41-5e2f8a6b0c17, title: Comment réviser la partie 5 du TOEIC, body: Je cherche une méthode sur deux semaines. }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
  /threads/{id}:
    get:
      operationId: getThread
      summary: Returns a thread. Only its author and editors can read one that is not visible.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The thread.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
    put:
      operationId: updateThread
      summary: Edits the caller's thread.
      description: |
        A blocked term hides it. Once an editor has removed it, the answer is 409 `contentRemoved`.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ThreadInput' }
            example: { subjectId: 0198c5f2-7b1e-7c3a-9d41-5e2f8a6b0c17, title: Comment réviser la partie 5 du TOEIC, body: Je cherche une méthode sur deux semaines. }
      responses:
        '200':
          description: The thread.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
    delete:
      operationId: deleteThread
      summary: Deletes the caller's thread, with its replies and images.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Deleted.
  /threads/{id}/vote:
    put:
      operationId: setThreadVote
      summary: Gives or withdraws the caller's single upvote.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoteInput' }
            example: { hasVoted: true }
      responses:
        '200':
          description: The new count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VoteResult' }
  /threads/{id}/accepted-post:
    put:
      operationId: setAcceptedPost
      summary: Marks one reply as the answer to the caller's thread, or none without `postId`.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AcceptedPostInput' }
            example: { postId: 0198c5f2-7b1e-7c3a-9d41-5e2f8a6b0c17 }
      responses:
        '200':
          description: The thread.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
  /threads/{id}/posts:
    get:
      operationId: listPosts
      summary: Lists a thread's replies, oldest first.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
    post:
      operationId: createPost
      summary: Replies to a visible thread, and notifies its author.
      description: |
        Text with a blocked term is stored `hidden` until an editor restores it.
        A user without a name or accepted terms gets 403 `profileIncomplete`.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostInput' }
            example: { body: Commence par les temps et les prépositions. }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
  /posts/{id}:
    put:
      operationId: updatePost
      summary: Edits the caller's reply.
      description: |
        A blocked term hides it. Once an editor has removed it, the answer is 409 `contentRemoved`.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostInput' }
            example: { body: Commence par les temps et les prépositions. }
      responses:
        '200':
          description: The reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
    delete:
      operationId: deletePost
      summary: Deletes the caller's reply.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Deleted.
  /posts/{id}/vote:
    put:
      operationId: setPostVote
      summary: Gives or withdraws the caller's single upvote.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoteInput' }
            example: { hasVoted: true }
      responses:
        '200':
          description: The new count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VoteResult' }
components:
  schemas:
    ThreadSort:
      type: string
      enum: [newest, top]
    ForumState:
      type: string
      description: A `hidden` item waits for an editor, who makes it `visible` or `removed`.
      enum: [visible, hidden, removed]
    ThreadInput:
      type: object
      required: [subjectId, title, body]
      properties:
        subjectId: { type: string, format: uuid }
        title: { type: string, minLength: 5, maxLength: 120 }
        body: { type: string, minLength: 10, maxLength: 5000 }
        imageUrls:
          type: array
          description: Public images that the caller uploaded.
          maxItems: 3
          items: { type: string, maxLength: 100 }
    ThreadSummary:
      type: object
      required: [id, subjectId, subjectName, title, replyCount, upvotes, hasVoted, reportCount, state, createdAt]
      properties:
        id: { type: string, format: uuid }
        subjectId: { type: string, format: uuid }
        subjectName: { type: string }
        title: { type: string }
        replyCount: { type: integer }
        acceptedPostId: { type: string, format: uuid }
        authorId: { type: string, format: uuid, description: Absent for a deleted user. }
        authorName: { type: string, description: The first name and an initial. Absent for a deleted user. }
        upvotes: { type: integer }
        hasVoted: { type: boolean }
        reportCount: { type: integer }
        state: { $ref: '#/components/schemas/ForumState' }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
    Thread:
      allOf:
        - $ref: '#/components/schemas/ThreadSummary'
        - type: object
          required: [body, imageUrls]
          properties:
            body: { type: string }
            imageUrls: { type: array, items: { type: string } }
            acceptedPost: { $ref: '#/components/schemas/Post' }
    ThreadPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ThreadSummary' } }
        nextCursor: { type: string }
    PostInput:
      type: object
      required: [body]
      properties:
        body: { type: string, minLength: 1, maxLength: 5000, pattern: '\S' }
    Post:
      type: object
      required: [id, threadId, body, upvotes, hasVoted, reportCount, state, createdAt]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        body: { type: string }
        authorId: { type: string, format: uuid, description: Absent for a deleted user. }
        authorName: { type: string, description: The first name and an initial. Absent for a deleted user. }
        upvotes: { type: integer }
        hasVoted: { type: boolean }
        reportCount: { type: integer }
        state: { $ref: '#/components/schemas/ForumState' }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
    PostPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { type: string }
    AcceptedPostInput:
      type: object
      properties:
        postId: { type: string, format: uuid }
    VoteInput:
      type: object
      required: [hasVoted]
      properties:
        hasVoted: { type: boolean }
    VoteResult:
      type: object
      required: [upvotes, hasVoted]
      properties:
        upvotes: { type: integer }
        hasVoted: { type: boolean }
