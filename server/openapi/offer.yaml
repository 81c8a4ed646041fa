paths:
  /offers:
    get:
      operationId: searchOffers
      summary: Searches the published offers, newest first.
      x-access: user
      parameters:
        - { name: query, in: query, schema: { type: string, maxLength: 100 } }
        - { name: city, in: query, schema: { type: string, maxLength: 100 } }
        - { name: contractType, in: query, schema: { $ref: '#/components/schemas/ContractType' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of 20 offers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferPage' }
    post:
      operationId: createOffer
      summary: Submits an offer to the editors.
      x-access: recruiter
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OfferInput' }
            example:
              title: Analyste financier junior
              profession: Finance
              companyName: Orvelle Finance
              city: Lyon
              contractType: internship
              description: Tu étudies les comptes de PME régionales avec une équipe de six analystes.
      responses:
        '201':
          description: The pending offer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
  /offers/{id}:
    get:
      operationId: getOffer
      summary: Returns a published or closed offer. Its owner and editors can read it in any state.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The offer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
    put:
      operationId: updateOffer
      summary: Replaces one of the caller's offers. A change returns it to `pending`.
      description: A closed offer gives 409 `offerClosed`.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OfferInput' }
            example:
              title: Analyste financier junior
              profession: Finance
              companyName: Orvelle Finance
              city: Lyon
              contractType: internship
              description: Tu étudies les comptes de PME régionales avec une équipe de six analystes.
      responses:
        '200':
          description: The offer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
  /offers/{id}/close:
    post:
      operationId: closeOffer
      summary: Closes one of the caller's offers, keeps its applications and tells the applicants.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Closed.
  /me/offers:
    get:
      operationId: listOwnOffers
      summary: Lists the offers that the caller submitted or imported, newest first.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of 20 offers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnOfferPage' }
  /cities:
    get:
      operationId: listCities
      summary: Suggests up to 10 cities that have published offers or listings.
      x-access: user
      parameters:
        - { name: query, in: query, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: The cities, most active first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CityList' }
  /saved-searches:
    get:
      operationId: listSavedSearches
      summary: Lists the caller's saved searches, newest first.
      x-access: user
      responses:
        '200':
          description: The saved searches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedSearchList' }
    post:
      operationId: createSavedSearch
      summary: Saves a search, with alerts on. An equivalent saved search is returned instead of a copy.
      description: Past 20 saved searches the answer is 422 `tooManySavedSearches`.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedSearchInput' }
            example:
              query: finance
              city: Lyon
              contractType: internship
      responses:
        '201':
          description: The saved search.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedSearch' }
  /saved-searches/{id}:
    patch:
      operationId: updateSavedSearch
      summary: Turns the alerts of a saved search on or off.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedSearchUpdate' }
            example:
              hasAlerts: false
      responses:
        '200':
          description: The saved search.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedSearch' }
    delete:
      operationId: deleteSavedSearch
      summary: Deletes a saved search.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Deleted.
components:
  schemas:
    OfferState:
      type: string
      enum: [pending, published, closed, rejected]
    RemotePolicy:
      type: string
      enum: [onSite, hybrid, remote]
    OfferInput:
      type: object
      required: [title, profession, city, contractType, description]
      properties:
        title: { type: string, minLength: 3, maxLength: 120 }
        profession: { type: string, minLength: 2, maxLength: 80 }
        companyName:
          type: string
          maxLength: 100
          description: Defaults to the company of the caller's recruiter request, or else to the caller's name.
        city: { type: string, minLength: 1, maxLength: 100 }
        contractType: { $ref: '#/components/schemas/ContractType' }
        description: { type: string, minLength: 10, maxLength: 5000 }
        pay: { type: string, maxLength: 80 }
        duration: { type: string, maxLength: 80 }
        remotePolicy: { $ref: '#/components/schemas/RemotePolicy' }
        startDate: { type: string, format: date }
        expiresOn:
          type: string
          format: date
          description: The last Paris day for applications, within 365 days. Defaults to 60 days from today.
    Offer:
      type: object
      required: [id, recruiterId, title, profession, companyName, city, contractType, description, pay, duration, remotePolicy, expiresOn, state, rejectionReason, isImported, createdAt, matchedSkills]
      properties:
        id: { type: string, format: uuid }
        recruiterId: { type: string, format: uuid }
        title: { type: string }
        profession: { type: string }
        companyName: { type: string }
        city: { type: string }
        contractType: { $ref: '#/components/schemas/ContractType' }
        description: { type: string }
        pay: { type: string }
        duration: { type: string }
        remotePolicy: { $ref: '#/components/schemas/RemotePolicy' }
        startDate: { type: string, format: date }
        expiresOn: { type: string, format: date }
        state: { $ref: '#/components/schemas/OfferState' }
        rejectionReason: { type: string }
        isImported: { type: boolean, description: True if an editor imported it from a file. }
        createdAt: { type: string, format: date-time }
        publishedAt: { type: string, format: date-time }
        applicationId: { type: string, format: uuid, description: The caller's application to this offer. }
        matchedSkills:
          type: array
          description: The skills in the caller's CVs that the offer mentions.
          items: { type: string }
    OfferSummary:
      type: object
      required: [id, title, companyName, city, contractType, publishedAt, hasApplied]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        companyName: { type: string }
        city: { type: string }
        contractType: { $ref: '#/components/schemas/ContractType' }
        startDate: { type: string, format: date }
        publishedAt: { type: string, format: date-time }
        hasApplied: { type: boolean }
    OfferPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/OfferSummary' }
        nextCursor: { type: string }
        totalCount: { type: integer, description: On the first page only. 1001 stands for more than 1000. }
    OwnOffer:
      type: object
      required: [id, title, companyName, city, contractType, state, rejectionReason, expiresOn, createdAt, applicationCount, newApplicationCount]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        companyName: { type: string }
        city: { type: string }
        contractType: { $ref: '#/components/schemas/ContractType' }
        state: { $ref: '#/components/schemas/OfferState' }
        rejectionReason: { type: string }
        expiresOn: { type: string, format: date }
        createdAt: { type: string, format: date-time }
        applicationCount: { type: integer }
        newApplicationCount: { type: integer, description: Applications that the recruiter has not opened. }
    OwnOfferPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/OwnOffer' }
        nextCursor: { type: string }
    CityList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { type: string }
    SavedSearchInput:
      type: object
      properties:
        query: { type: string, maxLength: 100 }
        city: { type: string, maxLength: 100 }
        contractType: { $ref: '#/components/schemas/ContractType' }
    SavedSearchUpdate:
      type: object
      required: [hasAlerts]
      properties:
        hasAlerts: { type: boolean }
    SavedSearch:
      type: object
      required: [id, query, city, hasAlerts]
      properties:
        id: { type: string, format: uuid }
        query: { type: string }
        city: { type: string }
        contractType: { $ref: '#/components/schemas/ContractType' }
        hasAlerts: { type: boolean }
    SavedSearchList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/SavedSearch' }
