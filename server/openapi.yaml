openapi: 3.0.3
info:
  title: Layby API
  version: 1.0.0
  description: >-
    Anonymous route search and optional account sync. Map calls carry no token,
    and their content is neither stored nor logged. String lengths count code points.
tags:
  - name: health
  - name: map
  - name: auth
  - name: sync
  - name: account
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Reports that the process is running.
      responses:
        '200': { $ref: '#/components/responses/Status' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      summary: Reports that the database answers and that the map, if any, is loaded.
      responses:
        '200': { $ref: '#/components/responses/Status' }
        default: { $ref: '#/components/responses/Failure' }
  /coverage:
    get:
      operationId: getCoverage
      tags: [map]
      summary: Describes the loaded map.
      responses:
        '200':
          description: The map's name, bounds and data date.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Coverage' }
        default: { $ref: '#/components/responses/Failure' }
  /places/search:
    post:
      operationId: searchPlaces
      tags: [map]
      summary: Resolves typed text to places, best first.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlaceSearchRequest' }
      responses:
        '200':
          description: Matching places; empty when nothing matches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceSearchResult' }
        default: { $ref: '#/components/responses/Failure' }
  /routes/search:
    post:
      operationId: searchRoutes
      tags: [map]
      summary: Finds up to three routes, fastest first.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RouteSearchRequest' }
      responses:
        '200':
          description: The resolved waypoints and the routes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RouteSearchResult' }
        default: { $ref: '#/components/responses/Failure' }
  /routes/practice:
    post:
      operationId: searchPracticeRoutes
      tags: [map]
      summary: Finds up to three loops from origin, least exposure first.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PracticeRouteRequest' }
      responses:
        '200':
          description: The resolved origin and the loops.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PracticeRouteResult' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/request-code:
    post:
      operationId: requestCode
      tags: [auth]
      summary: Sends a six-digit sign-in code.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '202':
          description: Queued. The response is the same for known and unknown addresses.
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifyCode
      tags: [auth]
      summary: Exchanges a sign-in code for a session token, creating the account if needed.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: The new auth session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthSession' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/session:
    delete:
      operationId: revokeSession
      tags: [auth]
      summary: Revokes the calling token.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/other-sessions:
    delete:
      operationId: revokeOtherSessions
      tags: [auth]
      summary: Revokes every token of the account except the calling one.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /sync/progress:
    get:
      operationId: pullProgress
      tags: [sync]
      summary: Lists the progress records changed after cursor. An unknown cursor gets 410.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { $ref: '#/components/responses/Pull' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: pushProgress
      tags: [sync]
      summary: Merges progress records into the account.
      security: [{ bearerAuth: [] }]
      requestBody: { $ref: '#/components/requestBodies/PushBody' }
      responses:
        '200': { $ref: '#/components/responses/Push' }
        default: { $ref: '#/components/responses/Failure' }
  /sync/routes:
    get:
      operationId: pullRoutes
      tags: [sync]
      summary: Lists the encrypted records changed after cursor. A wrong keyId gets 409 before cursor is checked.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/KeyId'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { $ref: '#/components/responses/Pull' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: pushRoutes
      tags: [sync]
      summary: Merges encrypted records into the account. A wrong keyId gets 409.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/KeyId'
      requestBody: { $ref: '#/components/requestBodies/PushBody' }
      responses:
        '200': { $ref: '#/components/responses/Push' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteRoutes
      tags: [sync]
      summary: Removes the encrypted records and the key id, without tombstones.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Failure' }
  /sync/routes/key:
    put:
      operationId: registerRouteKey
      tags: [sync]
      summary: Registers a key id. Gets 409 when the account has a different one.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RouteKeyRegistration' }
      responses:
        '204': { description: Registered. }
        default: { $ref: '#/components/responses/Failure' }
  /sync/events:
    get:
      operationId: subscribeToSyncEvents
      tags: [sync]
      summary: Opens a WebSocket that announces changes made by the account's other auth sessions.
      description: >-
        The client's first message is a SyncSubscription, because a browser cannot set headers on a
        WebSocket. The server then sends SyncEvent messages, and closes with code 4401 when the token is not valid.
      responses:
        '101': { description: Switched to WebSocket. }
        default: { $ref: '#/components/responses/Failure' }
  /account:
    get:
      operationId: getAccount
      tags: [account]
      summary: Describes the calling account.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Deletes the account with its records, files and auth sessions.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /export:
    get:
      operationId: exportAccount
      tags: [account]
      summary: Returns everything that the server stores for the account.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The cloud export.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CloudExport' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The cursor of the previous page. Absent on the first pull.
      schema: { type: string, maxLength: 64 }
    KeyId:
      name: keyId
      in: query
      required: true
      schema: { $ref: '#/components/schemas/RouteKeyId' }
  requestBodies:
    PushBody:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PushRequest' }
  responses:
    Status:
      description: The check passed.
      content:
        application/json:
          schema:
            type: object
            required: [status]
            properties:
              status: { type: string }
    Pull:
      description: One page of records, in revision order.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PullResult' }
    Push:
      description: Every record that is not listed in rejected was committed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PushResult' }
    Failure:
      description: The request failed; see ErrorCode for the statuses.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        field:
          type: string
          description: The request field at fault, such as origin, stops.2 or email.
        retryAfterS:
          type: integer
          description: Seconds until a request that got 429 may be repeated.
    ErrorCode:
      type: string
      description: |
        - 400: invalid_request, invalid_email, invalid_code, code_expired
        - 401: unauthorized
        - 404: not_found
        - 409: route_key_mismatch
        - 410: cursor_unknown
        - 413: body_too_large
        - 422: place_not_found, place_ambiguous, outside_coverage, too_close, no_route, no_practice_feature
        - 429: rate_limited, too_many_attempts
        - 500: internal
        - 503: unavailable, map_unavailable, search_timeout
      enum:
        - invalid_request
        - invalid_email
        - invalid_code
        - code_expired
        - unauthorized
        - not_found
        - route_key_mismatch
        - cursor_unknown
        - body_too_large
        - place_not_found
        - place_ambiguous
        - outside_coverage
        - too_close
        - no_route
        - no_practice_feature
        - rate_limited
        - too_many_attempts
        - internal
        - unavailable
        - map_unavailable
        - search_timeout

    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Coordinate:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    Coverage:
      type: object
      required: [name, bounds, drivingSide]
      properties:
        name: { type: string }
        bounds: { $ref: '#/components/schemas/Bounds' }
        drivingSide: { type: string, enum: [left, right] }
        dataDate:
          type: string
          format: date
          description: Absent when the extract does not state it.
    Bounds:
      type: object
      required: [south, west, north, east]
      properties:
        south: { $ref: '#/components/schemas/Latitude' }
        west: { $ref: '#/components/schemas/Longitude' }
        north: { $ref: '#/components/schemas/Latitude' }
        east: { $ref: '#/components/schemas/Longitude' }
    Place:
      type: object
      required: [label, lat, lng]
      properties:
        label: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        matchPrecision: { $ref: '#/components/schemas/MatchPrecision' }
    MatchPrecision:
      type: string
      description: Present on every place that the server resolved from text.
      enum: [exact, fuzzy, street]
    Waypoint:
      type: object
      description: Either lat and lng with an optional label, or a label alone for the server to resolve.
      properties:
        label: { type: string, maxLength: 200 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    PlaceSearchRequest:
      type: object
      required: [query]
      properties:
        query: { type: string, minLength: 1, maxLength: 200 }
        biasLocation: { $ref: '#/components/schemas/Coordinate' }
    PlaceSearchResult:
      type: object
      required: [places]
      properties:
        places:
          type: array
          items: { $ref: '#/components/schemas/Place' }

    AvoidableFeature:
      type: string
      enum: [highway, bridge, tunnel, toll, ferry, merge, roundabout, crossTrafficTurn]
    FeatureType:
      type: string
      description: >-
        parking is a place to stop; stop is one of the request's stops; trafficSignals appears only
        on practice loops for busyIntersections.
      enum:
        - highway
        - bridge
        - tunnel
        - toll
        - ferry
        - merge
        - roundabout
        - crossTrafficTurn
        - highwayExit
        - trafficSignals
        - parking
        - stop
    RouteFlag:
      type: string
      enum: [highway, toll, ferry, bridge, tunnel]
    Situation:
      type: string
      enum:
        - highways
        - bridges
        - merging
        - night
        - rain
        - busyIntersections
        - parking
        - passengers
        - afterIncident
    RouteSearchRequest:
      type: object
      required: [origin, destination]
      properties:
        origin: { $ref: '#/components/schemas/Waypoint' }
        destination: { $ref: '#/components/schemas/Waypoint' }
        stops:
          type: array
          maxItems: 8
          items: { $ref: '#/components/schemas/Waypoint' }
        avoidedFeatures:
          type: array
          maxItems: 8
          items: { $ref: '#/components/schemas/AvoidableFeature' }
        minAvoidedLengthM:
          type: integer
          minimum: 0
          maximum: 100000
          description: Bridges and tunnels shorter than this are not avoided.
        maxSpeedKph:
          type: integer
          minimum: 20
          maximum: 200
          description: Roads faster than this are avoided.
    RouteSearchResult:
      type: object
      required: [origin, destination, stops, routes]
      properties:
        origin: { $ref: '#/components/schemas/Place' }
        destination: { $ref: '#/components/schemas/Place' }
        stops:
          type: array
          items: { $ref: '#/components/schemas/Place' }
        routes:
          type: array
          maxItems: 3
          items: { $ref: '#/components/schemas/Route' }
    PracticeRouteRequest:
      type: object
      required: [origin, situation, targetDurationS]
      properties:
        origin: { $ref: '#/components/schemas/Waypoint' }
        situation: { $ref: '#/components/schemas/Situation' }
        targetDurationS: { type: integer, minimum: 120, maximum: 7200 }
        targetFeature: { $ref: '#/components/schemas/TargetFeature' }
    TargetFeature:
      type: object
      description: One particular feature that every loop must contain, as a route's features list gave it.
      required: [type, lat, lng]
      properties:
        type: { $ref: '#/components/schemas/FeatureType' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    PracticeRouteResult:
      type: object
      required: [origin, routes]
      properties:
        origin: { $ref: '#/components/schemas/Place' }
        routes:
          type: array
          maxItems: 3
          items: { $ref: '#/components/schemas/Route' }
    Route:
      type: object
      required:
        [
          durationS,
          distanceM,
          polyline,
          mainRoadName,
          flags,
          features,
          unavoidableFeatures,
          viaPoints,
        ]
      properties:
        durationS: { type: integer }
        distanceM: { type: integer }
        polyline:
          type: string
          description: Every vertex, encoded at precision 5.
        mainRoadName:
          type: string
          description: Empty when no road of the route has a name.
        maxSpeedLimitKph:
          type: integer
          description: The highest mapped speed limit.
        overMaxSpeedLengthM:
          type: integer
          description: Length on roads faster than the request's maxSpeedKph. Absent when there is none.
        flags:
          type: array
          items: { $ref: '#/components/schemas/RouteFlag' }
        features:
          type: array
          description: In driving order.
          items: { $ref: '#/components/schemas/RouteFeature' }
        unavoidableFeatures:
          type: array
          description: Requested avoidances that this route still contains.
          items: { $ref: '#/components/schemas/AvoidableFeature' }
        viaPoints:
          type: array
          description: The fewest points that make a fastest-route navigator follow this route.
          items: { $ref: '#/components/schemas/ViaPoint' }
    RouteFeature:
      type: object
      description: lat, lng and the offsets locate the feature's start. Unmapped values are absent.
      required: [type, lat, lng, offsetS, offsetM, lengthM, durationS]
      properties:
        type: { $ref: '#/components/schemas/FeatureType' }
        name: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        offsetS: { type: integer }
        offsetM: { type: integer }
        lengthM: { type: integer }
        durationS: { type: integer }
        laneCount: { type: integer }
        speedLimitKph: { type: integer }
    ViaPoint:
      type: object
      required: [lat, lng, offsetM]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        offsetM: { type: integer }

    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 32 }
    AuthSession:
      type: object
      required: [token, accountId]
      properties:
        token: { type: string }
        accountId: { type: string, format: uuid }
    Account:
      type: object
      required: [accountId, email, createdAt, otherSessionCount]
      properties:
        accountId: { type: string, format: uuid }
        email: { type: string }
        createdAt: { type: string, format: date-time }
        otherSessionCount: { type: integer }
        routeKeyId: { $ref: '#/components/schemas/RouteKeyId' }
    RouteKeyId: { type: string, pattern: '^[0-9a-f]{32}$' }
    RouteKeyRegistration:
      type: object
      required: [keyId]
      properties:
        keyId: { $ref: '#/components/schemas/RouteKeyId' }
    CloudExport:
      type: object
      required:
        [format, formatVersion, exportedAt, account, records, encryptedRecords, missingRecords]
      properties:
        format: { type: string, enum: [layby-export] }
        formatVersion: { type: integer }
        exportedAt: { type: string, format: date-time }
        account: { $ref: '#/components/schemas/Account' }
        records:
          type: array
          items: { $ref: '#/components/schemas/SyncRecord' }
        encryptedRecords:
          type: array
          items: { $ref: '#/components/schemas/SyncRecord' }
        missingRecords:
          type: array
          description: >-
            The routes and map notes whose ciphertext the server has lost. When there are any, the
            account's route cursors are reset, so each phone pushes its routes at its next sync.
          items: { $ref: '#/components/schemas/RecordReference' }
    RecordReference:
      type: object
      required: [type, id]
      properties:
        type: { type: string }
        id: { type: string }

    SyncRecord:
      type: object
      description: >-
        data is validated per record, against ProfileData (type profile), StepData (step),
        DriveSessionData (driveSession), ExerciseSessionData (exerciseSession) or
        EncryptedData (route, mapNote). A tombstone has empty data and versions.
      required: [type, id, deleted, data, versions]
      properties:
        type: { type: string }
        id: { type: string }
        deleted: { type: boolean }
        data: { type: object, additionalProperties: true }
        versions:
          type: object
          description: One version per field of data; 15 decimal digits, a hyphen and 8 hex digits.
          additionalProperties: { type: string }
    PushRequest:
      type: object
      required: [records]
      properties:
        records:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/SyncRecord' }
    PushResult:
      type: object
      required: [rejected]
      properties:
        rejected:
          type: array
          items: { $ref: '#/components/schemas/RejectedRecord' }
    RejectedRecord:
      type: object
      required: [id, code]
      properties:
        id: { type: string }
        code:
          type: string
          enum: [invalid_record, unknown_type, record_too_large, quota_exceeded]
    PullResult:
      type: object
      required: [records, cursor, hasMore, remainingCount]
      properties:
        records:
          type: array
          items: { $ref: '#/components/schemas/SyncRecord' }
        cursor: { type: string }
        hasMore: { type: boolean }
        remainingCount:
          type: integer
          description: Records after this page.
    SyncSubscription:
      type: object
      description: The client's first WebSocket message.
      required: [token]
      properties:
        token: { type: string }
    SyncEvent:
      type: object
      description: >-
        Every event tells the client to pull. ready is sent once, when the subscription is active;
        changed follows a write by another auth session of the account.
      required: [type]
      properties:
        type: { type: string, enum: [ready, changed] }
    TimeOfDay: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
    ProfileData:
      type: object
      description: Synced under the nil UUID. A field that the user never changed is absent.
      properties:
        situations:
          type: array
          maxItems: 9
          items: { $ref: '#/components/schemas/Situation' }
        goals:
          type: array
          maxItems: 3
          items: { type: string, minLength: 1, maxLength: 80 }
        createdAt: { type: string, format: date-time }
        activeStepId: { type: string, format: uuid, nullable: true }
        remindersOn: { type: boolean }
        reminderDays:
          type: array
          description: Days of the week; 0 is Sunday.
          maxItems: 7
          items: { type: integer, minimum: 0, maximum: 6 }
        reminderTime: { $ref: '#/components/schemas/TimeOfDay' }
        quietHours:
          type: object
          nullable: true
          required: [quietStart, quietEnd]
          properties:
            quietStart: { $ref: '#/components/schemas/TimeOfDay' }
            quietEnd: { $ref: '#/components/schemas/TimeOfDay' }
        distanceUnit: { type: string, enum: [system, metric, imperial] }
        hapticsOn: { type: boolean }
    StepData:
      type: object
      required: [title, situation, level, order]
      properties:
        title: { type: string, minLength: 1, maxLength: 60 }
        situation: { $ref: '#/components/schemas/Situation' }
        level: { type: integer, minimum: 1, maximum: 10 }
        order: { type: integer }
        isStationary: { type: boolean }
        templateId: { type: string, maxLength: 80, nullable: true }
        updatedAt: { type: string, format: date-time }
    DriveSessionData:
      type: object
      required: [stepId, stepTitle, situation, level, startedAt]
      properties:
        stepId: { type: string, format: uuid }
        stepTitle: { type: string, minLength: 1, maxLength: 60 }
        situation: { $ref: '#/components/schemas/Situation' }
        level: { type: integer, minimum: 1, maximum: 10 }
        startedAt: { type: string, format: date-time }
        movingStartedAt: { type: string, format: date-time, nullable: true }
        parkedConfirmedAt: { type: string, format: date-time, nullable: true }
        expectedComfort: { type: integer, minimum: 1, maximum: 5, nullable: true }
        comfort: { type: integer, minimum: 1, maximum: 5, nullable: true }
        note: { type: string, maxLength: 280 }
        outcome: { type: string, enum: [repeat, complete, null], nullable: true }
        reflectedAt: { type: string, format: date-time, nullable: true }
    ExerciseSessionData:
      type: object
      required: [kind, startedAt, secondsDone]
      properties:
        kind: { type: string, enum: [reset30, prep120] }
        startedAt: { type: string, format: date-time }
        secondsDone: { type: integer, minimum: 0, maximum: 120 }
    EncryptedData:
      type: object
      additionalProperties: false
      required: [ciphertext]
      properties:
        ciphertext: { type: string, format: byte }
