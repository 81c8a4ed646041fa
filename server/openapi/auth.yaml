paths:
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
            schema: { $ref: '#/components/schemas/CodeRequest' }
            example: { email: ines@example.com, language: fr }
      responses:
        '204': { description: The code was mailed. }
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
            schema: { $ref: '#/components/schemas/CodeVerification' }
            example: { email: ines@example.com, code: '482917' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
  /auth/passkey/challenge:
    post:
      operationId: createPasskeyChallenge
      summary: Starts a passkey sign-in.
      x-access: public
      responses:
        '200':
          description: WebAuthn request options.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyChallenge' }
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
            schema: { $ref: '#/components/schemas/PasskeyResponse' }
            example: { challengeId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b, credential: { id: AQID, type: public-key } }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
  /auth/passkey/registration/challenge:
    post:
      operationId: createPasskeyRegistrationChallenge
      summary: Starts the creation of a passkey for the signed-in user.
      x-access: user
      responses:
        '200':
          description: WebAuthn creation options.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyChallenge' }
  /auth/passkey/registration/verify:
    post:
      operationId: registerPasskey
      summary: Stores a new passkey; 422 `passkeyRejected` if it does not verify.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasskeyResponse' }
            example: { challengeId: 0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b, credential: { id: AQID, type: public-key }, name: iPhone }
      responses:
        '201':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Passkey' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes the current session.
      x-access: user
      responses:
        '204': { description: Revoked. }
  /me/passkeys:
    get:
      operationId: listPasskeys
      summary: Lists the user's passkeys.
      x-access: user
      responses:
        '200':
          description: Oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Passkey' }
  /me/passkeys/{id}:
    delete:
      operationId: deletePasskey
      summary: Removes one of the user's passkeys.
      x-access: user
      parameters: [$ref: '#/components/parameters/Id']
      responses:
        '204': { description: Removed. }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      summary: Associates this domain's passkeys with the iOS app.
      x-access: public
      responses:
        '200':
          description: The association file.
          content:
            application/json:
              schema: { type: object, additionalProperties: true }
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssetLinks
      summary: Associates this domain's passkeys with the Android app.
      x-access: public
      responses:
        '200':
          description: The statement list.
          content:
            application/json:
              schema:
                type: array
                items: { type: object, additionalProperties: true }
components:
  schemas:
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
        language: { $ref: '#/components/schemas/Language' }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, pattern: '^[0-9]{6}$' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    PasskeyChallenge:
      type: object
      required: [challengeId, options]
      properties:
        challengeId: { type: string, format: uuid }
        options:
          type: object
          description: The `publicKey` options, with binary values in base64url.
          additionalProperties: true
          x-go-type: json.RawMessage
    PasskeyResponse:
      type: object
      required: [challengeId, credential]
      properties:
        challengeId: { type: string, format: uuid }
        credential:
          type: object
          description: The authenticator's result, unchanged.
          additionalProperties: true
          x-go-type: json.RawMessage
        name: { type: string, maxLength: 60, description: Label of a new passkey. }
    Passkey:
      type: object
      required: [id, name, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time }
