paths:
  /home:
    get:
      operationId: getHome
      summary: Returns all that Home shows, and counts today toward the streak.
      x-access: user
      responses:
        '200':
          description: The Home summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
components:
  schemas:
    Home:
      type: object
      required: [user, activeDates, dueCardCount, newestOffers, applicationCount, unreadNotificationCount, unreadMessageCount]
      properties:
        user: { $ref: '#/components/schemas/User' }
        activeDates:
          type: array
          description: The Paris days of this week, from Monday, on which the user was active.
          items: { type: string, format: date }
        lastScore: { $ref: '#/components/schemas/HomeScore' }
        openAttempt: { $ref: '#/components/schemas/HomeAttempt' }
        reading: { $ref: '#/components/schemas/HomeReading' }
        dueCardCount: { type: integer }
        newestOffers:
          type: array
          items: { $ref: '#/components/schemas/HomeOffer' }
        applicationCount: { type: integer }
        unreadNotificationCount: { type: integer }
        unreadMessageCount: { type: integer }
    HomeScore:
      type: object
      description: The latest finished timed exam.
      required: [attemptId, exam, scoreCorrect, total, finishedAt]
      properties:
        attemptId: { type: string, format: uuid }
        exam: { $ref: '#/components/schemas/Exam' }
        scoreCorrect: { type: integer }
        total: { type: integer }
        scaledScore: { type: integer }
        finishedAt: { type: string, format: date-time }
    HomeAttempt:
      type: object
      description: The practice set or timed exam to resume.
      required: [id, exam, isTimed, answeredCount, total]
      properties:
        id: { type: string, format: uuid }
        exam: { $ref: '#/components/schemas/Exam' }
        isTimed: { type: boolean }
        part: { type: string }
        answeredCount: { type: integer }
        total: { type: integer }
    HomeReading:
      type: object
      description: The last note that the user left unfinished.
      required: [noteId, title, subjectName, progress]
      properties:
        noteId: { type: string, format: uuid }
        title: { type: string }
        subjectName: { type: string }
        progress: { type: number, format: double, minimum: 0, maximum: 1 }
    HomeOffer:
      type: object
      required: [id, title, companyName, city, contractType]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        companyName: { type: string }
        city: { type: string }
        contractType: { $ref: '#/components/schemas/ContractType' }
