paths:
  /attempts:
    post:
      operationId: startAttempt
      summary: Starts a practice set or a timed exam.
      description: |
        Starting a set releases the unanswered questions of the open one. A free user's set is cut to the
        questions left today. Refusals: 429 `dailyLimitReached`, 409 `examInProgress` (with `attemptId`),
        409 `bankTooSmall` (with `count`), 409 `examUnavailable` and 409 `noMistakes`.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AttemptRequest' }
            example: { exam: TOEIC, mode: practice, part: '5', questionCount: 10 }
      responses:
        '201':
          description: The attempt.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attempt' }
    get:
      operationId: listAttempts
      summary: Lists the caller's finished timed exams, newest first.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/ExamFilter'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/AttemptSummary' }
                  nextCursor: { type: string }
  /attempts/{id}:
    get:
      operationId: getAttempt
      summary: Returns one of the caller's attempts, to resume or to review.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The attempt.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attempt' }
  /attempts/{id}/answers/{questionId}:
    put:
      operationId: saveAttemptAnswer
      summary: Saves the answer to one question.
      description: |
        In a practice set the first answer stands, and is accepted even after the set was closed.
        In a timed exam the last answer stands; one that arrives after the end gets 409 `attemptFinished`.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: questionId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AttemptAnswerInput' }
            example: { chosenIndex: 2, answeredAt: '2027-01-11T09:00:00Z' }
      responses:
        '200':
          description: The stored answer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttemptAnswerReceipt' }
  /attempts/{id}/submit:
    post:
      operationId: submitAttempt
      summary: Ends an attempt. One that has already ended is returned unchanged.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The finished attempt.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attempt' }
  /practice/overview:
    get:
      operationId: getPracticeOverview
      summary: Returns today's usage and the attempts in progress.
      x-access: user
      responses:
        '200':
          description: The overview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PracticeOverview' }
  /practice/prefetch:
    post:
      operationId: prefetchPracticeSet
      summary: Reserves the next set, like the caller's last one, for use offline. Its first answer makes it the open set.
      x-access: user
      responses:
        '200':
          description: The overview. It has no `prefetchedSet` when the free limit or the bank leaves no question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PracticeOverview' }
  /progress:
    get:
      operationId: getProgress
      summary: Returns the caller's accuracy, totals and target for one exam.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/ExamFilter'
      responses:
        '200':
          description: The progress.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PracticeProgress' }
  /progress/target:
    put:
      operationId: setScoreTarget
      summary: Sets the score that the caller aims for.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScoreTarget' }
            example: { exam: TOEIC, score: 785 }
      responses:
        '204': { description: The target is stored. }
  /progress/toeic-estimate:
    get:
      operationId: getToeicEstimate
      summary: Returns the estimate of the caller's latest finished timed TOEIC exam.
      x-access: user
      responses:
        '200':
          description: '`estimate` is absent before the first exam.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  estimate: { $ref: '#/components/schemas/LatestToeicEstimate' }
components:
  parameters:
    ExamFilter:
      name: exam
      in: query
      description: TOEIC when absent.
      schema: { $ref: '#/components/schemas/Exam' }
  schemas:
    AttemptMode:
      type: string
      enum: [practice, timed]
    AttemptState:
      type: string
      enum: [inProgress, submitted, expired]
    AttemptRequest:
      type: object
      required: [exam, mode, questionCount]
      properties:
        exam: { $ref: '#/components/schemas/Exam' }
        mode: { $ref: '#/components/schemas/AttemptMode' }
        part:
          type: string
          maxLength: 40
          description: The TOEIC part or CFA topic of a practice set. All of them when absent.
        questionCount:
          type: integer
          minimum: 1
          maximum: 200
          description: At most 40 for a set; 50 or 200 for a timed TOEIC exam; 90 for a timed CFA exam.
        isMistakesSet:
          type: boolean
          description: Draws at most `questionCount` questions whose last answer was wrong.
    AttemptSummary:
      type: object
      required: [id, exam, mode, state, isMistakesSet, startedAt, total, answeredCount]
      properties:
        id: { type: string, format: uuid }
        exam: { $ref: '#/components/schemas/Exam' }
        mode: { $ref: '#/components/schemas/AttemptMode' }
        state: { $ref: '#/components/schemas/AttemptState' }
        part: { type: string }
        isMistakesSet: { type: boolean }
        startedAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        submittedAt: { type: string, format: date-time, description: Equals `endsAt` for an expired exam. }
        total: { type: integer }
        answeredCount: { type: integer }
        scoreCorrect: { type: integer, description: Absent until the attempt ends. }
        listeningScore: { type: integer, description: 'TOEIC estimate, absent for a section without questions.' }
        readingScore: { type: integer }
        scaledScore: { type: integer, description: The sum of both sections. }
        cefrLevel: { type: string, description: 'The highest level, A2 to C1, that both sections reach.' }
    Attempt:
      allOf:
        - $ref: '#/components/schemas/AttemptSummary'
        - type: object
          required: [questions, answers]
          properties:
            questions:
              type: array
              items: { $ref: '#/components/schemas/AttemptQuestion' }
            answers:
              type: array
              items: { $ref: '#/components/schemas/AttemptAnswer' }
    AttemptQuestion:
      type: object
      description: |
        A running timed exam has no `correctIndex`, `explanation` or `transcript`,
        and its spoken stems and options (TOEIC Parts 1 and 2) are empty.
      required: [id, part, stem, options]
      properties:
        id: { type: string, format: uuid }
        part: { type: string }
        groupId: { type: string, format: uuid }
        stem: { type: string }
        options:
          type: array
          items: { type: string }
        passage: { type: string, description: Markdown. }
        imageUrl: { type: string }
        audioUrl: { type: string }
        audioDurationMs: { type: integer }
        correctIndex: { type: integer }
        explanation: { type: string }
        transcript: { type: string }
    AttemptAnswerInput:
      type: object
      properties:
        chosenIndex:
          { type: integer, minimum: 0, maximum: 3, description: Required in a set. Absent in an exam for a blank answer. }
        isFlagged: { type: boolean, description: Timed exams only. }
        answeredAt:
          { type: string, format: date-time, description: 'Sets only. Clamped to between the start of the set and now.' }
    AttemptAnswer:
      type: object
      required: [questionId, isFlagged, answeredAt]
      properties:
        questionId: { type: string, format: uuid }
        chosenIndex: { type: integer }
        isFlagged: { type: boolean }
        answeredAt: { type: string, format: date-time }
    AttemptAnswerReceipt:
      type: object
      required: [answer]
      properties:
        answer: { $ref: '#/components/schemas/AttemptAnswer' }
        usage: { $ref: '#/components/schemas/PracticeUsage' }
    PracticeUsage:
      type: object
      description: The counts of one Paris day, and the limits that apply without Premium.
      required: [date, questionsAnswered, examsStarted, questionLimit, examLimit]
      properties:
        date: { type: string, format: date }
        questionsAnswered: { type: integer }
        examsStarted: { type: integer }
        questionLimit: { type: integer }
        examLimit: { type: integer }
    PracticeOverview:
      type: object
      required: [usage]
      properties:
        usage: { $ref: '#/components/schemas/PracticeUsage' }
        runningExam: { $ref: '#/components/schemas/AttemptSummary' }
        openSet: { $ref: '#/components/schemas/AttemptSummary' }
        prefetchedSet: { $ref: '#/components/schemas/AttemptSummary' }
    PartAccuracy:
      type: object
      required: [part, answeredCount, correctCount]
      properties:
        part: { type: string }
        answeredCount: { type: integer }
        correctCount: { type: integer }
    DayAccuracy:
      type: object
      required: [date, answeredCount, correctCount]
      properties:
        date: { type: string, format: date }
        answeredCount: { type: integer }
        correctCount: { type: integer }
    PracticeProgress:
      type: object
      required: [exam, questionsAnswered, examCount, mistakeCount, parts, days]
      properties:
        exam: { $ref: '#/components/schemas/Exam' }
        questionsAnswered: { type: integer }
        examCount: { type: integer }
        mistakeCount: { type: integer }
        targetScore: { type: integer }
        lastExam: { $ref: '#/components/schemas/AttemptSummary' }
        parts:
          type: array
          description: Every part, in exam order.
          items: { $ref: '#/components/schemas/PartAccuracy' }
        days:
          type: array
          description: The days with answers in this week and the 11 before it, oldest first.
          items: { $ref: '#/components/schemas/DayAccuracy' }
    ScoreTarget:
      type: object
      required: [exam, score]
      properties:
        exam: { $ref: '#/components/schemas/Exam' }
        score: { type: integer, minimum: 10, maximum: 990, description: A percentage for the CFA. }
    LatestToeicEstimate:
      type: object
      required: [attemptId, scaledScore, finishedAt]
      properties:
        attemptId: { type: string, format: uuid }
        scaledScore: { type: integer }
        finishedAt: { type: string, format: date-time }
