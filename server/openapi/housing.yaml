paths:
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
          schema: { type: string, maxLength: 80 }
        - name: maxRent
          in: query
          description: The highest monthly rent in euros, charges included.
          schema: { type: integer, minimum: 0, maximum: 100000 }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of listings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HousingSearchPage' }
    post:
      operationId: createHousingListing
      summary: Creates a pending listing.
      x-access: recruiter
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HousingListingInput' }
            example: { title: Studio près du métro, city: Lyon 7e, rentEuros: 540, surfaceM2: 21, description: Studio calme au troisième étage. }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HousingListing' }
  /housing-listings/{id}:
    get:
      operationId: getHousingListing
      summary: Returns a published listing, or one in any state to its publisher and to editors.
      x-access: user
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The listing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HousingListing' }
    put:
      operationId: updateHousingListing
      summary: Replaces one of the caller's listings and returns it to pending.
      x-access: recruiter
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HousingListingInput' }
            example: { title: Studio près du métro, city: Lyon 7e, rentEuros: 540, surfaceM2: 21, description: Studio calme au troisième étage. }
      responses:
        '200':
          description: Saved.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HousingListing' }
  /housing-listings/{id}/close:
    post:
      operationId: closeHousingListing
      summary: Closes one of the caller's listings. Its conversations stay open.
      x-access: recruiter
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Closed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HousingListing' }
  /me/housing-listings:
    get:
      operationId: listOwnHousingListings
      summary: Lists the caller's listings in every state, newest first.
      x-access: recruiter
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of listings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HousingListingPage' }
components:
  schemas:
    HousingState:
      type: string
      enum: [pending, published, rejected, closed]
    EnergyClass:
      type: string
      description: A class of the French energy performance certificate (DPE). An exempt home has none.
      enum: [A, B, C, D, E, F, G]
    HousingListingInput:
      type: object
      required: [title, city, rentEuros, surfaceM2, description]
      properties:
        title: { type: string, minLength: 5, maxLength: 120, pattern: '\S' }
        city: { type: string, minLength: 1, maxLength: 80, pattern: '\S' }
        rentEuros: { type: integer, minimum: 1, maximum: 10000, description: 'Monthly, charges included.' }
        chargesEuros: { type: integer, minimum: 0, maximum: 10000, description: Less than `rentEuros`. }
        depositEuros: { type: integer, minimum: 0, maximum: 20000 }
        surfaceM2: { type: integer, minimum: 1, maximum: 1000 }
        isFurnished: { type: boolean }
        energyClass: { $ref: '#/components/schemas/EnergyClass' }
        climateClass: { $ref: '#/components/schemas/EnergyClass' }
        description: { type: string, minLength: 10, maxLength: 5000, pattern: '\S' }
        photoUrls:
          type: array
          description: Public images that the caller uploaded. The first is the cover.
          maxItems: 8
          items: { type: string, maxLength: 100 }
    HousingListing:
      type: object
      required: [id, publisherId, publisherName, state, title, city, rentEuros, chargesEuros, depositEuros, surfaceM2, isFurnished, description, photoUrls, rejectionReason, createdAt]
      properties:
        id: { type: string, format: uuid }
        publisherId: { type: string, format: uuid }
        publisherName: { type: string }
        state: { $ref: '#/components/schemas/HousingState' }
        title: { type: string }
        city: { type: string }
        rentEuros: { type: integer }
        chargesEuros: { type: integer }
        depositEuros: { type: integer }
        surfaceM2: { type: integer }
        isFurnished: { type: boolean }
        energyClass: { $ref: '#/components/schemas/EnergyClass' }
        climateClass: { $ref: '#/components/schemas/EnergyClass' }
        description: { type: string }
        photoUrls: { type: array, items: { type: string } }
        rejectionReason: { type: string }
        createdAt: { type: string, format: date-time }
        publishedAt: { type: string, format: date-time }
    HousingListingPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/HousingListing' }
        nextCursor: { type: string }
    HousingSearchPage:
      type: object
      required: [items, totalCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/HousingListing' }
        nextCursor: { type: string }
        totalCount: { type: integer, description: 1001 stands for more than 1000. }
