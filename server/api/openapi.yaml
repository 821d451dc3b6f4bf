openapi: 3.0.3
info:
  title: Yamabiko
  version: 1.0.0
  description: >-
    The HTTP routes of the Yamabiko server, and its socket messages as component schemas. Every failure is an
    Error with a stable code. A request body is limited to 64 KiB unless its operation sets x-max-body-bytes.
paths:
  /health:
    get:
      tags: [health]
      operationId: getHealth
      summary: Reports that the process is running.
      responses:
        '200':
          description: The process is running.
  /ready:
    get:
      tags: [health]
      operationId: getReadiness
      summary: Reports whether a load balancer should send traffic to this node.
      description: >-
        A node stays ready while PostgreSQL or Redis is down, because its calls continue. It stops being ready
        when it begins to shut down.
      responses:
        '200':
          description: The node accepts traffic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Readiness' }
        default: { $ref: '#/components/responses/Error' }
  /devices:
    post:
      tags: [device]
      operationId: registerDevice
      summary: Registers an anonymous device.
      responses:
        '201':
          description: The new device's identifier and credential.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceRegistration' }
        default: { $ref: '#/components/responses/Error' }
  /devices/me/data:
    delete:
      tags: [device]
      operationId: deleteDeviceData
      summary: Deletes the device's routes, latest positions and face photos. Its plan is kept.
      security: [{ deviceToken: [] }]
      responses:
        '204':
          description: The data is deleted.
        default: { $ref: '#/components/responses/Error' }
  /rooms:
    post:
      tags: [room]
      operationId: createRoom
      summary: Creates a room hosted by the device.
      security: [{ deviceToken: [] }]
      responses:
        '201':
          description: The new room.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedRoom' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{code}/route:
    get:
      tags: [room]
      operationId: getOwnRoute
      summary: Returns the route that the device stored in a room, oldest point first.
      description: The route is empty when the room is unknown or the device has stored no point in it.
      security: [{ deviceToken: [] }]
      parameters:
        - { name: code, in: path, required: true, schema: { type: string, maxLength: 32 } }
      responses:
        '200':
          description: The device's own route.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnRoute' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{code}/socket:
    get:
      operationId: openRoomSocket
      summary: Opens the room's WebSocket, whose messages are ClientMessages and ServerMessages.
      parameters:
        - { name: code, in: path, required: true, schema: { type: string } }
      responses:
        '101':
          description: The socket is open, whether or not the room exists.
        default: { $ref: '#/components/responses/Error' }
  /r/{code}:
    get:
      operationId: getInvitePage
      summary: Shows the room code to someone whose phone did not open the invite link in the app.
      parameters:
        - { name: code, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: An HTML page in English or Japanese, by Accept-Language.
        '404':
          description: An HTML page that says that the code is malformed.
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAssociation
      summary: Lets iOS open invite links in the app.
      responses:
        '200':
          description: The association file.
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssetLinks
      summary: Lets Android open invite links in the app.
      responses:
        '200':
          description: The Digital Asset Links statements.
  /entitlement:
    get:
      tags: [entitlement]
      operationId: getEntitlement
      summary: Returns the device's active plan with the largest room, or the free tier.
      security: [{ deviceToken: [] }]
      responses:
        '200':
          description: The entitlement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        default: { $ref: '#/components/responses/Error' }
  /purchases:
    post:
      tags: [entitlement]
      operationId: submitPurchase
      summary: Verifies a store receipt and assigns its purchase to the device.
      description: >-
        One purchase is one entitlement: submitting it again changes nothing, and submitting it from another
        device moves it there. Fails with invalid_receipt, purchase_ended (expired or refunded) or
        store_not_connected.
      security: [{ deviceToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PurchaseSubmission' }
      responses:
        '200':
          description: The device's entitlement after the purchase.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        default: { $ref: '#/components/responses/Error' }
  /powder/{resortId}:
    get:
      tags: [powder]
      operationId: getPowderMap
      summary: Estimate where snow collected at a resort
      description: An estimate of snow that has already fallen; not a forecast or an avalanche rating. Needs no
        credential.
      parameters:
        - name: resortId
          in: path
          required: true
          description: '`niseko-united`, `rusutsu` or `kiroro`. Any other value gets 404 `powder_not_covered`.'
          schema: { type: string }
        - name: window
          in: query
          required: true
          schema: { $ref: '#/components/schemas/PowderWindow' }
      responses:
        '200':
          description: A GeoJSON feature collection. It has no features when there is too little data for an estimate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PowderMap' }
        '304':
          description: Unchanged since the `ETag` given in `If-None-Match`.
        default:
          $ref: '#/components/responses/Error'
  /resorts/{id}:
    get:
      tags: [resort]
      operationId: getResort
      summary: Lift status, waits, snow, weather and notices of one resort
      description: Needs no credential. Supports gzip and `If-None-Match`.
      security: []
      parameters:
        - name: id
          in: path
          required: true
          description: One of `niseko-united`, `kiroro`, `rusutsu` and `niseko-moiwa`.
          schema: { type: string }
      responses:
        '200':
          description: The latest data read from the resort's public sources.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ResortStatus' }
        '304':
          description: The document is unchanged.
        default: { $ref: '#/components/responses/Error' }
  /wait:
    post:
      tags: [waittime]
      operationId: createWaitPing
      summary: Submit an anonymous position for lift wait estimation
      description: >-
        Carries no credential. A ping that is not near a lift is accepted and discarded. `at` must be at most
        10 minutes before and 2 minutes after the server's time.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WaitPing' }
      responses:
        '202':
          description: Accepted.
        default: { $ref: '#/components/responses/Error' }
  /sign-in-lockout:
    get:
      tags: [broadcast]
      operationId: getSignInLockout
      summary: Returns the state of the device's lockout, which guide and MC sign-in share.
      security: [{ deviceToken: [] }]
      responses:
        '200':
          description: The lockout state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInLockout' }
        default: { $ref: '#/components/responses/Error' }
  /guide/session:
    post:
      tags: [guide]
      operationId: createGuideSession
      summary: Exchanges a mailed sign-in token for a session bound to the device.
      description: Fails with invalid_sign_in_token, sign_in_locked or rate_limited.
      security: [{ deviceToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GuideSignIn' }
      responses:
        '201':
          description: The guide's account, with the new session's token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuideAccount' }
        default: { $ref: '#/components/responses/Error' }
    get:
      tags: [guide]
      operationId: getGuideProfile
      summary: Returns the signed-in guide.
      security: [{ guideToken: [] }]
      responses:
        '200':
          description: The guide's profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuideProfile' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [guide]
      operationId: deleteGuideSession
      summary: Signs the guide out on this device.
      security: [{ guideToken: [] }]
      responses:
        '204':
          description: The session token is no longer valid.
        default: { $ref: '#/components/responses/Error' }
  /guide/rooms:
    post:
      tags: [guide]
      operationId: createGuideRoom
      summary: Creates an unmetered room with the company's limit, hosted by the session's device.
      security: [{ guideToken: [] }]
      responses:
        '201':
          description: The new room.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedRoom' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{code}/photo:
    put:
      tags: [guide]
      operationId: uploadFacePhoto
      summary: Sets or replaces the face photo of a customer in a guide's room.
      description: >-
        The body is a JPEG or PNG of at most 5 MiB and 25 megapixels. Fails with invalid_photo,
        photo_too_large, member_not_found, company_mismatch or photo_storage_unavailable.
      security: [{ deviceToken: [] }]
      x-max-body-bytes: 5242880
      parameters:
        - { name: code, in: path, required: true, schema: { type: string, pattern: '^[0-9A-Z]{6}$' } }
        - name: companyId
          in: query
          required: true
          description: The company for which the customer agreed. It must be the room's guideCompany.
          schema: { type: string, maxLength: 64 }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '204':
          description: The photo is stored. The guide and the customer receive it as Member.photoUrl.
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [guide]
      operationId: deleteFacePhoto
      summary: Withdraws the device's face photo in a room.
      security: [{ deviceToken: [] }]
      parameters:
        - { name: code, in: path, required: true, schema: { type: string, pattern: '^[0-9A-Z]{6}$' } }
      responses:
        '204':
          description: The device has no photo in the room.
        default: { $ref: '#/components/responses/Error' }
  /photos/{id}:
    get:
      tags: [guide]
      operationId: getFacePhoto
      summary: Returns a customer's face photo to the guide of that customer's room.
      description: Member.photoUrl is this path. Any other guide gets photo_not_found.
      security: [{ guideToken: [] }]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A JPEG without metadata, at most 512 pixels on its longer side.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /venues:
    get:
      tags: [broadcast]
      operationId: listVenues
      summary: Lists the venues at which an MC can sign in.
      security: [{ deviceToken: [] }]
      responses:
        '200':
          description: Every venue, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VenueList' }
        default: { $ref: '#/components/responses/Error' }
  /venues/{id}/session:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      tags: [broadcast]
      operationId: createMcSession
      summary: Exchanges the venue's passcode for a session.
      description: Fails with venue_not_found, invalid_passcode, sign_in_locked or rate_limited.
      security: [{ deviceToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/McSignIn' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/McSession' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [broadcast]
      operationId: deleteMcSession
      summary: Signs the MC out. A live broadcast continues.
      security: [{ mcToken: [] }]
      responses:
        '204':
          description: The session token is no longer valid.
        default: { $ref: '#/components/responses/Error' }
  /venues/{id}/broadcast:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      tags: [broadcast]
      operationId: startBroadcast
      summary: Starts the venue's broadcast, which ends after 30 minutes.
      description: Fails with invalid_broadcast_text, broadcast_already_live or venue_mismatch.
      security: [{ mcToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BroadcastText' }
      responses:
        '201':
          description: The resort's live broadcasts after the change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveBroadcasts' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      tags: [broadcast]
      operationId: editBroadcast
      summary: Replaces the text of the venue's live broadcast. Its id and end time stay the same.
      description: Fails with invalid_broadcast_text, broadcast_not_live or venue_mismatch.
      security: [{ mcToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BroadcastText' }
      responses:
        '200':
          description: The resort's live broadcasts after the change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveBroadcasts' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [broadcast]
      operationId: stopBroadcast
      summary: Stops the venue's broadcast, if one is live.
      security: [{ mcToken: [] }]
      responses:
        '200':
          description: The resort's live broadcasts after the change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveBroadcasts' }
        default: { $ref: '#/components/responses/Error' }
  /resorts/{id}/broadcasts:
    get:
      tags: [broadcast]
      operationId: listLiveBroadcasts
      summary: Lists the live broadcasts of a resort's venues. Needs no credential.
      security: []
      parameters:
        - { name: id, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The live broadcasts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveBroadcasts' }
        default: { $ref: '#/components/responses/Error' }
  /resorts/{id}/events:
    get:
      operationId: openResortEvents
      summary: Opens a WebSocket of the resort's broadcast alerts. Needs no credential.
      description: >-
        The server sends a ResortEvent on connection, after each change and every 25 seconds. The client sends
        nothing.
      parameters:
        - { name: id, in: path, required: true, schema: { type: string } }
      responses:
        '101':
          description: The socket is open.
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    deviceToken:
      type: http
      scheme: bearer
      description: The deviceToken from registerDevice. A missing or invalid one gets 401 with code invalid_device_token.
    guideToken:
      type: http
      scheme: bearer
      description: The token from createGuideSession. An invalid, expired or revoked one gets 401 invalid_session.
    mcToken:
      type: http
      scheme: bearer
      description: The token from createMcSession. An invalid or expired one gets 401 invalid_session.
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: >-
            Stable and machine-readable. Any route can return invalid_request, not_found, body_too_large,
            rate_limited, unavailable or internal_error.
        message:
          type: string
          description: Technical English for developers; not shown to users.
        retryAfterS:
          type: integer
          description: Seconds until a rate limit or a lockout ends. Also sent as the Retry-After header.
    Readiness:
      type: object
      required: [postgresReachable, redisReachable]
      properties:
        postgresReachable: { type: boolean }
        redisReachable: { type: boolean }
    DeviceRegistration:
      type: object
      required: [deviceId, deviceToken]
      properties:
        deviceId: { type: string, format: uuid }
        deviceToken: { type: string }
    CreatedRoom:
      type: object
      required: [code, planTier, maxMembers, inviteUrl]
      properties:
        code: { type: string }
        planTier: { $ref: '#/components/schemas/PlanTier' }
        maxMembers: { type: integer }
        inviteUrl:
          type: string
          description: PUBLIC_URL/r/code, for the QR code and the share sheet.
    OwnRoute:
      type: object
      required: [points]
      properties:
        points:
          type: array
          items: { $ref: '#/components/schemas/Position' }
    Entitlement:
      type: object
      required: [tier, maxMembers]
      properties:
        tier: { $ref: '#/components/schemas/PlanTier' }
        maxMembers: { type: integer }
        expiresAt:
          description: Absent for the free tier.
          type: string
          format: date-time
    PurchaseSubmission:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 32768 }
    PowderWindow:
      type: integer
      description: Length in hours of the period that ends at `observedAt`.
      enum: [12, 24, 48]
    PowderMap:
      type: object
      required: [type, resortId, window, missingHourCount, features]
      properties:
        type: { type: string, enum: [FeatureCollection] }
        resortId: { type: string }
        window: { $ref: '#/components/schemas/PowderWindow' }
        observedAt:
          type: string
          format: date-time
          description: Time of the newest observation used. Absent until the first observations are stored.
        missingHourCount:
          type: integer
          description: Hours of the window in which no gauge had a usable value.
        features:
          type: array
          description: Equal rectangles on one latitude and longitude lattice.
          items: { $ref: '#/components/schemas/PowderCell' }
    PowderCell:
      type: object
      description: A GeoJSON feature, so the cell's polygon is its `geometry`.
      required: [type, geometry, properties]
      properties:
        type: { type: string, enum: [Feature] }
        geometry: { $ref: '#/components/schemas/PowderPolygon' }
        properties: { $ref: '#/components/schemas/PowderCellProperties' }
    PowderPolygon:
      type: object
      required: [type, coordinates]
      properties:
        type: { type: string, enum: [Polygon] }
        coordinates:
          type: array
          description: One ring of `[lng, lat]`, counterclockwise from the south-west corner.
          items:
            type: array
            items:
              type: array
              items: { type: number, format: double }
    PowderCellProperties:
      type: object
      required: [resortId, window, snowCm]
      properties:
        resortId: { type: string }
        window: { $ref: '#/components/schemas/PowderWindow' }
        snowCm: { type: number, format: double, minimum: 0 }
    WaitPing:
      type: object
      required: [dailyToken, lat, lng, at]
      properties:
        dailyToken:
          type: string
          pattern: '^[A-Za-z0-9_-]{8,64}$'
          description: Random, and replaced at the sender's local midnight.
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        at: { type: string, format: date-time }
    ResortStatus:
      type: object
      required:
        [id, name, centerLat, centerLng, radiusKm, powderTrial, lifts, report, sourceReports, notices, updatedAt]
      properties:
        id: { type: string }
        name: { type: string }
        centerLat: { type: number, format: double }
        centerLng: { type: number, format: double }
        radiusKm: { type: number, format: double }
        powderTrial: { type: boolean }
        lifts:
          type: array
          description: Every lift of the catalog, in catalog order.
          items: { $ref: '#/components/schemas/Lift' }
        report: { $ref: '#/components/schemas/ResortReport' }
        sourceReports:
          type: array
          description: The report of each area, then that of the nearest weather station.
          items: { $ref: '#/components/schemas/ResortReport' }
        notices:
          type: array
          description: Newest first.
          items: { $ref: '#/components/schemas/ResortNotice' }
        updatedAt:
          type: string
          format: date-time
          nullable: true
          description: The latest `updatedAt` of the lifts, or of the report when no lift has been read.
    LiftStatus:
      type: string
      enum: [open, closed, hold, unknown]
    Lift:
      type: object
      required: [id, resortId, name, status, waitMin, updatedAt, stale]
      properties:
        id: { type: string }
        resortId: { type: string }
        name: { type: string }
        status: { $ref: '#/components/schemas/LiftStatus' }
        waitMin:
          type: integer
          nullable: true
          description: Null unless at least three riders support an estimate.
        hours:
          type: string
          description: Operating hours in JST, as `08:30–16:00`.
          x-go-type-skip-optional-pointer: true
        note:
          type: string
          description: The resort's remark on this lift.
          x-go-type-skip-optional-pointer: true
        updatedAt:
          type: string
          format: date-time
          nullable: true
          description: When the source last confirmed the status. Null if it never has.
        stale:
          type: boolean
          description: The status has not been confirmed for 30 minutes.
    ResortReport:
      type: object
      description: >-
        A null measurement is missing, not zero. The headline report (`ResortStatus.report`) repeats the most
        useful source report and lists the notices of all sources.
      required:
        [
          resortId,
          snowCm,
          depthCm,
          baseDepthCm,
          tempC,
          baseTempC,
          windMps,
          conditions,
          snowQuality,
          notices,
          updatedAt,
          stale,
        ]
      properties:
        resortId: { type: string }
        source: { $ref: '#/components/schemas/ReportSource' }
        snowCm: { type: number, format: double, nullable: true, description: New snow in 24 hours. }
        depthCm:
          {
            type: number,
            format: double,
            nullable: true,
            description: 'At the summit, or at the only measuring point.',
          }
        baseDepthCm: { type: number, format: double, nullable: true }
        tempC:
          {
            type: number,
            format: double,
            nullable: true,
            description: 'At the summit, or at the only measuring point.',
          }
        baseTempC: { type: number, format: double, nullable: true }
        windMps: { type: number, format: double, nullable: true }
        conditions:
          type: string
          description: "`clear`, `cloudy`, `snow`, `blizzard`, `sleet`, `rain` or `fog`; otherwise the source's own
            words, or empty."
        snowQuality:
          type: string
          description: "`powder`, `fresh`, `packed`, `wet`, `granular` or `spring`; otherwise the source's own words,
            or empty."
        notices:
          type: array
          items: { type: string }
        updatedAt:
          type: string
          format: date-time
          nullable: true
          description: The time that the source gives for its report.
        stale:
          type: boolean
          description: The source is failing, or has not renewed its report.
    ReportSource:
      type: object
      required: [name, nameJa, isStation]
      properties:
        name: { type: string }
        nameJa: { type: string }
        isStation: { type: boolean, description: 'A JMA AMeDAS station in the valley, not the resort.' }
    ResortNotice:
      type: object
      required: [id, text, firstSeenAt]
      properties:
        id: { type: string, description: Stable while the text is unchanged. }
        text: { type: string }
        areaId: { type: string, x-go-type-skip-optional-pointer: true }
        firstSeenAt: { type: string, format: date-time }
    ClientMessages:
      description: >-
        Index of the text frames that a client sends on the room socket. A frame is `{"type", "payload"}`;
        each property here is a `type` and its schema is the `payload`. docs/protocol.md has the rules.
      type: object
      required: [join, mute, ptt, status, muteAll, loc, locBatch, rec, removeMember, leave]
      properties:
        join: { $ref: '#/components/schemas/JoinPayload' }
        mute: { $ref: '#/components/schemas/MutePayload' }
        ptt: { $ref: '#/components/schemas/PttPayload' }
        status: { $ref: '#/components/schemas/MemberStatus' }
        muteAll: { $ref: '#/components/schemas/MuteAllPayload' }
        loc: { $ref: '#/components/schemas/Position' }
        locBatch: { $ref: '#/components/schemas/LocBatchPayload' }
        rec: { $ref: '#/components/schemas/RecPayload' }
        removeMember: { $ref: '#/components/schemas/RemoveMemberPayload' }
        leave: { $ref: '#/components/schemas/LeavePayload' }
    ServerMessages:
      description: Index of the text frames that the server sends on the room socket, in the form of ClientMessages.
      type: object
      required: [joinAccepted, requestRejected, roomUpdated, memberUpdated, memberRemoved, muteAll, loc, locAck, rec]
      properties:
        joinAccepted: { $ref: '#/components/schemas/JoinAcceptedPayload' }
        requestRejected: { $ref: '#/components/schemas/RequestRejectedPayload' }
        roomUpdated: { $ref: '#/components/schemas/RoomInfo' }
        memberUpdated: { $ref: '#/components/schemas/Member' }
        memberRemoved: { $ref: '#/components/schemas/MemberRemovedPayload' }
        muteAll: { $ref: '#/components/schemas/MuteAllEvent' }
        loc: { $ref: '#/components/schemas/MemberLocPayload' }
        locAck: { $ref: '#/components/schemas/LocAckPayload' }
        rec: { $ref: '#/components/schemas/MemberRecPayload' }
    PlanTier:
      type: string
      enum: [free, day24, month2, month5]
    MuteState:
      type: string
      enum: [open, muted, ptt]
    VoiceProfile:
      description: Bitrate profile, named after the quality badge.
      type: string
      enum: [good, fair, poor]
    MemberConnection:
      description: '`reconnecting` keeps the slot for 60 s; `outOfContact` is still listed but holds no slot.'
      type: string
      enum: [connected, reconnecting, outOfContact]
    DevicePlatform:
      type: string
      enum: [ios, android]
    RecordingEventType:
      type: string
      enum: [start, stop]
    RejectionReason:
      type: string
      enum:
        - room_not_found
        - room_full
        - removed_from_room
        - unauthenticated
        - invalid_display_name
        - stale_join
        - join_required
        - rate_limited
        - unavailable
        - invalid_message
        - message_too_large
        - invalid_location
        - not_host
        - member_not_found
    MemberRemovalReason:
      type: string
      enum: [left, removedByHost]
    Position:
      type: object
      required: [lat, lng, accuracyM, at]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        accuracyM: { type: number, format: double, minimum: 0 }
        at:
          {
            type: string,
            format: date-time,
            description: Time of the fix on the server's clock with millisecond precision.,
          }
    MemberStatus:
      description: State that a member declares about itself. Each `status` message replaces all of it.
      type: object
      required: [onHold, outOfMinutes, listenOnly, directMode, requestedProfile]
      properties:
        onHold: { type: boolean, description: Another app holds the audio session. }
        outOfMinutes: { type: boolean }
        listenOnly: { type: boolean, description: The microphone permission is missing. }
        directMode: { type: boolean, description: Direct Mode is switched on at this phone. }
        requestedProfile: { $ref: '#/components/schemas/VoiceProfile' }
        directIdentity: { $ref: '#/components/schemas/DirectIdentity' }
    DirectIdentity:
      description: Absent on a phone that does not support Direct Mode. The server relays it without interpreting it.
      type: object
      required: [platform, publicKey]
      properties:
        platform: { $ref: '#/components/schemas/DevicePlatform' }
        publicKey: { type: string, maxLength: 128 }
    DirectKey:
      description: Room secret for Direct Mode. It survives a server restart and is replaced when the host removes a
        member.
      type: object
      required: [version, key]
      properties:
        version: { type: integer, description: Starts at 1 and increases with each rotation. }
        key: { type: string, description: 32 random bytes in standard Base64. }
    RoomGuideCompany:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { type: string }
    MuteAllEvent:
      type: object
      required: [id, memberId, displayName]
      properties:
        id: { type: string }
        memberId: { type: string }
        displayName: { type: string }
    RoomInfo:
      description: The room as one recipient sees it.
      type: object
      required: [id, code, planTier, maxMembers, metered, directMode, directKey]
      properties:
        id: { type: string }
        code: { type: string }
        planTier: { $ref: '#/components/schemas/PlanTier' }
        maxMembers: { type: integer }
        metered:
          {
            type: boolean,
            description: The recipient spends free minutes. False in a paid or guide room and for a paid member.,
          }
        directMode: { type: boolean, description: At most three members are listed and one of them has Direct Mode on. }
        directKey: { $ref: '#/components/schemas/DirectKey' }
        guideCompany: { $ref: '#/components/schemas/RoomGuideCompany' }
    Member:
      type: object
      required:
        [
          id,
          participantId,
          voiceId,
          displayName,
          isHost,
          connection,
          lastSeen,
          muteState,
          pttHeld,
          earphones,
          recording,
          status,
        ]
      properties:
        id: { type: string, description: Member id. A device that rejoins after its slot expired gets a new one. }
        participantId:
          type: string
          description: Opaque and constant for one device in one room. Member lists are keyed by it. It does not reveal
            the device id.
        voiceId:
          type: integer
          minimum: 0
          maximum: 255
          description: Sender byte of relayed voice frames; unique among the listed members.
        displayName: { type: string }
        isHost: { type: boolean, description: In a guide room the host is the guide. }
        connection: { $ref: '#/components/schemas/MemberConnection' }
        lastSeen: { type: string, format: date-time, description: Time of the last frame received from the member. }
        muteState: { $ref: '#/components/schemas/MuteState' }
        pttHeld: { type: boolean }
        earphones: { type: boolean }
        recording: { type: boolean }
        status: { $ref: '#/components/schemas/MemberStatus' }
        photoUrl: { type: string, description: Path of the face photo. Only the room's guide can fetch it. }
    JoinPayload:
      type: object
      required: [code, deviceId, deviceToken, displayName, joinSequence]
      properties:
        code: { type: string }
        deviceId: { type: string }
        deviceToken: { type: string }
        displayName: { type: string }
        joinSequence: { type: integer, format: int64, minimum: 0 }
        muteState: { $ref: '#/components/schemas/MuteState' }
        pttHeld: { type: boolean }
        earphones: { type: boolean }
        recording: { type: boolean }
        status: { $ref: '#/components/schemas/MemberStatus' }
        lastMuteAllId:
          type: string
          maxLength: 64
          description: Present on a reconnect only. Id of the last All that the server reported to this client, or empty
            if none.
    MutePayload:
      type: object
      required: [state]
      properties:
        state: { $ref: '#/components/schemas/MuteState' }
        earphones: { type: boolean, description: Unchanged when absent. }
    PttPayload:
      type: object
      required: [held]
      properties:
        held: { type: boolean }
    MuteAllPayload:
      type: object
      properties:
        id:
          {
            type: string,
            maxLength: 64,
            description: Identifies one All across transports. The server generates it when absent.,
          }
    LocBatchPayload:
      type: object
      required: [points]
      properties:
        code: { type: string, description: Room in which the points were taken when it is not the socket's room. }
        points:
          type: array
          minItems: 1
          maxItems: 30
          items: { $ref: '#/components/schemas/Position' }
    RecPayload:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/RecordingEventType' }
    RemoveMemberPayload:
      type: object
      required: [memberId]
      properties:
        memberId: { type: string }
    LeavePayload:
      type: object
    JoinAcceptedPayload:
      type: object
      required: [memberId, members, room, positions, serverTimeMs]
      properties:
        memberId: { type: string }
        members:
          description: Every listed member in order of first join, the recipient included.
          type: array
          items: { $ref: '#/components/schemas/Member' }
        room: { $ref: '#/components/schemas/RoomInfo' }
        positions:
          description: Latest position of each listed member that has one.
          type: array
          items: { $ref: '#/components/schemas/MemberLocPayload' }
        serverTimeMs: { type: integer, format: int64, description: Unix time in milliseconds. }
        lastMuteAll: { $ref: '#/components/schemas/MuteAllEvent' }
    RequestRejectedPayload:
      type: object
      required: [reason, message]
      properties:
        reason: { $ref: '#/components/schemas/RejectionReason' }
        message: { type: string, description: Diagnostic text for logs; never shown to users. }
        requestType: { type: string, description: The `type` of the rejected frame when it could be read. }
        maxMembers: { type: integer, description: Set with `room_full`. }
    MemberRemovedPayload:
      type: object
      required: [memberId, participantId, reason]
      properties:
        memberId: { type: string }
        participantId: { type: string }
        reason: { $ref: '#/components/schemas/MemberRemovalReason' }
    MemberLocPayload:
      type: object
      required: [memberId, lat, lng, accuracyM, at]
      properties:
        memberId: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        accuracyM: { type: number, format: double }
        at: { type: string, format: date-time }
    LocAckPayload:
      type: object
      required: [atMs]
      properties:
        atMs:
          description: The `at` of each point that may leave the outbox, as Unix time in milliseconds.
          type: array
          items: { type: integer, format: int64 }
    MemberRecPayload:
      type: object
      required: [memberId, type]
      properties:
        memberId: { type: string }
        type: { $ref: '#/components/schemas/RecordingEventType' }
    SignInLockout:
      type: object
      required: [remainingAttempts, retryAfterS]
      properties:
        remainingAttempts: { type: integer, description: Failures left until the lockout; 0 during it. }
        retryAfterS: { type: integer, description: Seconds until the lockout ends; 0 outside it. }
    GuideSignIn:
      type: object
      required: [signInToken]
      properties:
        signInToken:
          type: string
          minLength: 1
          maxLength: 256
          description: As typed. Case, width, spaces and hyphens are ignored.
    GuideProfile:
      type: object
      required: [id, email, companyId, companyName, maxMembers]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        companyId: { type: string, format: uuid }
        companyName: { type: string }
        maxMembers: { type: integer, description: "Size of the guide's rooms, the guide included." }
    GuideAccount:
      allOf:
        - $ref: '#/components/schemas/GuideProfile'
        - type: object
          required: [token]
          properties:
            token: { type: string, description: A JWT that is valid for 30 days. }
    Venue:
      type: object
      required: [id, resortId, name]
      properties:
        id: { type: string, format: uuid }
        resortId: { type: string }
        name: { type: string }
    VenueList:
      type: object
      required: [venues]
      properties:
        venues:
          type: array
          items: { $ref: '#/components/schemas/Venue' }
    McSignIn:
      type: object
      required: [passcode]
      properties:
        passcode: { type: string, minLength: 1, maxLength: 256 }
    McSession:
      type: object
      required: [token, venue]
      properties:
        token: { type: string, description: A JWT that is valid for 12 hours. }
        venue: { $ref: '#/components/schemas/Venue' }
    BroadcastText:
      type: object
      required: [text]
      properties:
        text: { type: string, description: 1 to 500 grapheme clusters on one line. }
    Broadcast:
      type: object
      required: [id, venueId, venueName, text, live, startedAt, endsAt]
      properties:
        id: { type: string, format: uuid }
        venueId: { type: string, format: uuid }
        venueName: { type: string }
        text: { type: string }
        live: { type: boolean }
        startedAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
    LiveBroadcasts:
      type: object
      required: [broadcasts, serverTime]
      properties:
        broadcasts:
          type: array
          description: Newest first.
          items: { $ref: '#/components/schemas/Broadcast' }
        serverTime:
          type: string
          format: date-time
          description: Orders two lists, and lets a client with a wrong clock expire a broadcast on time.
    ResortEvent:
      type: object
      required: [type, payload]
      properties:
        type: { type: string, enum: [broadcasts] }
        payload: { $ref: '#/components/schemas/LiveBroadcasts' }
