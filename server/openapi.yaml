# Assembled from server/openapi/*.yaml by `npm run generate:api`. Edit those files.
openapi: 3.0.3
info:
  title: Jalon API
  version: 1.0.0
  description: |
    `x-access` says who may call an operation: `public`, `optional` (a token is read if present),
    `user` (any signed-in account), `recruiter` or `editor`.

    A write outside `/auth` may carry an `Idempotency-Key` header of at most 100 characters.
    A replay returns the first successful response; the same key with another request gets 422.

    Every response has `X-Server-Time` (Unix milliseconds) and `X-Request-Id`.
paths:
  /me:
    get:
      operationId: getMe
      summary: Returns the signed-in user.
      x-access: user
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - account
      security:
        - bearer: []
    patch:
      operationId: updateMe
      summary: Changes the given profile fields.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProfileUpdate"
            example:
              displayName: Inès Marchal
              studyLevel: businessSchool
              city: Lyon
              targetExam: TOEIC
              acceptTerms: true
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - account
      security:
        - bearer: []
    delete:
      operationId: deleteMe
      summary: Closes the account at once. Its data is purged 28 days later.
      x-access: user
      parameters:
        - name: erasePosts
          in: query
          description: Also erases the user's forum threads and replies, at once.
          schema:
            type: boolean
      responses:
        "204":
          description: Closed.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - privacy
      security:
        - bearer: []
  /applications:
    get:
      operationId: listApplications
      summary: Lists the caller's applications, newest first.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of 20 applications.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApplicationPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - application
      security:
        - bearer: []
    post:
      operationId: createApplication
      summary: Applies to a published offer, and freezes the PDF of the CV.
      description: Errors are 409 `alreadyApplied`, `offerClosed`, `offerUnavailable` or `ownOffer`, and those of the CV export.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ApplicationInput"
            example:
              offerId: 0194f3a0-7c1e-7b52-9a3d-5e6f7a8b9c0d
              cvId: 0194f3a0-7c1e-7b52-9a3d-5e6f7a8b9c0e
              message: Je suis disponible dès le 5 juillet.
      responses:
        "201":
          description: The application.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Application"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - application
      security:
        - bearer: []
  /applications/{id}:
    get:
      operationId: getApplication
      summary: Returns an application to its author or to the offer's owner. The owner's first read sets `viewed`.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The application.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Application"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - application
      security:
        - bearer: []
    patch:
      operationId: updateApplication
      summary: Sets the status of an application to one of the caller's offers.
      description: A withdrawn application gives 409 `applicationWithdrawn`.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ApplicationUpdate"
            example:
              status: shortlisted
      responses:
        "200":
          description: The application.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Application"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - application
      security:
        - bearer: []
  /applications/{id}/withdraw:
    post:
      operationId: withdrawApplication
      summary: Withdraws one of the caller's applications for good.
      description: A rejected application gives 409 `applicationRejected`.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The application.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Application"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - application
      security:
        - bearer: []
  /applications/{id}/pdf:
    get:
      operationId: getApplicationPdf
      summary: Serves the frozen CV to the applicant or to the offer's owner. The owner's first read sets `viewed`.
      x-access: user
      x-download: true
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The PDF as it was sent.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - application
      security:
        - bearer: []
  /offers/{id}/applications:
    get:
      operationId: listOfferApplications
      summary: Lists the applications to one of the caller's offers, newest first.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: status
          in: query
          schema:
            $ref: "#/components/schemas/ApplicationStatus"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of 20 applications.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApplicationPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - application
      security:
        - bearer: []
  /auth/code/request:
    post:
      operationId: requestCode
      summary: Mails a six-digit sign-in code.
      description: Errors are 422 `invalidEmail`, 429 `tooManyCodeRequests` and 503 `mailUnavailable`.
      x-access: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeRequest"
            example:
              email: ines@example.com
              language: fr
      responses:
        "204":
          description: The code was mailed.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - auth
      security: []
  /auth/code/verify:
    post:
      operationId: verifyCode
      summary: Exchanges a code for a session, and creates the account on first use.
      description: |
        Errors are 401 `wrongCode` (with `remainingAttemptCount`), 429 `tooManyWrongCodes` (with `Retry-After`),
        and 403 `accountClosed` or `accountSuspended`.
      x-access: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeVerification"
            example:
              email: ines@example.com
              code: "482917"
      responses:
        "200":
          description: Signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - auth
      security: []
  /auth/passkey/challenge:
    post:
      operationId: createPasskeyChallenge
      summary: Starts a passkey sign-in.
      x-access: public
      responses:
        "200":
          description: WebAuthn request options.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PasskeyChallenge"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - auth
      security: []
  /auth/passkey/verify:
    post:
      operationId: verifyPasskey
      summary: Exchanges a passkey assertion for a session.
      description: Errors are 422 `passkeyRejected`, and 403 `accountClosed` or `accountSuspended`.
      x-access: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasskeyResponse"
            example:
              challengeId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b
              credential:
                id: AQID
                type: public-key
      responses:
        "200":
          description: Signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - auth
      security: []
  /auth/passkey/registration/challenge:
    post:
      operationId: createPasskeyRegistrationChallenge
      summary: Starts the creation of a passkey for the signed-in user.
      x-access: user
      responses:
        "200":
          description: WebAuthn creation options.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PasskeyChallenge"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - auth
      security:
        - bearer: []
  /auth/passkey/registration/verify:
    post:
      operationId: registerPasskey
      summary: Stores a new passkey; 422 `passkeyRejected` if it does not verify.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasskeyResponse"
            example:
              challengeId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b
              credential:
                id: AQID
                type: public-key
              name: iPhone
      responses:
        "201":
          description: Stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Passkey"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - auth
      security:
        - bearer: []
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes the current session.
      x-access: user
      responses:
        "204":
          description: Revoked.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - auth
      security:
        - bearer: []
  /me/passkeys:
    get:
      operationId: listPasskeys
      summary: Lists the user's passkeys.
      x-access: user
      responses:
        "200":
          description: Oldest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Passkey"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - auth
      security:
        - bearer: []
  /me/passkeys/{id}:
    delete:
      operationId: deletePasskey
      summary: Removes one of the user's passkeys.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Removed.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - auth
      security:
        - bearer: []
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      summary: Associates this domain's passkeys with the iOS app.
      x-access: public
      responses:
        "200":
          description: The association file.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: true
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - auth
      security: []
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssetLinks
      summary: Associates this domain's passkeys with the Android app.
      x-access: public
      responses:
        "200":
          description: The statement list.
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  additionalProperties: true
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - auth
      security: []
  /billing/verify:
    post:
      operationId: verifyReceipt
      summary: Verifies a store receipt and binds its subscription to the account.
      description: |
        A genuine receipt of an expired, refunded or pending subscription answers 200 and grants nothing.
        Errors are 422 `receiptRejected`, 409 `receiptInUse`, and 503 `storeNotConfigured` or `storeUnavailable`.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StoreReceipt"
            example:
              store: google
              receipt: opaque-purchase-token
      responses:
        "200":
          description: The user, with `isPremium` and `premiumUntil` up to date.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - billing
      security:
        - bearer: []
  /billing/notifications/apple:
    post:
      operationId: receiveAppleNotification
      summary: Receives App Store Server Notifications, version 2.
      x-access: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - signedPayload
              properties:
                signedPayload:
                  type: string
                  minLength: 1
                  maxLength: 100000
            example:
              signedPayload: header.payload.signature
      responses:
        "200":
          description: Applied or ignored.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - billing
      security: []
  /billing/notifications/google:
    post:
      operationId: receiveGoogleNotification
      summary: Receives Google Play's real-time developer notifications from a Pub/Sub push subscription.
      x-access: public
      parameters:
        - name: token
          in: query
          required: true
          description: The value of `GOOGLE_NOTIFICATION_TOKEN`.
          schema:
            type: string
            minLength: 1
            maxLength: 200
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - message
              properties:
                message:
                  type: object
                  required:
                    - data
                  properties:
                    data:
                      type: string
                      format: byte
                      maxLength: 20000
            example:
              message:
                data: e30=
      responses:
        "200":
          description: Applied or ignored.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - billing
      security: []
  /cvs:
    get:
      operationId: listCvs
      summary: Lists the caller's CVs, last saved first. There are at most 20, so the list has one page.
      x-access: user
      responses:
        "200":
          description: The CVs.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CvList"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - cv
      security:
        - bearer: []
    post:
      operationId: createCv
      summary: Creates a CV at version 1.
      description: The 21st CV gets 422 `cvLimitReached`.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CvCreation"
            example:
              title: CV Stage finance
              templateId: modern
              language: fr
              identity:
                fullName: Inès Marchal
                email: ines.marchal@example.com
              sections:
                - type: education
                  items:
                    - title: Master Finance
                      organization: Institut Valmont
                      startDate: "2026"
                      endDate: "2028"
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Cv"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - cv
      security:
        - bearer: []
  /cvs/{id}:
    get:
      operationId: getCv
      summary: Returns one of the caller's CVs.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The CV.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Cv"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - cv
      security:
        - bearer: []
    put:
      operationId: updateCv
      summary: Replaces the content of a CV.
      description: |
        The save is accepted if `baseVersion` is the stored version, or if the last save had the same `editSessionId`.
        Otherwise the answer is 409 `cvConflict`.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CvUpdate"
            example:
              baseVersion: 1
              title: CV Stage finance
              templateId: classic
              language: fr
              identity:
                fullName: Inès Marchal
                email: ines.marchal@example.com
              sections:
                - type: education
                  items:
                    - title: Master Finance
                      organization: Institut Valmont
                      startDate: "2026"
                      endDate: "2028"
      responses:
        "200":
          description: Saved.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Cv"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - cv
      security:
        - bearer: []
    delete:
      operationId: deleteCv
      summary: Deletes one of the caller's CVs, if it exists. Applications keep their frozen PDF.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The caller has no CV with this ID any more.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - cv
      security:
        - bearer: []
  /cvs/{id}/pdf:
    get:
      operationId: getCvPdf
      summary: Draws one of the caller's CVs.
      description: |
        Errors are 422 `cvIncomplete`, whose `missingSection` is `identity` or `education`,
        and 422 `cvUnsupportedCharacters`, whose `characters` lists those that no bundled font covers.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: omitUnsupportedCharacters
          in: query
          description: Draws the CV without the characters that `cvUnsupportedCharacters` named.
          schema:
            type: boolean
      responses:
        "200":
          description: The PDF.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - cv
      security:
        - bearer: []
  /editor/overview:
    get:
      operationId: getEditorOverview
      summary: Counts the content.
      x-access: editor
      responses:
        "200":
          description: Found.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EditorOverview"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
  /subjects:
    post:
      operationId: createSubject
      summary: Creates a subject.
      x-access: editor
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SubjectInput"
            example:
              name: Marketing
              icon: globe
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedContent"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
    get:
      operationId: listSubjects
      summary: Lists every subject, in display order.
      x-access: user
      responses:
        "200":
          description: The subjects.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SubjectPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - study
      security:
        - bearer: []
  /subjects/{id}:
    put:
      operationId: updateSubject
      summary: Replaces a subject.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SubjectInput"
            example:
              name: Marketing
              icon: globe
      responses:
        "200":
          description: Done.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedContent"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
    delete:
      operationId: deleteSubject
      summary: Deletes a subject. One with notes, decks or threads gives 409 `subjectNotEmpty`.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
  /subject-order:
    put:
      operationId: setSubjectOrder
      summary: Orders the subjects. Those not listed follow in their current order.
      x-access: editor
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SubjectOrder"
            example:
              subjectIds:
                - 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
  /notes:
    post:
      operationId: createNote
      summary: Creates a note.
      x-access: editor
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NoteInput"
            example:
              subjectId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b
              kind: note
              title: La VAN
              bodyMarkdown: Texte
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedContent"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
    get:
      operationId: listNotes
      summary: Lists notes and sheets in course order or, with `query`, title matches first.
      x-access: user
      parameters:
        - name: subjectId
          in: query
          schema:
            type: string
            format: uuid
        - name: query
          in: query
          description: Word prefixes to find in the title or the body.
          schema:
            type: string
            maxLength: 100
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of notes, without their bodies.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotePage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - study
      security:
        - bearer: []
  /notes/{id}:
    put:
      operationId: updateNote
      summary: Replaces a note.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NoteInput"
            example:
              subjectId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b
              kind: note
              title: La VAN
              bodyMarkdown: Texte
      responses:
        "200":
          description: Done.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedContent"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
    delete:
      operationId: deleteNote
      summary: Deletes a note or a sheet.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
    get:
      operationId: getNote
      summary: Returns a note or a sheet, with the caller's reading position.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The note.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Note"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - study
      security:
        - bearer: []
  /decks:
    post:
      operationId: createDeck
      summary: Creates a deck.
      x-access: editor
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DeckInput"
            example:
              subjectId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b
              title: Ratios
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedContent"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
    get:
      operationId: listDecks
      summary: Lists the decks of a subject or, without `subjectId`, all public decks and the caller's private one.
      x-access: user
      parameters:
        - name: subjectId
          in: query
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of at most 1,000 decks.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeckPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - study
      security:
        - bearer: []
  /decks/{id}:
    put:
      operationId: updateDeck
      summary: Replaces a deck.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DeckInput"
            example:
              subjectId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b
              title: Ratios
      responses:
        "200":
          description: Done.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedContent"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
    delete:
      operationId: deleteDeck
      summary: Deletes a public deck, its cards and their reviews.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
  /decks/{id}/cards:
    post:
      operationId: createCard
      summary: Creates a card.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CardInput"
            example:
              front: taux réel
              back: real rate
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedContent"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
    get:
      operationId: listDeckCards
      summary: Lists the cards of a deck, in order.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of at most 1,000 cards.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CardPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - study
      security:
        - bearer: []
  /cards/{id}:
    put:
      operationId: updateCard
      summary: Replaces a card.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CardInput"
            example:
              front: taux réel
              back: real rate
      responses:
        "200":
          description: Done.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedContent"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
    delete:
      operationId: deleteCard
      summary: Deletes a card of a public deck, and its reviews.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
  /editor/decks/{id}/cards:
    get:
      operationId: searchDeckCards
      summary: Lists the cards of a public deck, last first.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/ContentQuery"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Found.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EditorCardPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
  /questions:
    get:
      operationId: listQuestionItems
      summary: Lists single questions and groups, newest first. A group has the ID of its first question.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/ContentQuery"
        - $ref: "#/components/parameters/QuestionExam"
        - $ref: "#/components/parameters/QuestionPart"
        - $ref: "#/components/parameters/QuestionState"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Found.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionItemPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
    post:
      operationId: createQuestionItem
      summary: Creates a single question or, in TOEIC parts 3, 4, 6 and 7, a group.
      x-access: editor
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QuestionItemInput"
            example:
              exam: TOEIC
              part: "5"
              status: draft
              prompts:
                - stem: The report is due _____ Friday.
                  options:
                    - by
                    - at
                    - of
                    - to
                  correctIndex: 0
                  explanation: By marque une échéance.
                  difficulty: 1
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionItem"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
  /questions/{id}:
    get:
      operationId: getQuestionItem
      summary: Returns a question, with its whole group if it has one.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: Found.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionItem"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
    put:
      operationId: updateQuestionItem
      summary: Replaces a question or its whole group. It cannot change from one to the other.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QuestionItemInput"
            example:
              exam: TOEIC
              part: "5"
              status: draft
              prompts:
                - stem: The report is due _____ Friday.
                  options:
                    - by
                    - at
                    - of
                    - to
                  correctIndex: 0
                  explanation: By marque une échéance.
                  difficulty: 1
      responses:
        "200":
          description: Done.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionItem"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
    delete:
      operationId: deleteQuestionItem
      summary: Deletes a question with its group. One that a student has received gives 409 `questionInUse`.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Done.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
  /question-status-changes:
    post:
      operationId: changeQuestionStatus
      summary: Publishes or unpublishes the listed questions, or else those that match the filter, each with its group.
      description: |
        One request changes at most 1,000 items; repeat it while `hasMore` is true.
        A group with too few questions gives 422 `groupNotPublishable`, and the request changes nothing.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/ContentQuery"
        - $ref: "#/components/parameters/QuestionExam"
        - $ref: "#/components/parameters/QuestionPart"
        - $ref: "#/components/parameters/QuestionState"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QuestionStatusChange"
            example:
              status: published
              questionIds:
                - 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b
      responses:
        "200":
          description: Done.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionStatusResult"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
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
        - $ref: "#/components/parameters/ImportKind"
        - $ref: "#/components/parameters/ImportDeckId"
        - $ref: "#/components/parameters/FileLanguage"
        - name: dryRun
          in: query
          description: Checks and counts without storing.
          schema:
            type: boolean
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
            example:
              file: questions.csv
      responses:
        "200":
          description: Done.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportReport"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
  /imports/template:
    get:
      operationId: getImportTemplate
      summary: Returns a CSV file with the header and example rows.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/ImportKind"
        - $ref: "#/components/parameters/FileLanguage"
      responses:
        "200":
          description: UTF-8 with a byte order mark. French files use semicolons.
          content:
            text/csv:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
  /exports:
    get:
      operationId: exportFile
      summary: Returns the matching questions, the cards of a deck or the open imported offers, as CSV that imports unchanged.
      description: |
        An export that would exceed the import limits gives 422 `exportTooLarge`.
      x-access: editor
      x-download: true
      parameters:
        - $ref: "#/components/parameters/ImportKind"
        - $ref: "#/components/parameters/ImportDeckId"
        - $ref: "#/components/parameters/FileLanguage"
        - $ref: "#/components/parameters/ContentQuery"
        - $ref: "#/components/parameters/QuestionExam"
        - $ref: "#/components/parameters/QuestionPart"
        - $ref: "#/components/parameters/QuestionState"
      responses:
        "200":
          description: UTF-8 with a byte order mark. French files use semicolons.
          content:
            text/csv:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - editor
      security:
        - bearer: []
  /threads:
    get:
      operationId: listThreads
      summary: Lists visible threads, except those of users whom the caller blocks.
      x-access: user
      parameters:
        - name: query
          in: query
          description: Word prefixes of the title. Case, accents and punctuation are ignored.
          schema:
            type: string
            maxLength: 120
        - name: subjectId
          in: query
          schema:
            type: string
            format: uuid
        - name: sort
          in: query
          description: The default is `newest`.
          schema:
            $ref: "#/components/schemas/ThreadSort"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ThreadPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - forum
      security:
        - bearer: []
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
            schema:
              $ref: "#/components/schemas/ThreadInput"
            example:
              subjectId: 0198c5f2-7b1e-7c3a-9d41-5e2f8a6b0c17
              title: Comment réviser la partie 5 du TOEIC
              body: Je cherche une méthode sur deux semaines.
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - forum
      security:
        - bearer: []
  /threads/{id}:
    get:
      operationId: getThread
      summary: Returns a thread. Only its author and editors can read one that is not visible.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The thread.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - forum
      security:
        - bearer: []
    put:
      operationId: updateThread
      summary: Edits the caller's thread.
      description: |
        A blocked term hides it. Once an editor has removed it, the answer is 409 `contentRemoved`.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ThreadInput"
            example:
              subjectId: 0198c5f2-7b1e-7c3a-9d41-5e2f8a6b0c17
              title: Comment réviser la partie 5 du TOEIC
              body: Je cherche une méthode sur deux semaines.
      responses:
        "200":
          description: The thread.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - forum
      security:
        - bearer: []
    delete:
      operationId: deleteThread
      summary: Deletes the caller's thread, with its replies and images.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - forum
      security:
        - bearer: []
  /threads/{id}/vote:
    put:
      operationId: setThreadVote
      summary: Gives or withdraws the caller's single upvote.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VoteInput"
            example:
              hasVoted: true
      responses:
        "200":
          description: The new count.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/VoteResult"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - forum
      security:
        - bearer: []
  /threads/{id}/accepted-post:
    put:
      operationId: setAcceptedPost
      summary: Marks one reply as the answer to the caller's thread, or none without `postId`.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AcceptedPostInput"
            example:
              postId: 0198c5f2-7b1e-7c3a-9d41-5e2f8a6b0c17
      responses:
        "200":
          description: The thread.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - forum
      security:
        - bearer: []
  /threads/{id}/posts:
    get:
      operationId: listPosts
      summary: Lists a thread's replies, oldest first.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PostPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - forum
      security:
        - bearer: []
    post:
      operationId: createPost
      summary: Replies to a visible thread, and notifies its author.
      description: |
        Text with a blocked term is stored `hidden` until an editor restores it.
        A user without a name or accepted terms gets 403 `profileIncomplete`.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PostInput"
            example:
              body: Commence par les temps et les prépositions.
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Post"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - forum
      security:
        - bearer: []
  /posts/{id}:
    put:
      operationId: updatePost
      summary: Edits the caller's reply.
      description: |
        A blocked term hides it. Once an editor has removed it, the answer is 409 `contentRemoved`.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PostInput"
            example:
              body: Commence par les temps et les prépositions.
      responses:
        "200":
          description: The reply.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Post"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - forum
      security:
        - bearer: []
    delete:
      operationId: deletePost
      summary: Deletes the caller's reply.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - forum
      security:
        - bearer: []
  /posts/{id}/vote:
    put:
      operationId: setPostVote
      summary: Gives or withdraws the caller's single upvote.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VoteInput"
            example:
              hasVoted: true
      responses:
        "200":
          description: The new count.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/VoteResult"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - forum
      security:
        - bearer: []
  /home:
    get:
      operationId: getHome
      summary: Returns all that Home shows, and counts today toward the streak.
      x-access: user
      responses:
        "200":
          description: The Home summary.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Home"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - home
      security:
        - bearer: []
  /housing-listings:
    get:
      operationId: searchHousingListings
      summary: Lists published listings, newest first.
      description: Leaves out the listings of suspended users and of users whom the caller blocks.
      x-access: user
      parameters:
        - name: city
          in: query
          description: Ignores case, accents, punctuation and the arrondissement.
          schema:
            type: string
            maxLength: 80
        - name: maxRent
          in: query
          description: The highest monthly rent in euros, charges included.
          schema:
            type: integer
            minimum: 0
            maximum: 100000
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of listings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HousingSearchPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - housing
      security:
        - bearer: []
    post:
      operationId: createHousingListing
      summary: Creates a pending listing.
      x-access: recruiter
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/HousingListingInput"
            example:
              title: Studio près du métro
              city: Lyon 7e
              rentEuros: 540
              surfaceM2: 21
              description: Studio calme au troisième étage.
      responses:
        "201":
          description: Created.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HousingListing"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - housing
      security:
        - bearer: []
  /housing-listings/{id}:
    get:
      operationId: getHousingListing
      summary: Returns a published listing, or one in any state to its publisher and to editors.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The listing.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HousingListing"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - housing
      security:
        - bearer: []
    put:
      operationId: updateHousingListing
      summary: Replaces one of the caller's listings and returns it to pending.
      x-access: recruiter
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/HousingListingInput"
            example:
              title: Studio près du métro
              city: Lyon 7e
              rentEuros: 540
              surfaceM2: 21
              description: Studio calme au troisième étage.
      responses:
        "200":
          description: Saved.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HousingListing"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - housing
      security:
        - bearer: []
  /housing-listings/{id}/close:
    post:
      operationId: closeHousingListing
      summary: Closes one of the caller's listings. Its conversations stay open.
      x-access: recruiter
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: Closed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HousingListing"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - housing
      security:
        - bearer: []
  /me/housing-listings:
    get:
      operationId: listOwnHousingListings
      summary: Lists the caller's listings in every state, newest first.
      x-access: recruiter
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of listings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HousingListingPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - housing
      security:
        - bearer: []
  /legal/{document}:
    get:
      operationId: getLegalDocument
      summary: Returns the terms of use or the privacy policy.
      x-access: public
      parameters:
        - name: document
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/LegalDocumentName"
        - $ref: "#/components/parameters/PageLanguage"
      responses:
        "200":
          description: The document.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LegalDocument"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - legal
      security: []
  /operator:
    get:
      operationId: getOperator
      summary: Returns the legal name and the contact details of whoever runs this server.
      x-access: public
      responses:
        "200":
          description: The operator.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Operator"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - legal
      security: []
  /terms:
    get:
      operationId: getTermsPage
      summary: Serves the terms of use as a web page.
      x-access: public
      parameters:
        - $ref: "#/components/parameters/PageLanguage"
      responses:
        "200":
          $ref: "#/components/responses/WebPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - legal
      security: []
  /privacy:
    get:
      operationId: getPrivacyPage
      summary: Serves the privacy policy as a web page.
      x-access: public
      parameters:
        - $ref: "#/components/parameters/PageLanguage"
      responses:
        "200":
          $ref: "#/components/responses/WebPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - legal
      security: []
  /media:
    post:
      operationId: uploadMedia
      summary: Stores an image, or an audio file for an editor.
      description: |
        Images are JPEG or PNG of at most 5 MB and 25 megapixels; they are stored upright, resized and without metadata.
        Audio is MP3 or M4A of at most 50 MB. The type is read from the content.
        Errors are 413 `imageTooLarge` or `payloadTooLarge`, 422 `unsupportedMediaType`, `imageTooManyPixels`
        or `imageUnreadable`, and 429 `tooManyUploads`.
      x-access: user
      x-upload-limit: 52428800
      parameters:
        - name: visibility
          in: query
          description: Only its owner can read a private file. The default is `private`.
          schema:
            $ref: "#/components/schemas/MediaVisibility"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
            example:
              file: photo.jpg
      responses:
        "201":
          description: Stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Media"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - media
      security:
        - bearer: []
  /media/{id}:
    get:
      operationId: getMedia
      summary: Serves a stored file, with Range support.
      x-access: optional
      x-download: true
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: thumbnail
          in: query
          description: For an image, serves the copy of at most 640 pixels a side.
          schema:
            type: boolean
      responses:
        "200":
          description: The file.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        "206":
          description: The requested range.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - media
      security:
        - {}
        - bearer: []
  /messages:
    post:
      operationId: sendMessage
      summary: Sends a message about a listing.
      description: |
        A user starts a conversation with the publisher of a published listing; either can then continue it.
        Errors are 409 `listingUnavailable`, `recipientBlocked` or `recipientUnavailable`, and 422 `tooManyConversations`.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MessageInput"
            example:
              listingId: 0194f7a2-6c1e-7b3a-9d42-5e8f1a2b3c4d
              body: Le studio est-il libre en septembre ?
      responses:
        "201":
          description: Sent.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Message"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - messaging
      security:
        - bearer: []
  /conversations:
    get:
      operationId: listConversations
      summary: Lists the caller's conversations by latest message, without those with users whom the caller blocks.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of the inbox.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InboxPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - messaging
      security:
        - bearer: []
  /conversations/{listingId}/{participantId}:
    get:
      operationId: getConversation
      summary: Returns a conversation of the caller, or one that the caller can start.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/ListingId"
        - $ref: "#/components/parameters/ParticipantId"
      responses:
        "200":
          description: The conversation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Conversation"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - messaging
      security:
        - bearer: []
  /conversations/{listingId}/{participantId}/messages:
    get:
      operationId: listMessages
      summary: Lists the messages between the caller and a participant, newest first.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/ListingId"
        - $ref: "#/components/parameters/ParticipantId"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of messages.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MessagePage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - messaging
      security:
        - bearer: []
  /messages/{id}/read:
    post:
      operationId: markMessagesRead
      summary: Marks a received message as read, with the earlier ones of its conversation.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Marked, or the caller has no such message.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - messaging
      security:
        - bearer: []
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
            schema:
              $ref: "#/components/schemas/ReportInput"
            example:
              targetType: thread
              targetId: 0198c5f2-7b1e-7c3a-9d41-5e2f8a6b0c17
              reason: spam
      responses:
        "204":
          description: Recorded.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - moderation
      security:
        - bearer: []
  /blocks:
    get:
      operationId: listBlockedUsers
      summary: Lists the users whom the caller blocks, latest first.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RestrictedUserPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - moderation
      security:
        - bearer: []
  /blocks/{id}:
    put:
      operationId: blockUser
      summary: Blocks a user.
      description: |
        Blocking oneself gives 422 `cannotBlockSelf`.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Blocked.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - moderation
      security:
        - bearer: []
    delete:
      operationId: unblockUser
      summary: Unblocks a user.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Unblocked.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - moderation
      security:
        - bearer: []
  /moderation/queue:
    get:
      operationId: listModerationQueue
      summary: Lists the items that wait for an editor, latest first.
      x-access: editor
      parameters:
        - name: category
          in: query
          schema:
            $ref: "#/components/schemas/ModerationCategory"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ModerationQueuePage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - moderation
      security:
        - bearer: []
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
            schema:
              $ref: "#/components/schemas/ModerationDecisionInput"
            example:
              targetType: thread
              targetId: 0198c5f2-7b1e-7c3a-9d41-5e2f8a6b0c17
              decision: remove
              reason: Vente de sujets d’examen.
      responses:
        "204":
          description: Applied.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - moderation
      security:
        - bearer: []
  /moderation/audit-log:
    get:
      operationId: listAuditEntries
      summary: Lists what editors decided, latest first.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditEntryPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - moderation
      security:
        - bearer: []
  /moderation/suspensions:
    get:
      operationId: listSuspendedUsers
      summary: Lists the suspended users, latest first.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RestrictedUserPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - moderation
      security:
        - bearer: []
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
            schema:
              $ref: "#/components/schemas/SuspensionInput"
            example:
              userId: 0198c5f2-7b1e-7c3a-9d41-5e2f8a6b0c17
              reason: Insultes répétées.
      responses:
        "204":
          description: Suspended.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - moderation
      security:
        - bearer: []
  /moderation/suspensions/{id}:
    delete:
      operationId: reinstateUser
      summary: Lets a suspended user sign in again.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Reinstated.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - moderation
      security:
        - bearer: []
  /moderation/blocked-terms:
    get:
      operationId: listBlockedTerms
      summary: Lists every blocked term, in alphabetical order.
      x-access: editor
      responses:
        "200":
          description: The terms.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BlockedTermList"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - moderation
      security:
        - bearer: []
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
            schema:
              $ref: "#/components/schemas/BlockedTermInput"
            example:
              term: argent facile
      responses:
        "201":
          description: Added.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BlockedTerm"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - moderation
      security:
        - bearer: []
  /moderation/blocked-terms/{id}:
    delete:
      operationId: deleteBlockedTerm
      summary: Removes a blocked term.
      x-access: editor
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Removed.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - moderation
      security:
        - bearer: []
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the caller's notifications, newest first.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of notifications.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotificationPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - notification
      security:
        - bearer: []
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      summary: Marks a notification as read.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: includeOlder
          in: query
          description: Also marks every older notification.
          schema:
            type: boolean
      responses:
        "204":
          description: Marked, or the caller has no such notification.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - notification
      security:
        - bearer: []
  /offers:
    get:
      operationId: searchOffers
      summary: Searches the published offers, newest first.
      x-access: user
      parameters:
        - name: query
          in: query
          schema:
            type: string
            maxLength: 100
        - name: city
          in: query
          schema:
            type: string
            maxLength: 100
        - name: contractType
          in: query
          schema:
            $ref: "#/components/schemas/ContractType"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of 20 offers.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OfferPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - offer
      security:
        - bearer: []
    post:
      operationId: createOffer
      summary: Submits an offer to the editors.
      x-access: recruiter
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OfferInput"
            example:
              title: Analyste financier junior
              profession: Finance
              companyName: Orvelle Finance
              city: Lyon
              contractType: internship
              description: Tu étudies les comptes de PME régionales avec une équipe de six analystes.
      responses:
        "201":
          description: The pending offer.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Offer"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - offer
      security:
        - bearer: []
  /offers/{id}:
    get:
      operationId: getOffer
      summary: Returns a published or closed offer. Its owner and editors can read it in any state.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The offer.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Offer"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - offer
      security:
        - bearer: []
    put:
      operationId: updateOffer
      summary: Replaces one of the caller's offers. A change returns it to `pending`.
      description: A closed offer gives 409 `offerClosed`.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OfferInput"
            example:
              title: Analyste financier junior
              profession: Finance
              companyName: Orvelle Finance
              city: Lyon
              contractType: internship
              description: Tu étudies les comptes de PME régionales avec une équipe de six analystes.
      responses:
        "200":
          description: The offer.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Offer"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - offer
      security:
        - bearer: []
  /offers/{id}/close:
    post:
      operationId: closeOffer
      summary: Closes one of the caller's offers, keeps its applications and tells the applicants.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Closed.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - offer
      security:
        - bearer: []
  /me/offers:
    get:
      operationId: listOwnOffers
      summary: Lists the offers that the caller submitted or imported, newest first.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of 20 offers.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnOfferPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - offer
      security:
        - bearer: []
  /cities:
    get:
      operationId: listCities
      summary: Suggests up to 10 cities that have published offers or listings.
      x-access: user
      parameters:
        - name: query
          in: query
          schema:
            type: string
            maxLength: 100
      responses:
        "200":
          description: The cities, most active first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CityList"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - offer
      security:
        - bearer: []
  /saved-searches:
    get:
      operationId: listSavedSearches
      summary: Lists the caller's saved searches, newest first.
      x-access: user
      responses:
        "200":
          description: The saved searches.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedSearchList"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - offer
      security:
        - bearer: []
    post:
      operationId: createSavedSearch
      summary: Saves a search, with alerts on. An equivalent saved search is returned instead of a copy.
      description: Past 20 saved searches the answer is 422 `tooManySavedSearches`.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SavedSearchInput"
            example:
              query: finance
              city: Lyon
              contractType: internship
      responses:
        "201":
          description: The saved search.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedSearch"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - offer
      security:
        - bearer: []
  /saved-searches/{id}:
    patch:
      operationId: updateSavedSearch
      summary: Turns the alerts of a saved search on or off.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SavedSearchUpdate"
            example:
              hasAlerts: false
      responses:
        "200":
          description: The saved search.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedSearch"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - offer
      security:
        - bearer: []
    delete:
      operationId: deleteSavedSearch
      summary: Deletes a saved search.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - offer
      security:
        - bearer: []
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
            schema:
              $ref: "#/components/schemas/AttemptRequest"
            example:
              exam: TOEIC
              mode: practice
              part: "5"
              questionCount: 10
      responses:
        "201":
          description: The attempt.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Attempt"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - practice
      security:
        - bearer: []
    get:
      operationId: listAttempts
      summary: Lists the caller's finished timed exams, newest first.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/ExamFilter"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/AttemptSummary"
                  nextCursor:
                    type: string
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - practice
      security:
        - bearer: []
  /attempts/{id}:
    get:
      operationId: getAttempt
      summary: Returns one of the caller's attempts, to resume or to review.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The attempt.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Attempt"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - practice
      security:
        - bearer: []
  /attempts/{id}/answers/{questionId}:
    put:
      operationId: saveAttemptAnswer
      summary: Saves the answer to one question.
      description: |
        In a practice set the first answer stands, and is accepted even after the set was closed.
        In a timed exam the last answer stands; one that arrives after the end gets 409 `attemptFinished`.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: questionId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AttemptAnswerInput"
            example:
              chosenIndex: 2
              answeredAt: 2027-01-11T09:00:00Z
      responses:
        "200":
          description: The stored answer.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AttemptAnswerReceipt"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - practice
      security:
        - bearer: []
  /attempts/{id}/submit:
    post:
      operationId: submitAttempt
      summary: Ends an attempt. One that has already ended is returned unchanged.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The finished attempt.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Attempt"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - practice
      security:
        - bearer: []
  /practice/overview:
    get:
      operationId: getPracticeOverview
      summary: Returns today's usage and the attempts in progress.
      x-access: user
      responses:
        "200":
          description: The overview.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PracticeOverview"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - practice
      security:
        - bearer: []
  /practice/prefetch:
    post:
      operationId: prefetchPracticeSet
      summary: Reserves the next set, like the caller's last one, for use offline. Its first answer makes it the open set.
      x-access: user
      responses:
        "200":
          description: The overview. It has no `prefetchedSet` when the free limit or the bank leaves no question.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PracticeOverview"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - practice
      security:
        - bearer: []
  /progress:
    get:
      operationId: getProgress
      summary: Returns the caller's accuracy, totals and target for one exam.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/ExamFilter"
      responses:
        "200":
          description: The progress.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PracticeProgress"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - practice
      security:
        - bearer: []
  /progress/target:
    put:
      operationId: setScoreTarget
      summary: Sets the score that the caller aims for.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ScoreTarget"
            example:
              exam: TOEIC
              score: 785
      responses:
        "204":
          description: The target is stored.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - practice
      security:
        - bearer: []
  /progress/toeic-estimate:
    get:
      operationId: getToeicEstimate
      summary: Returns the estimate of the caller's latest finished timed TOEIC exam.
      x-access: user
      responses:
        "200":
          description: "`estimate` is absent before the first exam."
          content:
            application/json:
              schema:
                type: object
                properties:
                  estimate:
                    $ref: "#/components/schemas/LatestToeicEstimate"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - practice
      security:
        - bearer: []
  /me/export:
    get:
      operationId: exportMe
      summary: Returns everything that is stored about the user.
      x-access: user
      x-download: true
      responses:
        "200":
          description: The export.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DataExport"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - privacy
      security:
        - bearer: []
  /delete-account:
    get:
      operationId: getDeletionPage
      summary: Serves the public page for deleting an account without the app.
      x-access: public
      parameters:
        - $ref: "#/components/parameters/PageLanguage"
      responses:
        "200":
          $ref: "#/components/responses/WebPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - privacy
      security: []
    post:
      operationId: submitDeletionPage
      summary: Mails a code to `email`, or closes its account if the form has a valid `code`.
      x-access: public
      parameters:
        - $ref: "#/components/parameters/PageLanguage"
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  nullable: true
                code:
                  type: string
                  maxLength: 20
                  nullable: true
                erasePosts:
                  type: boolean
                  nullable: true
            example:
              email: ines@example.com
      responses:
        "200":
          $ref: "#/components/responses/WebPage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - privacy
      security: []
  /recruiter-requests:
    post:
      operationId: createRecruiterRequest
      summary: Asks the editors for a recruiter account. It replaces the caller's rejected request.
      description: Errors are 409 `recruiterRequestPending` or `notAStudent`, and 422 `invalidSiret`.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecruiterRequestInput"
            example:
              companyName: Orvelle Finance
              siret: 123 456 782 00010
      responses:
        "201":
          description: The pending request.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecruiterRequest"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - recruiter
      security:
        - bearer: []
  /me/recruiter-request:
    get:
      operationId: getRecruiterRequest
      summary: Returns the caller's request, if there is one.
      x-access: user
      responses:
        "200":
          description: The request.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnRecruiterRequest"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - recruiter
      security:
        - bearer: []
  /notes/{id}/bookmark:
    put:
      operationId: setBookmark
      summary: Adds or removes a bookmark.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BookmarkUpdate"
            example:
              isBookmarked: true
      responses:
        "204":
          description: The bookmark is in the requested state.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - study
      security:
        - bearer: []
  /notes/{id}/reading-position:
    put:
      operationId: setReadingPosition
      summary: Stores how far the caller has read. The latest `readAt` wins.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReadingPositionUpdate"
            example:
              progress: 0.4
              readAt: 2027-01-11T09:00:00Z
      responses:
        "204":
          description: The position is stored or superseded.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - study
      security:
        - bearer: []
  /bookmarks:
    get:
      operationId: listBookmarks
      summary: Lists the caller's bookmarked notes, newest bookmark first.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of notes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotePage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - study
      security:
        - bearer: []
  /card-schedules:
    get:
      operationId: listCardSchedules
      summary: Lists the schedule of every card that the caller has reviewed.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of at most 1,000 schedules.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CardSchedulePage"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - study
      security:
        - bearer: []
  /card-reviews:
    post:
      operationId: createCardReview
      summary: Records a review and replays the card's reviews in `(reviewedAt, id)` order.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CardReviewInput"
            example:
              cardId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b
              rating: good
              reviewedAt: 2027-01-11T09:00:00Z
      responses:
        "200":
          description: The resulting schedule.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CardSchedule"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - study
      security:
        - bearer: []
  /card-reviews/{id}:
    delete:
      operationId: deleteCardReview
      summary: Undoes a review and recomputes the card's schedule.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The caller has no such review any more.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - study
      security:
        - bearer: []
  /mistake-cards:
    post:
      operationId: createMistakeCard
      summary: Adds a question to the caller's private deck, once. Answers 409 `answerNotRevealed` unless the caller has seen its correction.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MistakeCardInput"
            example:
              questionId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b
      responses:
        "200":
          description: The card.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Card"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - study
      security:
        - bearer: []
  /mistake-cards/{id}:
    delete:
      operationId: deleteMistakeCard
      summary: Removes a card and its reviews from the caller's private deck.
      x-access: user
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The private deck has no such card any more.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - study
      security:
        - bearer: []
  /healthz:
    get:
      operationId: getLiveness
      summary: Reports that the process is running.
      x-access: public
      responses:
        "200":
          description: Running.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - system
      security: []
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports that PostgreSQL answers; 503 `databaseUnavailable` otherwise.
      x-access: public
      responses:
        "200":
          description: Ready.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - system
      security: []
  /openapi.json:
    get:
      operationId: getOpenApiDocument
      summary: Returns this document.
      x-access: public
      responses:
        "200":
          description: The OpenAPI document.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: true
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - system
      security: []
  /events:
    get:
      operationId: streamEvents
      summary: Opens the WebSocket for live updates.
      description: |
        The server sends `{"topic": "..."}` when the data behind a topic changes, and the client reads it again.
        The user's own topics need no subscription. For a public one, send `{"subscribe": "threads/<id>"}`,
        and `{"unsubscribe": ...}` to stop.
      x-access: user
      responses:
        "101":
          description: Switched to WebSocket.
        default:
          $ref: "#/components/responses/Problem"
      tags:
        - system
      security:
        - bearer: []
components:
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        maxLength: 500
    ContentQuery:
      name: query
      in: query
      description: Word prefixes to find.
      schema:
        type: string
        maxLength: 200
    QuestionExam:
      name: exam
      in: query
      schema:
        $ref: "#/components/schemas/Exam"
    QuestionPart:
      name: part
      in: query
      schema:
        type: string
        maxLength: 40
    QuestionState:
      name: state
      in: query
      schema:
        $ref: "#/components/schemas/QuestionItemState"
    ImportKind:
      name: kind
      in: query
      required: true
      schema:
        $ref: "#/components/schemas/ImportFileKind"
    ImportDeckId:
      name: deckId
      in: query
      description: Required for cards.
      schema:
        type: string
        format: uuid
    FileLanguage:
      name: language
      in: query
      description: The language of column names. The default is French.
      schema:
        $ref: "#/components/schemas/Language"
    PageLanguage:
      name: language
      in: query
      description: Defaults to `Accept-Language`, then to French.
      schema:
        $ref: "#/components/schemas/Language"
    ListingId:
      name: listingId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    ParticipantId:
      name: participantId
      in: path
      required: true
      description: The other user.
      schema:
        type: string
        format: uuid
    ExamFilter:
      name: exam
      in: query
      description: TOEIC when absent.
      schema:
        $ref: "#/components/schemas/Exam"
  responses:
    Problem:
      description: An RFC 9457 problem.
      content:
        application/problem+json:
          schema:
            $ref: "#/components/schemas/Problem"
    WebPage:
      description: A web page.
      content:
        text/html:
          schema:
            type: string
  schemas:
    Problem:
      type: object
      required:
        - title
        - status
        - code
        - detail
      properties:
        title:
          type: string
        status:
          type: integer
        code:
          type: string
          description: |
            Stable identifier that the app translates. Any operation can answer `invalidRequest`,
            `validationFailed`, `unauthenticated`, `forbidden`, `accountClosed`, `accountSuspended`,
            `notFound`, `conflict`, `payloadTooLarge`, `idempotencyKeyReused` or `internalError`.
        detail:
          type: string
        errors:
          type: array
          items:
            $ref: "#/components/schemas/FieldError"
        parameters:
          type: object
          description: Values for the translated message, such as `remainingAttemptCount`.
          additionalProperties: true
    FieldError:
      type: object
      required:
        - field
        - code
        - detail
      properties:
        field:
          type: string
          description: Dotted body path or parameter name.
        code:
          type: string
        detail:
          type: string
    Exam:
      type: string
      enum:
        - TOEIC
        - CFA
    ContractType:
      type: string
      enum:
        - studentJob
        - internship
        - apprenticeship
        - fixedTerm
        - permanent
    Language:
      type: string
      enum:
        - fr
        - en
    Role:
      type: string
      enum:
        - student
        - recruiter
        - editor
    StudyLevel:
      type: string
      enum:
        - bachelor
        - prepClass
        - businessSchool
        - apprenticeship
        - other
    TargetExam:
      type: string
      enum:
        - TOEIC
        - CFA
        - none
    User:
      type: object
      required:
        - id
        - email
        - displayName
        - role
        - studyLevel
        - city
        - targetExam
        - language
        - emailNotifications
        - isProfileComplete
        - isPremium
        - streakDays
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        studyLevel:
          $ref: "#/components/schemas/StudyLevel"
        city:
          type: string
        targetExam:
          $ref: "#/components/schemas/TargetExam"
        language:
          $ref: "#/components/schemas/Language"
        emailNotifications:
          type: boolean
        isProfileComplete:
          type: boolean
          description: True once the user has a name and has accepted the terms.
        isPremium:
          type: boolean
        premiumUntil:
          type: string
          format: date-time
        streakDays:
          type: integer
        lastActiveDate:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
    ProfileUpdate:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 80
          pattern: \S
        studyLevel:
          $ref: "#/components/schemas/StudyLevel"
        city:
          type: string
          maxLength: 80
        targetExam:
          $ref: "#/components/schemas/TargetExam"
        language:
          $ref: "#/components/schemas/Language"
        emailNotifications:
          type: boolean
        acceptTerms:
          type: boolean
    ApplicationStatus:
      type: string
      enum:
        - sent
        - viewed
        - shortlisted
        - rejected
        - withdrawn
    ApplicationInput:
      type: object
      required:
        - offerId
        - cvId
      properties:
        offerId:
          type: string
          format: uuid
        cvId:
          type: string
          format: uuid
        message:
          type: string
          maxLength: 1000
    ApplicationUpdate:
      type: object
      required:
        - status
      properties:
        status:
          type: string
          enum:
            - viewed
            - shortlisted
            - rejected
    Application:
      type: object
      required:
        - id
        - offerId
        - userId
        - cvId
        - cvPdfUrl
        - message
        - status
        - createdAt
        - updatedAt
        - offer
        - applicant
      properties:
        id:
          type: string
          format: uuid
        offerId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        cvId:
          type: string
          format: uuid
        cvPdfUrl:
          type: string
          description: A path on the API's address.
        message:
          type: string
        status:
          $ref: "#/components/schemas/ApplicationStatus"
        createdAt:
          type: string
          format: date-time
        viewedAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
          description: The last change of status.
        offer:
          $ref: "#/components/schemas/ApplicationOffer"
        applicant:
          $ref: "#/components/schemas/Applicant"
    ApplicationOffer:
      type: object
      required:
        - title
        - companyName
        - city
        - contractType
        - state
      properties:
        title:
          type: string
        companyName:
          type: string
        city:
          type: string
        contractType:
          $ref: "#/components/schemas/ContractType"
        state:
          $ref: "#/components/schemas/OfferState"
    Applicant:
      type: object
      required:
        - displayName
        - studyLevel
        - city
      properties:
        displayName:
          type: string
        studyLevel:
          $ref: "#/components/schemas/StudyLevel"
        city:
          type: string
    ApplicationPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Application"
        nextCursor:
          type: string
    CodeRequest:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 254
        language:
          $ref: "#/components/schemas/Language"
    CodeVerification:
      type: object
      required:
        - email
        - code
      properties:
        email:
          type: string
          maxLength: 254
        code:
          type: string
          pattern: ^[0-9]{6}$
    Session:
      type: object
      required:
        - token
        - user
      properties:
        token:
          type: string
        user:
          $ref: "#/components/schemas/User"
    PasskeyChallenge:
      type: object
      required:
        - challengeId
        - options
      properties:
        challengeId:
          type: string
          format: uuid
        options:
          type: object
          description: The `publicKey` options, with binary values in base64url.
          additionalProperties: true
          x-go-type: json.RawMessage
    PasskeyResponse:
      type: object
      required:
        - challengeId
        - credential
      properties:
        challengeId:
          type: string
          format: uuid
        credential:
          type: object
          description: The authenticator's result, unchanged.
          additionalProperties: true
          x-go-type: json.RawMessage
        name:
          type: string
          maxLength: 60
          description: Label of a new passkey.
    Passkey:
      type: object
      required:
        - id
        - name
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
    BillingStore:
      type: string
      enum:
        - apple
        - google
    StoreReceipt:
      type: object
      required:
        - store
        - receipt
      properties:
        store:
          $ref: "#/components/schemas/BillingStore"
        receipt:
          type: string
          minLength: 1
          maxLength: 20000
          description: Apple's signed transaction or Google's purchase token.
    CvTemplateId:
      type: string
      enum:
        - classic
        - modern
        - compact
    CvSectionType:
      type: string
      enum:
        - education
        - experience
        - skills
        - languages
        - interests
    CvLanguageLevel:
      type: string
      enum:
        - A1
        - A2
        - B1
        - B2
        - C1
        - C2
        - native
    CvDate:
      type: string
      description: A year, or a year and a month.
      maxLength: 7
      pattern: ^(19|20)\d\d(-(0[1-9]|1[0-2]))?$
      x-go-type-skip-optional-pointer: true
    CvIdentity:
      type: object
      additionalProperties: false
      required:
        - fullName
        - email
      properties:
        fullName:
          type: string
          maxLength: 80
        email:
          type: string
          maxLength: 254
          description: Empty until the user gives one.
        headline:
          type: string
          maxLength: 120
          x-go-type-skip-optional-pointer: true
        summary:
          type: string
          maxLength: 2000
          x-go-type-skip-optional-pointer: true
        phone:
          type: string
          maxLength: 30
          x-go-type-skip-optional-pointer: true
        city:
          type: string
          maxLength: 80
          x-go-type-skip-optional-pointer: true
        links:
          type: array
          description: Web addresses. One without a scheme opens with `https`.
          maxItems: 3
          items:
            type: string
            minLength: 1
            maxLength: 200
          x-go-type-skip-optional-pointer: true
    CvItem:
      type: object
      description: |
        An entry. Its texts total at most 2,000 characters. `organization`, `city` and the dates belong to
        education and experience; `level` and the TOEIC fields belong to languages.
      additionalProperties: false
      required:
        - title
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
          pattern: \S
          description: The degree, job, skill or skill group, language or interest.
        organization:
          type: string
          maxLength: 120
          x-go-type-skip-optional-pointer: true
        city:
          type: string
          maxLength: 80
          x-go-type-skip-optional-pointer: true
        startDate:
          $ref: "#/components/schemas/CvDate"
        endDate:
          $ref: "#/components/schemas/CvDate"
        isCurrent:
          type: boolean
          x-go-type-skip-optional-pointer: true
        description:
          type: string
          maxLength: 2000
          description: In education and experience, each line is a bullet.
          x-go-type-skip-optional-pointer: true
        level:
          $ref: "#/components/schemas/CvLanguageLevel"
        estimatedToeicScore:
          type: integer
          minimum: 10
          maximum: 990
          description: Printed as a practice estimate.
        officialToeic:
          $ref: "#/components/schemas/CvOfficialScore"
    CvOfficialScore:
      type: object
      additionalProperties: false
      required:
        - score
        - date
      properties:
        score:
          type: integer
          minimum: 10
          maximum: 990
        date:
          $ref: "#/components/schemas/CvDate"
    CvSection:
      type: object
      additionalProperties: false
      required:
        - type
        - items
      properties:
        type:
          $ref: "#/components/schemas/CvSectionType"
        items:
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/CvItem"
    CvTitle:
      type: string
      minLength: 1
      maxLength: 80
      pattern: \S
    CvPhotoUrl:
      type: string
      maxLength: 100
      description: A private image that the caller uploaded.
    CvSections:
      type: array
      description: In print order, each type at most once.
      maxItems: 5
      items:
        $ref: "#/components/schemas/CvSection"
    CvContent:
      type: object
      required:
        - title
        - templateId
        - language
        - identity
        - sections
      properties:
        title:
          $ref: "#/components/schemas/CvTitle"
        templateId:
          $ref: "#/components/schemas/CvTemplateId"
        language:
          $ref: "#/components/schemas/Language"
        identity:
          $ref: "#/components/schemas/CvIdentity"
        sections:
          $ref: "#/components/schemas/CvSections"
        photoUrl:
          $ref: "#/components/schemas/CvPhotoUrl"
    CvCreation:
      type: object
      required:
        - title
        - templateId
        - language
        - identity
        - sections
      properties:
        title:
          $ref: "#/components/schemas/CvTitle"
        templateId:
          $ref: "#/components/schemas/CvTemplateId"
        language:
          $ref: "#/components/schemas/Language"
        identity:
          $ref: "#/components/schemas/CvIdentity"
        sections:
          $ref: "#/components/schemas/CvSections"
        photoUrl:
          $ref: "#/components/schemas/CvPhotoUrl"
        id:
          type: string
          format: uuid
        editSessionId:
          type: string
          format: uuid
    CvUpdate:
      type: object
      required:
        - title
        - templateId
        - language
        - identity
        - sections
        - baseVersion
      properties:
        title:
          $ref: "#/components/schemas/CvTitle"
        templateId:
          $ref: "#/components/schemas/CvTemplateId"
        language:
          $ref: "#/components/schemas/Language"
        identity:
          $ref: "#/components/schemas/CvIdentity"
        sections:
          $ref: "#/components/schemas/CvSections"
        photoUrl:
          $ref: "#/components/schemas/CvPhotoUrl"
        baseVersion:
          type: integer
          minimum: 1
          maximum: 2147483647
          description: The version that the user edited.
        editSessionId:
          type: string
          format: uuid
          description: Shared by saves that each build on the previous one.
    Cv:
      allOf:
        - $ref: "#/components/schemas/CvContent"
        - type: object
          required:
            - id
            - version
            - updatedAt
          properties:
            id:
              type: string
              format: uuid
            version:
              type: integer
            pdfUrl:
              type: string
              description: Present once the CV has an identity and an education item.
            updatedAt:
              type: string
              format: date-time
    CvList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Cv"
        nextCursor:
          type: string
    EditorOverview:
      type: object
      required:
        - publishedQuestionCount
        - draftQuestionCount
        - awaitingAudioQuestionCount
        - subjectCount
        - noteCount
        - cardCount
      properties:
        publishedQuestionCount:
          type: integer
        draftQuestionCount:
          type: integer
        awaitingAudioQuestionCount:
          type: integer
        subjectCount:
          type: integer
        noteCount:
          type: integer
        cardCount:
          type: integer
    SavedContent:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
    SubjectInput:
      type: object
      required:
        - name
        - icon
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 160
        icon:
          type: string
          minLength: 1
          maxLength: 40
    SubjectOrder:
      type: object
      required:
        - subjectIds
      properties:
        subjectIds:
          type: array
          maxItems: 1000
          items:
            type: string
            format: uuid
    NoteInput:
      type: object
      required:
        - subjectId
        - kind
        - title
        - bodyMarkdown
      properties:
        subjectId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/NoteKind"
        title:
          type: string
          minLength: 1
          maxLength: 160
        bodyMarkdown:
          type: string
          minLength: 1
          maxLength: 50000
        sheetId:
          type: string
          format: uuid
        deckId:
          type: string
          format: uuid
    DeckInput:
      type: object
      required:
        - subjectId
        - title
      properties:
        subjectId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 160
    CardInput:
      type: object
      required:
        - front
        - back
      properties:
        front:
          type: string
          minLength: 1
          maxLength: 2000
        back:
          type: string
          minLength: 1
          maxLength: 2000
    EditorCard:
      type: object
      required:
        - id
        - front
        - back
      properties:
        id:
          type: string
          format: uuid
        front:
          type: string
        back:
          type: string
    EditorCardPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/EditorCard"
        nextCursor:
          type: string
    QuestionStatus:
      type: string
      enum:
        - draft
        - published
    QuestionItemState:
      type: string
      description: An item in `awaitingAudio` is published as soon as it has a recording or a synthesized clip.
      enum:
        - draft
        - published
        - awaitingAudio
    QuestionPrompt:
      type: object
      required:
        - stem
        - options
        - correctIndex
        - explanation
        - difficulty
      properties:
        externalId:
          type: string
          minLength: 1
          maxLength: 120
          description: Identifies a stored question of the item. Absent for a new one.
        stem:
          type: string
          maxLength: 2000
        options:
          type: array
          minItems: 4
          maxItems: 4
          items:
            type: string
            minLength: 1
            maxLength: 500
        correctIndex:
          type: integer
          minimum: 0
          maximum: 3
        explanation:
          type: string
          minLength: 1
          maxLength: 4000
        difficulty:
          type: integer
          minimum: 1
          maximum: 3
    QuestionItemInput:
      type: object
      required:
        - exam
        - part
        - status
        - prompts
      properties:
        exam:
          $ref: "#/components/schemas/Exam"
        part:
          type: string
          minLength: 1
          maxLength: 40
        status:
          $ref: "#/components/schemas/QuestionStatus"
        passage:
          type: string
          maxLength: 12000
        transcript:
          type: string
          maxLength: 12000
        imageUrl:
          type: string
          maxLength: 500
        recordingUrl:
          type: string
          maxLength: 500
          description: An uploaded recording, which replaces the synthesized clip.
        prompts:
          type: array
          minItems: 1
          maxItems: 5
          items:
            $ref: "#/components/schemas/QuestionPrompt"
    QuestionItem:
      type: object
      required:
        - id
        - externalId
        - exam
        - part
        - state
        - passage
        - transcript
        - imageUrl
        - audioUrl
        - audioDurationMs
        - hasRecording
        - prompts
      properties:
        id:
          type: string
          format: uuid
        externalId:
          type: string
        exam:
          $ref: "#/components/schemas/Exam"
        part:
          type: string
        state:
          $ref: "#/components/schemas/QuestionItemState"
        passage:
          type: string
        transcript:
          type: string
        imageUrl:
          type: string
        audioUrl:
          type: string
          description: The recording or else the synthesized clip.
        audioDurationMs:
          type: integer
        hasRecording:
          type: boolean
        prompts:
          type: array
          items:
            $ref: "#/components/schemas/QuestionPrompt"
    QuestionItemSummary:
      type: object
      required:
        - id
        - exam
        - part
        - state
        - excerpt
        - questionCount
      properties:
        id:
          type: string
          format: uuid
        exam:
          $ref: "#/components/schemas/Exam"
        part:
          type: string
        state:
          $ref: "#/components/schemas/QuestionItemState"
        excerpt:
          type: string
        questionCount:
          type: integer
    QuestionItemPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/QuestionItemSummary"
        nextCursor:
          type: string
        totalCount:
          type: integer
          description: On the first page only.
    QuestionStatusChange:
      type: object
      required:
        - status
      properties:
        status:
          $ref: "#/components/schemas/QuestionStatus"
        questionIds:
          type: array
          minItems: 1
          maxItems: 1000
          items:
            type: string
            format: uuid
    QuestionStatusResult:
      type: object
      required:
        - changedQuestionCount
        - awaitingAudioQuestionCount
        - hasMore
      properties:
        changedQuestionCount:
          type: integer
        awaitingAudioQuestionCount:
          type: integer
        hasMore:
          type: boolean
    ImportFileKind:
      type: string
      enum:
        - questions
        - cards
        - offers
    ImportErrorCode:
      type: string
      enum:
        - required
        - tooLong
        - tooShort
        - invalid
        - duplicate
        - duplicateRow
        - extraCells
        - formulaError
        - corruptCharacter
        - invalidDate
        - ambiguousDate
        - dateRange
        - unknownMedia
        - groupSize
        - groupConflict
        - groupIncomplete
        - otherGroup
    ImportRowError:
      type: object
      required:
        - row
        - field
        - column
        - code
        - value
        - detail
      properties:
        row:
          type: integer
          description: The row number that a spreadsheet program shows.
        field:
          type: string
          description: The column's English name. Empty for the whole row.
        column:
          type: string
          description: The column's header in the file.
        code:
          $ref: "#/components/schemas/ImportErrorCode"
        value:
          type: string
          description: The start of the cell.
        limit:
          type: integer
          description: The length that `tooLong` or `tooShort` refers to.
        otherRow:
          type: integer
          description: The row that this one repeats or contradicts.
        detail:
          type: string
    ImportReport:
      type: object
      required:
        - rowCount
        - createdCount
        - updatedCount
        - unchangedCount
        - errorCount
        - errors
        - ignoredColumns
      properties:
        rowCount:
          type: integer
        createdCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        errorCount:
          type: integer
        errors:
          type: array
          description: The first 100 by row.
          items:
            $ref: "#/components/schemas/ImportRowError"
        ignoredColumns:
          type: array
          items:
            type: string
    ThreadSort:
      type: string
      enum:
        - newest
        - top
    ForumState:
      type: string
      description: A `hidden` item waits for an editor, who makes it `visible` or `removed`.
      enum:
        - visible
        - hidden
        - removed
    ThreadInput:
      type: object
      required:
        - subjectId
        - title
        - body
      properties:
        subjectId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 5
          maxLength: 120
        body:
          type: string
          minLength: 10
          maxLength: 5000
        imageUrls:
          type: array
          description: Public images that the caller uploaded.
          maxItems: 3
          items:
            type: string
            maxLength: 100
    ThreadSummary:
      type: object
      required:
        - id
        - subjectId
        - subjectName
        - title
        - replyCount
        - upvotes
        - hasVoted
        - reportCount
        - state
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        subjectId:
          type: string
          format: uuid
        subjectName:
          type: string
        title:
          type: string
        replyCount:
          type: integer
        acceptedPostId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          description: Absent for a deleted user.
        authorName:
          type: string
          description: The first name and an initial. Absent for a deleted user.
        upvotes:
          type: integer
        hasVoted:
          type: boolean
        reportCount:
          type: integer
        state:
          $ref: "#/components/schemas/ForumState"
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
    Thread:
      allOf:
        - $ref: "#/components/schemas/ThreadSummary"
        - type: object
          required:
            - body
            - imageUrls
          properties:
            body:
              type: string
            imageUrls:
              type: array
              items:
                type: string
            acceptedPost:
              $ref: "#/components/schemas/Post"
    ThreadPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ThreadSummary"
        nextCursor:
          type: string
    PostInput:
      type: object
      required:
        - body
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 5000
          pattern: \S
    Post:
      type: object
      required:
        - id
        - threadId
        - body
        - upvotes
        - hasVoted
        - reportCount
        - state
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        body:
          type: string
        authorId:
          type: string
          format: uuid
          description: Absent for a deleted user.
        authorName:
          type: string
          description: The first name and an initial. Absent for a deleted user.
        upvotes:
          type: integer
        hasVoted:
          type: boolean
        reportCount:
          type: integer
        state:
          $ref: "#/components/schemas/ForumState"
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
    PostPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Post"
        nextCursor:
          type: string
    AcceptedPostInput:
      type: object
      properties:
        postId:
          type: string
          format: uuid
    VoteInput:
      type: object
      required:
        - hasVoted
      properties:
        hasVoted:
          type: boolean
    VoteResult:
      type: object
      required:
        - upvotes
        - hasVoted
      properties:
        upvotes:
          type: integer
        hasVoted:
          type: boolean
    Home:
      type: object
      required:
        - user
        - activeDates
        - dueCardCount
        - newestOffers
        - applicationCount
        - unreadNotificationCount
        - unreadMessageCount
      properties:
        user:
          $ref: "#/components/schemas/User"
        activeDates:
          type: array
          description: The Paris days of this week, from Monday, on which the user was active.
          items:
            type: string
            format: date
        lastScore:
          $ref: "#/components/schemas/HomeScore"
        openAttempt:
          $ref: "#/components/schemas/HomeAttempt"
        reading:
          $ref: "#/components/schemas/HomeReading"
        dueCardCount:
          type: integer
        newestOffers:
          type: array
          items:
            $ref: "#/components/schemas/HomeOffer"
        applicationCount:
          type: integer
        unreadNotificationCount:
          type: integer
        unreadMessageCount:
          type: integer
    HomeScore:
      type: object
      description: The latest finished timed exam.
      required:
        - attemptId
        - exam
        - scoreCorrect
        - total
        - finishedAt
      properties:
        attemptId:
          type: string
          format: uuid
        exam:
          $ref: "#/components/schemas/Exam"
        scoreCorrect:
          type: integer
        total:
          type: integer
        scaledScore:
          type: integer
        finishedAt:
          type: string
          format: date-time
    HomeAttempt:
      type: object
      description: The practice set or timed exam to resume.
      required:
        - id
        - exam
        - isTimed
        - answeredCount
        - total
      properties:
        id:
          type: string
          format: uuid
        exam:
          $ref: "#/components/schemas/Exam"
        isTimed:
          type: boolean
        part:
          type: string
        answeredCount:
          type: integer
        total:
          type: integer
    HomeReading:
      type: object
      description: The last note that the user left unfinished.
      required:
        - noteId
        - title
        - subjectName
        - progress
      properties:
        noteId:
          type: string
          format: uuid
        title:
          type: string
        subjectName:
          type: string
        progress:
          type: number
          format: double
          minimum: 0
          maximum: 1
    HomeOffer:
      type: object
      required:
        - id
        - title
        - companyName
        - city
        - contractType
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        companyName:
          type: string
        city:
          type: string
        contractType:
          $ref: "#/components/schemas/ContractType"
    HousingState:
      type: string
      enum:
        - pending
        - published
        - rejected
        - closed
    EnergyClass:
      type: string
      description: A class of the French energy performance certificate (DPE). An exempt home has none.
      enum:
        - A
        - B
        - C
        - D
        - E
        - F
        - G
    HousingListingInput:
      type: object
      required:
        - title
        - city
        - rentEuros
        - surfaceM2
        - description
      properties:
        title:
          type: string
          minLength: 5
          maxLength: 120
          pattern: \S
        city:
          type: string
          minLength: 1
          maxLength: 80
          pattern: \S
        rentEuros:
          type: integer
          minimum: 1
          maximum: 10000
          description: Monthly, charges included.
        chargesEuros:
          type: integer
          minimum: 0
          maximum: 10000
          description: Less than `rentEuros`.
        depositEuros:
          type: integer
          minimum: 0
          maximum: 20000
        surfaceM2:
          type: integer
          minimum: 1
          maximum: 1000
        isFurnished:
          type: boolean
        energyClass:
          $ref: "#/components/schemas/EnergyClass"
        climateClass:
          $ref: "#/components/schemas/EnergyClass"
        description:
          type: string
          minLength: 10
          maxLength: 5000
          pattern: \S
        photoUrls:
          type: array
          description: Public images that the caller uploaded. The first is the cover.
          maxItems: 8
          items:
            type: string
            maxLength: 100
    HousingListing:
      type: object
      required:
        - id
        - publisherId
        - publisherName
        - state
        - title
        - city
        - rentEuros
        - chargesEuros
        - depositEuros
        - surfaceM2
        - isFurnished
        - description
        - photoUrls
        - rejectionReason
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        publisherId:
          type: string
          format: uuid
        publisherName:
          type: string
        state:
          $ref: "#/components/schemas/HousingState"
        title:
          type: string
        city:
          type: string
        rentEuros:
          type: integer
        chargesEuros:
          type: integer
        depositEuros:
          type: integer
        surfaceM2:
          type: integer
        isFurnished:
          type: boolean
        energyClass:
          $ref: "#/components/schemas/EnergyClass"
        climateClass:
          $ref: "#/components/schemas/EnergyClass"
        description:
          type: string
        photoUrls:
          type: array
          items:
            type: string
        rejectionReason:
          type: string
        createdAt:
          type: string
          format: date-time
        publishedAt:
          type: string
          format: date-time
    HousingListingPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/HousingListing"
        nextCursor:
          type: string
    HousingSearchPage:
      type: object
      required:
        - items
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/HousingListing"
        nextCursor:
          type: string
        totalCount:
          type: integer
          description: 1001 stands for more than 1000.
    LegalDocumentName:
      type: string
      enum:
        - terms
        - privacy
    LegalDocument:
      type: object
      required:
        - title
        - updatedOn
        - sections
      properties:
        title:
          type: string
        updatedOn:
          type: string
          description: A day, as YYYY-MM-DD.
        sections:
          type: array
          items:
            $ref: "#/components/schemas/LegalSection"
    LegalSection:
      type: object
      required:
        - heading
        - paragraphs
      properties:
        heading:
          type: string
        paragraphs:
          type: array
          items:
            type: string
    Operator:
      type: object
      required:
        - name
        - postalAddress
        - contactEmail
      properties:
        name:
          type: string
        postalAddress:
          type: string
        contactEmail:
          type: string
    MediaVisibility:
      type: string
      enum:
        - public
        - private
    Media:
      type: object
      required:
        - id
        - url
        - contentType
        - byteSize
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          description: A path on the API's address.
        contentType:
          type: string
        byteSize:
          type: integer
          format: int64
    MessageInput:
      type: object
      required:
        - listingId
        - body
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the server if absent.
        listingId:
          type: string
          format: uuid
        toId:
          type: string
          format: uuid
          description: The listing's publisher if absent.
        body:
          type: string
          minLength: 1
          maxLength: 1000
          pattern: \S
    Message:
      type: object
      required:
        - id
        - listingId
        - fromId
        - toId
        - body
        - isRemoved
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        listingId:
          type: string
          format: uuid
        fromId:
          type: string
          format: uuid
        toId:
          type: string
          format: uuid
        body:
          type: string
        isRemoved:
          type: boolean
          description: An editor removed it, and `body` is empty.
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
    MessagePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Message"
        nextCursor:
          type: string
    ConversationStatus:
      type: string
      description: |
        `blocked`: the caller blocks the participant.
        `unavailable`: the participant blocks the caller, is suspended or has closed their account.
      enum:
        - open
        - blocked
        - unavailable
    ConversationListing:
      type: object
      required:
        - id
        - publisherId
        - title
        - city
        - rentEuros
        - isPublished
      properties:
        id:
          type: string
          format: uuid
        publisherId:
          type: string
          format: uuid
        title:
          type: string
        city:
          type: string
        rentEuros:
          type: integer
        photoUrl:
          type: string
        isPublished:
          type: boolean
    Conversation:
      type: object
      required:
        - listing
        - participantId
        - status
      properties:
        listing:
          $ref: "#/components/schemas/ConversationListing"
        participantId:
          type: string
          format: uuid
        participantName:
          type: string
          description: Absent for a closed account.
        status:
          $ref: "#/components/schemas/ConversationStatus"
    InboxEntry:
      type: object
      required:
        - conversation
        - lastMessage
        - unreadCount
      properties:
        conversation:
          $ref: "#/components/schemas/Conversation"
        lastMessage:
          $ref: "#/components/schemas/Message"
        unreadCount:
          type: integer
    InboxPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/InboxEntry"
        nextCursor:
          type: string
    ModerationTargetType:
      type: string
      enum:
        - thread
        - post
        - offer
        - housing
        - message
        - question
        - recruiterRequest
    ModerationDecisionType:
      type: string
      description: |
        `publish` and `reject` settle a pending offer, listing or recruiter request.
        `restore` keeps a reported item and `remove` takes it down.
      enum:
        - publish
        - reject
        - restore
        - remove
    ModerationCause:
      type: string
      enum:
        - pending
        - reported
        - hidden
        - blockedTerm
    ModerationCategory:
      type: string
      description: The queue's filters. `forum` covers threads and posts.
      enum:
        - forum
        - offer
        - housing
        - message
        - question
        - recruiterRequest
    ModerationUser:
      type: object
      description: A user as editors and other users see them.
      required:
        - id
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          description: The first name and an initial.
    ReportInput:
      type: object
      required:
        - targetType
        - targetId
        - reason
      properties:
        targetType:
          $ref: "#/components/schemas/ModerationTargetType"
        targetId:
          type: string
          format: uuid
        reason:
          type: string
          minLength: 1
          maxLength: 200
          pattern: \S
          description: A code that the app translates, such as `spam` or `fraud`, or free text.
        comment:
          type: string
          maxLength: 500
    ReportReasonCount:
      type: object
      required:
        - reason
        - count
      properties:
        reason:
          type: string
        count:
          type: integer
    ModerationQueueItem:
      type: object
      required:
        - targetType
        - targetId
        - cause
        - title
        - context
        - body
        - imageUrls
        - isAuthorSuspended
        - reportCount
        - reasons
        - comments
        - blockedTerms
        - queuedAt
        - contentHash
      properties:
        targetType:
          $ref: "#/components/schemas/ModerationTargetType"
        targetId:
          type: string
          format: uuid
        cause:
          $ref: "#/components/schemas/ModerationCause"
        title:
          type: string
        context:
          type: string
        body:
          type: string
        imageUrls:
          type: array
          items:
            type: string
        author:
          $ref: "#/components/schemas/ModerationUser"
        isAuthorSuspended:
          type: boolean
        reportCount:
          type: integer
        reasons:
          type: array
          items:
            $ref: "#/components/schemas/ReportReasonCount"
        comments:
          type: array
          description: The latest comments of reporters.
          items:
            type: string
        blockedTerms:
          type: array
          items:
            type: string
        queuedAt:
          type: string
          format: date-time
        contentHash:
          type: string
          description: Changes when the author edits what this item shows.
    ModerationQueuePage:
      type: object
      required:
        - items
        - counts
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ModerationQueueItem"
        nextCursor:
          type: string
        counts:
          type: object
          description: The number of waiting items in each category that has any.
          additionalProperties:
            type: integer
    ModerationDecisionInput:
      type: object
      required:
        - targetType
        - targetId
        - decision
      properties:
        targetType:
          $ref: "#/components/schemas/ModerationTargetType"
        targetId:
          type: string
          format: uuid
        decision:
          $ref: "#/components/schemas/ModerationDecisionType"
        reason:
          type: string
          maxLength: 500
          description: Required to reject or remove. The author reads it.
        contentHash:
          type: string
          maxLength: 64
          description: The queue item's. The decision is refused if the item has changed since.
    AuditAction:
      type: string
      enum:
        - publish
        - reject
        - restore
        - remove
        - suspend
        - reinstate
        - addBlockedTerm
        - deleteBlockedTerm
    AuditEntry:
      type: object
      required:
        - id
        - action
        - targetId
        - title
        - reason
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        action:
          $ref: "#/components/schemas/AuditAction"
        targetType:
          $ref: "#/components/schemas/ModerationTargetType"
        targetId:
          type: string
          format: uuid
        title:
          type: string
        reason:
          type: string
        editor:
          $ref: "#/components/schemas/ModerationUser"
        author:
          $ref: "#/components/schemas/ModerationUser"
        createdAt:
          type: string
          format: date-time
    AuditEntryPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AuditEntry"
        nextCursor:
          type: string
    RestrictedUser:
      type: object
      description: A blocked or suspended user.
      required:
        - id
        - name
        - since
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        since:
          type: string
          format: date-time
    RestrictedUserPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/RestrictedUser"
        nextCursor:
          type: string
    SuspensionInput:
      type: object
      required:
        - userId
        - reason
      properties:
        userId:
          type: string
          format: uuid
        reason:
          type: string
          minLength: 1
          maxLength: 500
          pattern: \S
    BlockedTermInput:
      type: object
      required:
        - term
      properties:
        term:
          type: string
          minLength: 2
          maxLength: 60
    BlockedTerm:
      type: object
      required:
        - id
        - term
      properties:
        id:
          type: string
          format: uuid
        term:
          type: string
    BlockedTermList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/BlockedTerm"
    NotificationKind:
      type: string
      enum:
        - reply
        - application
        - applicationStatus
        - offerClosed
        - savedSearchMatch
        - moderationDecision
    Notification:
      type: object
      required:
        - id
        - kind
        - targetType
        - targetId
        - title
        - outcome
        - reason
        - isRead
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/NotificationKind"
        targetType:
          type: string
          description: "`application` or a `ModerationTargetType`."
        targetId:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
          description: The thread of a targeted post.
        title:
          type: string
          description: The title of the target.
        outcome:
          type: string
          description: An application's new status, an editor's decision, or empty.
        reason:
          type: string
          description: The editor's reason, or empty.
        isRead:
          type: boolean
        createdAt:
          type: string
          format: date-time
    NotificationPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Notification"
        nextCursor:
          type: string
    OfferState:
      type: string
      enum:
        - pending
        - published
        - closed
        - rejected
    RemotePolicy:
      type: string
      enum:
        - onSite
        - hybrid
        - remote
    OfferInput:
      type: object
      required:
        - title
        - profession
        - city
        - contractType
        - description
      properties:
        title:
          type: string
          minLength: 3
          maxLength: 120
        profession:
          type: string
          minLength: 2
          maxLength: 80
        companyName:
          type: string
          maxLength: 100
          description: Defaults to the company of the caller's recruiter request, or else to the caller's name.
        city:
          type: string
          minLength: 1
          maxLength: 100
        contractType:
          $ref: "#/components/schemas/ContractType"
        description:
          type: string
          minLength: 10
          maxLength: 5000
        pay:
          type: string
          maxLength: 80
        duration:
          type: string
          maxLength: 80
        remotePolicy:
          $ref: "#/components/schemas/RemotePolicy"
        startDate:
          type: string
          format: date
        expiresOn:
          type: string
          format: date
          description: The last Paris day for applications, within 365 days. Defaults to 60 days from today.
    Offer:
      type: object
      required:
        - id
        - recruiterId
        - title
        - profession
        - companyName
        - city
        - contractType
        - description
        - pay
        - duration
        - remotePolicy
        - expiresOn
        - state
        - rejectionReason
        - isImported
        - createdAt
        - matchedSkills
      properties:
        id:
          type: string
          format: uuid
        recruiterId:
          type: string
          format: uuid
        title:
          type: string
        profession:
          type: string
        companyName:
          type: string
        city:
          type: string
        contractType:
          $ref: "#/components/schemas/ContractType"
        description:
          type: string
        pay:
          type: string
        duration:
          type: string
        remotePolicy:
          $ref: "#/components/schemas/RemotePolicy"
        startDate:
          type: string
          format: date
        expiresOn:
          type: string
          format: date
        state:
          $ref: "#/components/schemas/OfferState"
        rejectionReason:
          type: string
        isImported:
          type: boolean
          description: True if an editor imported it from a file.
        createdAt:
          type: string
          format: date-time
        publishedAt:
          type: string
          format: date-time
        applicationId:
          type: string
          format: uuid
          description: The caller's application to this offer.
        matchedSkills:
          type: array
          description: The skills in the caller's CVs that the offer mentions.
          items:
            type: string
    OfferSummary:
      type: object
      required:
        - id
        - title
        - companyName
        - city
        - contractType
        - publishedAt
        - hasApplied
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        companyName:
          type: string
        city:
          type: string
        contractType:
          $ref: "#/components/schemas/ContractType"
        startDate:
          type: string
          format: date
        publishedAt:
          type: string
          format: date-time
        hasApplied:
          type: boolean
    OfferPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/OfferSummary"
        nextCursor:
          type: string
        totalCount:
          type: integer
          description: On the first page only. 1001 stands for more than 1000.
    OwnOffer:
      type: object
      required:
        - id
        - title
        - companyName
        - city
        - contractType
        - state
        - rejectionReason
        - expiresOn
        - createdAt
        - applicationCount
        - newApplicationCount
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        companyName:
          type: string
        city:
          type: string
        contractType:
          $ref: "#/components/schemas/ContractType"
        state:
          $ref: "#/components/schemas/OfferState"
        rejectionReason:
          type: string
        expiresOn:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        applicationCount:
          type: integer
        newApplicationCount:
          type: integer
          description: Applications that the recruiter has not opened.
    OwnOfferPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/OwnOffer"
        nextCursor:
          type: string
    CityList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            type: string
    SavedSearchInput:
      type: object
      properties:
        query:
          type: string
          maxLength: 100
        city:
          type: string
          maxLength: 100
        contractType:
          $ref: "#/components/schemas/ContractType"
    SavedSearchUpdate:
      type: object
      required:
        - hasAlerts
      properties:
        hasAlerts:
          type: boolean
    SavedSearch:
      type: object
      required:
        - id
        - query
        - city
        - hasAlerts
      properties:
        id:
          type: string
          format: uuid
        query:
          type: string
        city:
          type: string
        contractType:
          $ref: "#/components/schemas/ContractType"
        hasAlerts:
          type: boolean
    SavedSearchList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/SavedSearch"
    AttemptMode:
      type: string
      enum:
        - practice
        - timed
    AttemptState:
      type: string
      enum:
        - inProgress
        - submitted
        - expired
    AttemptRequest:
      type: object
      required:
        - exam
        - mode
        - questionCount
      properties:
        exam:
          $ref: "#/components/schemas/Exam"
        mode:
          $ref: "#/components/schemas/AttemptMode"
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
      required:
        - id
        - exam
        - mode
        - state
        - isMistakesSet
        - startedAt
        - total
        - answeredCount
      properties:
        id:
          type: string
          format: uuid
        exam:
          $ref: "#/components/schemas/Exam"
        mode:
          $ref: "#/components/schemas/AttemptMode"
        state:
          $ref: "#/components/schemas/AttemptState"
        part:
          type: string
        isMistakesSet:
          type: boolean
        startedAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        submittedAt:
          type: string
          format: date-time
          description: Equals `endsAt` for an expired exam.
        total:
          type: integer
        answeredCount:
          type: integer
        scoreCorrect:
          type: integer
          description: Absent until the attempt ends.
        listeningScore:
          type: integer
          description: TOEIC estimate, absent for a section without questions.
        readingScore:
          type: integer
        scaledScore:
          type: integer
          description: The sum of both sections.
        cefrLevel:
          type: string
          description: The highest level, A2 to C1, that both sections reach.
    Attempt:
      allOf:
        - $ref: "#/components/schemas/AttemptSummary"
        - type: object
          required:
            - questions
            - answers
          properties:
            questions:
              type: array
              items:
                $ref: "#/components/schemas/AttemptQuestion"
            answers:
              type: array
              items:
                $ref: "#/components/schemas/AttemptAnswer"
    AttemptQuestion:
      type: object
      description: |
        A running timed exam has no `correctIndex`, `explanation` or `transcript`,
        and its spoken stems and options (TOEIC Parts 1 and 2) are empty.
      required:
        - id
        - part
        - stem
        - options
      properties:
        id:
          type: string
          format: uuid
        part:
          type: string
        groupId:
          type: string
          format: uuid
        stem:
          type: string
        options:
          type: array
          items:
            type: string
        passage:
          type: string
          description: Markdown.
        imageUrl:
          type: string
        audioUrl:
          type: string
        audioDurationMs:
          type: integer
        correctIndex:
          type: integer
        explanation:
          type: string
        transcript:
          type: string
    AttemptAnswerInput:
      type: object
      properties:
        chosenIndex:
          type: integer
          minimum: 0
          maximum: 3
          description: Required in a set. Absent in an exam for a blank answer.
        isFlagged:
          type: boolean
          description: Timed exams only.
        answeredAt:
          type: string
          format: date-time
          description: Sets only. Clamped to between the start of the set and now.
    AttemptAnswer:
      type: object
      required:
        - questionId
        - isFlagged
        - answeredAt
      properties:
        questionId:
          type: string
          format: uuid
        chosenIndex:
          type: integer
        isFlagged:
          type: boolean
        answeredAt:
          type: string
          format: date-time
    AttemptAnswerReceipt:
      type: object
      required:
        - answer
      properties:
        answer:
          $ref: "#/components/schemas/AttemptAnswer"
        usage:
          $ref: "#/components/schemas/PracticeUsage"
    PracticeUsage:
      type: object
      description: The counts of one Paris day, and the limits that apply without Premium.
      required:
        - date
        - questionsAnswered
        - examsStarted
        - questionLimit
        - examLimit
      properties:
        date:
          type: string
          format: date
        questionsAnswered:
          type: integer
        examsStarted:
          type: integer
        questionLimit:
          type: integer
        examLimit:
          type: integer
    PracticeOverview:
      type: object
      required:
        - usage
      properties:
        usage:
          $ref: "#/components/schemas/PracticeUsage"
        runningExam:
          $ref: "#/components/schemas/AttemptSummary"
        openSet:
          $ref: "#/components/schemas/AttemptSummary"
        prefetchedSet:
          $ref: "#/components/schemas/AttemptSummary"
    PartAccuracy:
      type: object
      required:
        - part
        - answeredCount
        - correctCount
      properties:
        part:
          type: string
        answeredCount:
          type: integer
        correctCount:
          type: integer
    DayAccuracy:
      type: object
      required:
        - date
        - answeredCount
        - correctCount
      properties:
        date:
          type: string
          format: date
        answeredCount:
          type: integer
        correctCount:
          type: integer
    PracticeProgress:
      type: object
      required:
        - exam
        - questionsAnswered
        - examCount
        - mistakeCount
        - parts
        - days
      properties:
        exam:
          $ref: "#/components/schemas/Exam"
        questionsAnswered:
          type: integer
        examCount:
          type: integer
        mistakeCount:
          type: integer
        targetScore:
          type: integer
        lastExam:
          $ref: "#/components/schemas/AttemptSummary"
        parts:
          type: array
          description: Every part, in exam order.
          items:
            $ref: "#/components/schemas/PartAccuracy"
        days:
          type: array
          description: The days with answers in this week and the 11 before it, oldest first.
          items:
            $ref: "#/components/schemas/DayAccuracy"
    ScoreTarget:
      type: object
      required:
        - exam
        - score
      properties:
        exam:
          $ref: "#/components/schemas/Exam"
        score:
          type: integer
          minimum: 10
          maximum: 990
          description: A percentage for the CFA.
    LatestToeicEstimate:
      type: object
      required:
        - attemptId
        - scaledScore
        - finishedAt
      properties:
        attemptId:
          type: string
          format: uuid
        scaledScore:
          type: integer
        finishedAt:
          type: string
          format: date-time
    DataExport:
      type: object
      required:
        - formatVersion
        - exportedAt
        - records
      properties:
        formatVersion:
          type: integer
        exportedAt:
          type: string
          format: date-time
        records:
          type: object
          description: An array of rows for each table, under the table's name.
          additionalProperties: true
    RecruiterRequestState:
      type: string
      enum:
        - pending
        - approved
        - rejected
    RecruiterRequestInput:
      type: object
      required:
        - companyName
        - siret
      properties:
        companyName:
          type: string
          minLength: 1
          maxLength: 100
        siret:
          type: string
          maxLength: 30
          description: 14 digits with a valid check digit. Spaces are ignored.
    RecruiterRequest:
      type: object
      required:
        - id
        - companyName
        - siret
        - state
        - rejectionReason
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        companyName:
          type: string
        siret:
          type: string
        state:
          $ref: "#/components/schemas/RecruiterRequestState"
        rejectionReason:
          type: string
        createdAt:
          type: string
          format: date-time
    OwnRecruiterRequest:
      type: object
      properties:
        request:
          $ref: "#/components/schemas/RecruiterRequest"
    Subject:
      type: object
      required:
        - id
        - name
        - icon
        - order
        - noteCount
        - deckCount
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        icon:
          type: string
        order:
          type: integer
        noteCount:
          type: integer
          description: Notes and sheets.
        deckCount:
          type: integer
    SubjectPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Subject"
        nextCursor:
          type: string
    NoteKind:
      type: string
      enum:
        - note
        - sheet
    NoteSummary:
      type: object
      required:
        - id
        - subjectId
        - subjectName
        - kind
        - title
        - readingMinutes
        - progress
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        subjectId:
          type: string
          format: uuid
        subjectName:
          type: string
        kind:
          $ref: "#/components/schemas/NoteKind"
        title:
          type: string
        readingMinutes:
          type: integer
        progress:
          type: number
          format: double
          description: How far the caller has read, from 0 to 1.
        updatedAt:
          type: string
          format: date-time
    NotePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/NoteSummary"
        nextCursor:
          type: string
    Note:
      allOf:
        - $ref: "#/components/schemas/NoteSummary"
        - type: object
          required:
            - bodyMarkdown
          properties:
            bodyMarkdown:
              type: string
            sheetId:
              type: string
              format: uuid
              description: The sheet that sums the note up.
            deckId:
              type: string
              format: uuid
              description: The deck that drills the note.
            authorId:
              type: string
              format: uuid
    BookmarkUpdate:
      type: object
      required:
        - isBookmarked
      properties:
        isBookmarked:
          type: boolean
    ReadingPositionUpdate:
      type: object
      required:
        - progress
        - readAt
      properties:
        progress:
          type: number
          format: double
          minimum: 0
          maximum: 1
        readAt:
          type: string
          format: date-time
    Deck:
      type: object
      required:
        - id
        - title
        - cardCount
      properties:
        id:
          type: string
          format: uuid
        subjectId:
          type: string
          format: uuid
          description: Absent for the caller's private deck of mistakes.
        title:
          type: string
        cardCount:
          type: integer
    DeckPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Deck"
        nextCursor:
          type: string
    Card:
      type: object
      required:
        - id
        - deckId
        - front
        - back
      properties:
        id:
          type: string
          format: uuid
        deckId:
          type: string
          format: uuid
        front:
          type: string
        back:
          type: string
          description: The first line is the answer. Further lines are an example or an explanation.
        sourceQuestionId:
          type: string
          format: uuid
          description: The question that a private card was made from.
        passage:
          type: string
          description: The source question's passage in Markdown.
        transcript:
          type: string
          description: The source question's conversation or talk.
        imageUrl:
          type: string
          description: The source question's picture.
    CardPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Card"
        nextCursor:
          type: string
    CardRating:
      type: string
      enum:
        - again
        - hard
        - good
        - easy
    CardReviewInput:
      type: object
      required:
        - cardId
        - rating
        - reviewedAt
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client so that it can undo the review.
        cardId:
          type: string
          format: uuid
        rating:
          $ref: "#/components/schemas/CardRating"
        reviewedAt:
          type: string
          format: date-time
          description: A time in the future counts as now.
    CardSchedule:
      type: object
      required:
        - cardId
        - deckId
        - ease
        - intervalDays
        - lapses
        - dueAt
      properties:
        cardId:
          type: string
          format: uuid
        deckId:
          type: string
          format: uuid
        ease:
          type: number
          format: double
        intervalDays:
          type: integer
        lapses:
          type: integer
        dueAt:
          type: string
          format: date-time
    CardSchedulePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CardSchedule"
        nextCursor:
          type: string
    MistakeCardInput:
      type: object
      required:
        - questionId
      properties:
        questionId:
          type: string
          format: uuid
    Health:
      type: object
      required:
        - status
      properties:
        status:
          type: string
