paths:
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
            schema: { $ref: '#/components/schemas/StoreReceipt' }
            example: { store: google, receipt: opaque-purchase-token }
      responses:
        '200':
          description: The user, with `isPremium` and `premiumUntil` up to date.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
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
              required: [signedPayload]
              properties:
                signedPayload: { type: string, minLength: 1, maxLength: 100000 }
            example: { signedPayload: header.payload.signature }
      responses:
        '200': { description: Applied or ignored. }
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
          schema: { type: string, minLength: 1, maxLength: 200 }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [message]
              properties:
                message:
                  type: object
                  required: [data]
                  properties:
                    data: { type: string, format: byte, maxLength: 20000 }
            example: { message: { data: e30= } }
      responses:
        '200': { description: Applied or ignored. }
components:
  schemas:
    BillingStore:
      type: string
      enum: [apple, google]
    StoreReceipt:
      type: object
      required: [store, receipt]
      properties:
        store: { $ref: '#/components/schemas/BillingStore' }
        receipt:
          type: string
          minLength: 1
          maxLength: 20000
          description: Apple's signed transaction or Google's purchase token.
