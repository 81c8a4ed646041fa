paths:
  /me:
    get:
      operationId: getMe
      summary: Returns the signed-in user.
      x-access: user
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
    patch:
      operationId: updateMe
      summary: Changes the given profile fields.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileUpdate' }
            example: { displayName: Inès Marchal, studyLevel: businessSchool, city: Lyon, targetExam: TOEIC, acceptTerms: true }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
components:
  schemas:
    Role:
      type: string
      enum: [student, recruiter, editor]
    StudyLevel:
      type: string
      enum: [bachelor, prepClass, businessSchool, apprenticeship, other]
    TargetExam:
      type: string
      enum: [TOEIC, CFA, none]
    User:
      type: object
      required: [id, email, displayName, role, studyLevel, city, targetExam, language, emailNotifications, isProfileComplete, isPremium, streakDays, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        studyLevel: { $ref: '#/components/schemas/StudyLevel' }
        city: { type: string }
        targetExam: { $ref: '#/components/schemas/TargetExam' }
        language: { $ref: '#/components/schemas/Language' }
        emailNotifications: { type: boolean }
        isProfileComplete: { type: boolean, description: True once the user has a name and has accepted the terms. }
        isPremium: { type: boolean }
        premiumUntil: { type: string, format: date-time }
        streakDays: { type: integer }
        lastActiveDate: { type: string, format: date }
        createdAt: { type: string, format: date-time }
    ProfileUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 80, pattern: '\S' }
        studyLevel: { $ref: '#/components/schemas/StudyLevel' }
        city: { type: string, maxLength: 80 }
        targetExam: { $ref: '#/components/schemas/TargetExam' }
        language: { $ref: '#/components/schemas/Language' }
        emailNotifications: { type: boolean }
        acceptTerms: { type: boolean }
