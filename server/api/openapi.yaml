openapi: 3.0.3
info:
  title: Jaeda API
  version: 1.0.0
  description: |
    An operation with a bearer token needs accepted consents and a saved profile, unless its
    `x-access` says otherwise: `signedIn` needs neither, `consented` needs the consents alone,
    and `operator` also needs the operator role.
security:
  - bearerToken: []
paths:
  /auth/email-codes:
    post:
      operationId: requestEmailCode
      tags: [auth]
      summary: Send a sign-in code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/email-codes/verify:
    post:
      operationId: verifyEmailCode
      tags: [auth]
      summary: Sign in with an email code, creating the account on first use
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignIn' }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkeys/registration/begin:
    post:
      operationId: beginPasskeyRegistration
      tags: [auth]
      summary: Get options for a new passkey
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyOptions' }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkeys/registration/finish:
    post:
      operationId: finishPasskeyRegistration
      tags: [auth]
      summary: Store a new passkey
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasskeyCredential' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Passkey' }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkeys/login/begin:
    post:
      operationId: beginPasskeyLogin
      tags: [auth]
      summary: Get options for a discoverable passkey sign-in
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyOptions' }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkeys/login/finish:
    post:
      operationId: finishPasskeyLogin
      tags: [auth]
      summary: Sign in with a passkey assertion
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasskeyCredential' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignIn' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: deleteAuthSession
      tags: [auth]
      summary: Sign out
      x-access: signedIn
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getCurrentUser
      tags: [account]
      summary: Get the signed-in user
      x-access: signedIn
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCurrentUser
      tags: [account]
      summary: Delete the account and all its records
      x-access: signedIn
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /me/consents:
    post:
      operationId: createConsents
      tags: [account]
      summary: Accept the disclaimer and the processing of health data
      x-access: signedIn
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Consents' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/profile:
    put:
      operationId: updateProfile
      tags: [account]
      summary: Save the profile
      x-access: consented
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Profile' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/passkeys:
    get:
      operationId: listPasskeys
      tags: [auth]
      summary: List passkeys
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyList' }
        default: { $ref: '#/components/responses/Error' }
  /me/passkeys/{id}:
    delete:
      operationId: deletePasskey
      tags: [auth]
      summary: Remove a passkey
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /home:
    get:
      operationId: getHome
      tags: [score]
      summary: Get all that Home shows
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Error' }
  /score:
    get:
      operationId: getScore
      tags: [score]
      summary: Get the health index and body age with their components
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Score' }
        default: { $ref: '#/components/responses/Error' }
  /member-codes:
    post:
      operationId: createMemberCode
      tags: [stations]
      summary: Issue a code to show at a station
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberCode' }
        default: { $ref: '#/components/responses/Error' }
  /station/check-in:
    post:
      operationId: checkInAtStation
      tags: [stations]
      summary: Exchange a member code for an upload token
      security: [{ stationKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StationCheckInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StationCheckIn' }
        default: { $ref: '#/components/responses/Error' }
  /station/upload:
    post:
      operationId: uploadStationMeasurements
      tags: [stations]
      summary: Upload a measurement session
      description: >-
        Atomic. A repeat of `stationId` and `measuredAt` returns the existing id.
      security: [{ stationKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StationUpload' }
          multipart/form-data:
            schema:
              type: object
              required: [payload]
              properties:
                payload: { $ref: '#/components/schemas/StationUpload' }
                files:
                  description: PDF, PNG or JPEG, at most 10 MiB each.
                  type: array
                  maxItems: 5
                  items: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StationUploadResult' }
        default: { $ref: '#/components/responses/Error' }
  /stations:
    get:
      operationId: listStations
      tags: [stations]
      summary: List all active stations that match
      parameters:
        - { $ref: '#/components/parameters/Query' }
        - { name: If-None-Match, in: header, schema: { type: string } }
      responses:
        '200':
          description: OK
          headers:
            ETag: { required: true, schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StationList' }
        '304': { description: Not modified }
        default: { $ref: '#/components/responses/Error' }
  /measurement-types:
    get:
      operationId: listMeasurementTypes
      tags: [measurements]
      summary: List the stored unit and valid range of each measurement type
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MeasurementTypeList' }
        default: { $ref: '#/components/responses/Error' }
  /measurement-sessions:
    get:
      operationId: listMeasurementSessions
      tags: [measurements]
      summary: List measurement sessions, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MeasurementSessionList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createMeasurementSession
      tags: [measurements]
      summary: Store a scale or manual reading
      description: >-
        A repeat of `id` returns the stored measurement session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewMeasurementSession' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MeasurementSession' }
        default: { $ref: '#/components/responses/Error' }
  /measurement-sessions/{id}:
    get:
      operationId: getMeasurementSession
      tags: [measurements]
      summary: Get a measurement session with band ranges and previous values
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MeasurementSession' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMeasurementSession
      tags: [measurements]
      summary: Delete a measurement session
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /files/{id}:
    get:
      operationId: downloadMeasurementFile
      tags: [measurements]
      summary: Download an attached file by its signed URL
      security: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Expires' }
        - { $ref: '#/components/parameters/Signature' }
      responses:
        '200':
          description: OK
          content:
            application/pdf:
              schema: { type: string, format: binary }
            image/png:
              schema: { type: string, format: binary }
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /trends/{type}:
    get:
      operationId: getTrend
      tags: [measurements]
      summary: Get the values of one measurement type, oldest first
      parameters:
        - {
            name: type,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/MeasurementType' },
          }
        - {
            name: months,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/MonthCount' },
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trend' }
        default: { $ref: '#/components/responses/Error' }
  /devices:
    get:
      operationId: listDevices
      tags: [activity]
      summary: List paired devices
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: pairDevice
      tags: [activity]
      summary: Pair a device, replacing the previous one of its kind
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewDevice' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Device' }
        default: { $ref: '#/components/responses/Error' }
  /devices/{id}:
    patch:
      operationId: updateDevice
      tags: [activity]
      summary: Record the battery level or sync time of a device
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DevicePatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Device' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unpairDevice
      tags: [activity]
      summary: Unpair a device and keep its data
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /device-samples:
    post:
      operationId: uploadDeviceSamples
      tags: [activity]
      summary: Store a batch of samples
      description: >-
        An invalid sample is reported by index and the rest are stored.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceSampleBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceSampleResult' }
        default: { $ref: '#/components/responses/Error' }
  /activity:
    get:
      operationId: getActivity
      tags: [activity]
      summary: Get daily summaries for at most 31 inclusive dates
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Activity' }
        default: { $ref: '#/components/responses/Error' }
  /missions:
    get:
      operationId: listMissions
      tags: [missions]
      summary: List current mission periods and earlier ones that can still be claimed
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MissionList' }
        default: { $ref: '#/components/responses/Error' }
  /water-taps:
    post:
      operationId: createWaterTap
      tags: [missions]
      summary: Record a glass of water
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Tap' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MissionList' }
        default: { $ref: '#/components/responses/Error' }
  /missions/{id}/check-ins:
    post:
      operationId: createMissionCheckIn
      tags: [missions]
      summary: Advance a custom mission by one
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Tap' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MissionList' }
        default: { $ref: '#/components/responses/Error' }
  /missions/{id}/claims:
    post:
      operationId: claimMission
      tags: [missions]
      summary: Claim the points of a completed mission period
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MissionClaimRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PointsBalance' }
        default: { $ref: '#/components/responses/Error' }
  /point-entries:
    get:
      operationId: listPointEntries
      tags: [rewards]
      summary: List the points ledger, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PointEntryList' }
        default: { $ref: '#/components/responses/Error' }
  /gifts:
    get:
      operationId: listGifts
      tags: [rewards]
      summary: List active gifts, cheapest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GiftList' }
        default: { $ref: '#/components/responses/Error' }
  /redemptions:
    get:
      operationId: listRedemptions
      tags: [rewards]
      summary: List redemptions, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RedemptionList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createRedemption
      tags: [rewards]
      summary: Redeem a gift
      description: >-
        A repeat of `id` returns the stored redemption.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewRedemption' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Redemption' }
        default: { $ref: '#/components/responses/Error' }
  /redemptions/{id}:
    get:
      operationId: getRedemption
      tags: [rewards]
      summary: Get a redemption
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Redemption' }
        default: { $ref: '#/components/responses/Error' }
  /redemptions/{id}/cancel:
    post:
      operationId: cancelRedemption
      tags: [rewards]
      summary: Cancel a requested redemption and refund it
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Redemption' }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    get:
      operationId: listReports
      tags: [reports]
      summary: List the unexpired report links, newest first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createReport
      tags: [reports]
      summary: Create a report link for a doctor
      description: A link lasts 7 days. With 20 unexpired links, the answer is `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewReport' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}:
    delete:
      operationId: revokeReport
      tags: [reports]
      summary: Revoke a report link
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /shared-reports/{token}:
    get:
      operationId: getReportPage
      tags: [reports]
      summary: Get the printable page of a report link
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
        - name: language
          in: query
          description: Defaults to the language of the member.
          schema: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string }
        '404':
          description: The link is unknown, expired or revoked, or its account was deleted.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /exports:
    post:
      operationId: createExport
      tags: [reports]
      summary: Get a signed URL of the member's data, valid for 5 minutes
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewExport' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Export' }
        default: { $ref: '#/components/responses/Error' }
  /exports/{id}/{format}:
    get:
      operationId: downloadExport
      tags: [reports]
      summary: Download an export by its signed URL
      security: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: format
          in: path
          required: true
          schema: { $ref: '#/components/schemas/ExportFormat' }
        - { $ref: '#/components/parameters/Expires' }
        - { $ref: '#/components/parameters/Signature' }
      responses:
        '200':
          description: A zip archive of three CSV files, or a FHIR R4 Bundle.
          content:
            application/zip:
              schema: { type: string, format: binary }
            application/fhir+json: {}
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: streamEvents
      tags: [events]
      summary: Open the event WebSocket
      description: >-
        The first client message is an `EventSubscription`; each server message is an `Event`. Close code 4401 means that the token is invalid or was revoked.
      security: []
      responses:
        '101': { description: Switching protocols }
        default: { $ref: '#/components/responses/Error' }
  /operator/stations:
    get:
      operationId: listOperatorStations
      tags: [operator]
      summary: List stations
      x-access: operator
      parameters:
        - { $ref: '#/components/parameters/Query' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorStationList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStation
      tags: [operator]
      summary: Create a station and its API key
      x-access: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewStation' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorStation' }
        default: { $ref: '#/components/responses/Error' }
  /operator/stations/{id}:
    patch:
      operationId: updateStation
      tags: [operator]
      summary: Edit a station
      x-access: operator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StationPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorStation' }
        default: { $ref: '#/components/responses/Error' }
  /operator/stations/{id}/key:
    post:
      operationId: rotateStationKey
      tags: [operator]
      summary: Issue a new API key and revoke the previous one
      x-access: operator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorStation' }
        default: { $ref: '#/components/responses/Error' }
  /operator/missions:
    get:
      operationId: listOperatorMissions
      tags: [operator]
      summary: List missions
      x-access: operator
      parameters:
        - { $ref: '#/components/parameters/Query' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorMissionList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createMission
      tags: [operator]
      summary: Create a mission
      x-access: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewMission' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorMission' }
        default: { $ref: '#/components/responses/Error' }
  /operator/missions/{id}:
    patch:
      operationId: updateMission
      tags: [operator]
      summary: Edit a mission
      x-access: operator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MissionPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorMission' }
        default: { $ref: '#/components/responses/Error' }
  /operator/gifts:
    get:
      operationId: listOperatorGifts
      tags: [operator]
      summary: List gifts, inactive ones included
      x-access: operator
      parameters:
        - { $ref: '#/components/parameters/Query' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GiftList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createGift
      tags: [operator]
      summary: Create a gift
      x-access: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewGift' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gift' }
        default: { $ref: '#/components/responses/Error' }
  /operator/gifts/{id}:
    patch:
      operationId: updateGift
      tags: [operator]
      summary: Edit a gift or change its stock
      x-access: operator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GiftPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gift' }
        default: { $ref: '#/components/responses/Error' }
  /operator/redemptions:
    get:
      operationId: listOperatorRedemptions
      tags: [operator]
      summary: List redemptions
      description: >-
        Oldest first for status `requested`, otherwise newest first. `query` matches the member number or the gift name.
      x-access: operator
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/RedemptionStatus' } }
        - { $ref: '#/components/parameters/Query' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorRedemptionList' }
        default: { $ref: '#/components/responses/Error' }
  /operator/redemptions/{id}/fulfill:
    post:
      operationId: fulfillRedemption
      tags: [operator]
      summary: Fulfil a requested redemption
      x-access: operator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Fulfillment' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorRedemption' }
        default: { $ref: '#/components/responses/Error' }
  /operator/redemptions/{id}/cancel:
    post:
      operationId: cancelRedemptionAsOperator
      tags: [operator]
      summary: Cancel a requested redemption and refund it
      x-access: operator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperatorRedemption' }
        default: { $ref: '#/components/responses/Error' }
  /operator/audit-log:
    get:
      operationId: listAuditEntries
      tags: [operator]
      summary: List operator writes, newest first
      x-access: operator
      parameters:
        - { $ref: '#/components/parameters/Query' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryList' }
        default: { $ref: '#/components/responses/Error' }
  /healthz:
    get:
      operationId: getLiveness
      tags: [service]
      summary: Check that the process is up
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceStatus' }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [service]
      summary: Check that the database answers
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceStatus' }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssetLinks
      tags: [service]
      summary: Associate the Android app with this domain
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: array, items: { type: object, additionalProperties: true } }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleSiteAssociation
      tags: [service]
      summary: Associate the iOS app with this domain
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: object, additionalProperties: true }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }
    stationKey: { type: apiKey, in: header, name: X-Station-Key }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 1024 } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100 } }
    Query: { name: query, in: query, schema: { type: string, maxLength: 100 } }
    Expires: { name: expires, in: query, required: true, schema: { type: integer, format: int64 } }
    Signature:
      { name: signature, in: query, required: true, schema: { type: string, maxLength: 128 } }
  responses:
    Error:
      description: A refusal or failure. Status 429 carries `Retry-After`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    ErrorCode:
      type: string
      enum:
        [
          request_invalid,
          token_invalid,
          email_code_invalid,
          passkey_invalid,
          station_key_invalid,
          code_invalid,
          disclaimer_required,
          profile_required,
          operator_required,
          station_inactive,
          not_found,
          measurement_session_conflict,
          mission_not_completed,
          mission_already_claimed,
          claim_expired,
          water_limit_reached,
          balance_insufficient,
          gift_out_of_stock,
          gift_cost_changed,
          redemption_not_pending,
          idempotency_key_reused,
          request_too_large,
          file_type_unsupported,
          value_out_of_range,
          unit_unsupported,
          rate_limited,
          internal_error,
          service_unavailable,
        ]
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          description: Technical English that names the parameter and value.
          type: string
        field:
          description: Path of the refused input, such as `items[1].value`.
          type: string
    ServiceStatus:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Language:
      type: string
      enum: [ko, en]
    Sex:
      type: string
      enum: [m, f]
    Role:
      type: string
      enum: [member, operator]
    LocalizedText:
      type: object
      required: [ko, en]
      properties:
        ko: { type: string, minLength: 1, maxLength: 100 }
        en: { type: string, minLength: 1, maxLength: 100 }
    EmailCodeRequest:
      type: object
      required: [email, language]
      properties:
        email: { type: string, minLength: 3, maxLength: 254 }
        language: { $ref: '#/components/schemas/Language' }
    EmailCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, minLength: 3, maxLength: 254 }
        code: { type: string, maxLength: 32 }
    SignIn:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required:
        [
          id,
          email,
          role,
          memberNo,
          birthDate,
          sex,
          heightCm,
          language,
          timeZone,
          disclaimerAcceptedAt,
          healthDataConsentAt,
          pointsBalance,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        memberNo: { type: string }
        birthDate: { type: string, format: date, nullable: true }
        sex: { allOf: [{ $ref: '#/components/schemas/Sex' }], nullable: true }
        heightCm: { type: number, format: double, nullable: true }
        language: { $ref: '#/components/schemas/Language' }
        timeZone: { type: string }
        disclaimerAcceptedAt: { type: string, format: date-time, nullable: true }
        healthDataConsentAt: { type: string, format: date-time, nullable: true }
        pointsBalance: { type: integer }
        createdAt: { type: string, format: date-time }
    Consents:
      type: object
      required: [disclaimer, healthData]
      properties:
        disclaimer:
          description: Must be true.
          type: boolean
        healthData:
          description: Must be true.
          type: boolean
    Profile:
      type: object
      required: [birthDate, sex, heightCm, language]
      properties:
        birthDate:
          description: The member is 19 to 120 years old.
          type: string
          format: date
          x-minimum-age: 19
          x-maximum-age: 120
        sex: { $ref: '#/components/schemas/Sex' }
        heightCm: { type: number, format: double, minimum: 100, maximum: 230 }
        language: { $ref: '#/components/schemas/Language' }
        timeZone:
          description: IANA name. When omitted, the stored zone is kept.
          type: string
          minLength: 1
          maxLength: 64
    PasskeyOptions:
      type: object
      required: [publicKey]
      properties:
        publicKey:
          description: WebAuthn creation or request options in their JSON form.
          type: object
          additionalProperties: true
    PasskeyCredential:
      description: A WebAuthn PublicKeyCredential in its JSON form.
      type: object
      additionalProperties: true
    Passkey:
      type: object
      required: [id, isSynced, createdAt, lastUsedAt]
      properties:
        id: { type: string, format: uuid }
        isSynced:
          description: The credential is backed up to a password manager.
          type: boolean
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time, nullable: true }
    PasskeyList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Passkey' } }
        nextCursor: { type: string, nullable: true }
    MemberCode:
      type: object
      required: [code, expiresAt, validForSeconds]
      properties:
        code: { type: string }
        expiresAt: { type: string, format: date-time }
        validForSeconds:
          description: Lets the app count down without trusting the clock of the phone.
          type: integer
    MeasurementType:
      type: string
      enum:
        [
          weight,
          bodyFatPct,
          muscleKg,
          bmi,
          systolic,
          diastolic,
          glucose,
          totalChol,
          height,
          waistCm,
          stress,
        ]
    MeasurementSource:
      type: string
      enum: [station, scale, manual]
    Band:
      type: string
      enum: [low, normal, borderline, high]
    Advice:
      type: string
      enum: [none, consult, urgent]
    MonthCount:
      type: integer
      enum: [3, 6, 12]
    MeasurementTypeRule:
      type: object
      required: [type, unit, decimals, minimum, maximum]
      properties:
        type: { $ref: '#/components/schemas/MeasurementType' }
        unit: { type: string }
        decimals: { type: integer }
        minimum: { type: number, format: double }
        maximum: { type: number, format: double }
    MeasurementTypeList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MeasurementTypeRule' } }
        nextCursor: { type: string, nullable: true }
    MeasurementInput:
      type: object
      required: [type, value, unit]
      properties:
        type: { $ref: '#/components/schemas/MeasurementType' }
        value: { type: number, format: double }
        unit: { type: string, maxLength: 32 }
    StationUpload:
      description: >-
        Exactly one of `memberCode` and `uploadToken` is given; the other is omitted or null.
      type: object
      required: [stationId, measuredAt, items]
      properties:
        memberCode: { type: string, maxLength: 64, nullable: true }
        uploadToken: { type: string, maxLength: 512, nullable: true }
        stationId: { type: string, format: uuid }
        measuredAt: { type: string, format: date-time }
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/MeasurementInput' },
            minItems: 1,
            maxItems: 11,
          }
    StationUploadResult:
      type: object
      required: [sessionId]
      properties:
        sessionId: { type: string, format: uuid }
    StationCheckInRequest:
      type: object
      required: [memberCode, stationId]
      properties:
        memberCode: { type: string, maxLength: 64 }
        stationId: { type: string, format: uuid }
    StationCheckIn:
      type: object
      required: [uploadToken, expiresAt, sex, age, heightCm]
      properties:
        uploadToken: { type: string }
        expiresAt: { type: string, format: date-time }
        sex: { $ref: '#/components/schemas/Sex' }
        age: { type: integer }
        heightCm: { type: number, format: double }
    NewMeasurementSession:
      type: object
      required: [id, source, measuredAt, items]
      properties:
        id: { type: string, format: uuid }
        source:
          description: Either `scale` or `manual`.
          allOf: [{ $ref: '#/components/schemas/MeasurementSource' }]
        measuredAt: { type: string, format: date-time }
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/MeasurementInput' },
            minItems: 1,
            maxItems: 11,
          }
    BandRange:
      description: >-
        The values of one band, in the unit of the item, ascending and contiguous.
      type: object
      required: [band]
      properties:
        band: { $ref: '#/components/schemas/Band' }
        from:
          description: Absent on the lowest range.
          type: number
          format: double
        to:
          description: Absent on the highest range.
          type: number
          format: double
    PreviousValue:
      type: object
      required: [value, measuredAt]
      properties:
        value: { type: number, format: double }
        measuredAt: { type: string, format: date-time }
    MeasurementItem:
      type: object
      required: [type, value, unit, band]
      properties:
        type: { $ref: '#/components/schemas/MeasurementType' }
        value: { type: number, format: double }
        unit: { type: string }
        band: { allOf: [{ $ref: '#/components/schemas/Band' }], nullable: true }
        bandRanges:
          description: Only in the detail.
          type: array
          items: { $ref: '#/components/schemas/BandRange' }
        previous:
          description: Only in the detail.
          allOf: [{ $ref: '#/components/schemas/PreviousValue' }]
    MeasurementFile:
      type: object
      required: [id, name, contentType, sizeBytes, url]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        contentType: { type: string }
        sizeBytes: { type: integer }
        url:
          description: Signed, and valid for 5 minutes.
          type: string
    MeasurementSession:
      type: object
      required: [id, source, stationId, stationName, measuredAt, advice, items, files]
      properties:
        id: { type: string, format: uuid }
        source: { $ref: '#/components/schemas/MeasurementSource' }
        stationId: { type: string, format: uuid, nullable: true }
        stationName: { type: string, nullable: true }
        measuredAt: { type: string, format: date-time }
        advice: { $ref: '#/components/schemas/Advice' }
        items: { type: array, items: { $ref: '#/components/schemas/MeasurementItem' } }
        files: { type: array, items: { $ref: '#/components/schemas/MeasurementFile' } }
    MeasurementSessionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MeasurementSession' } }
        nextCursor: { type: string, nullable: true }
    TrendPoint:
      type: object
      required: [measuredAt, value, band]
      properties:
        measuredAt: { type: string, format: date-time }
        value: { type: number, format: double }
        band: { allOf: [{ $ref: '#/components/schemas/Band' }], nullable: true }
    Trend:
      type: object
      required: [from, to, unit, points]
      properties:
        from: { type: string, format: date-time }
        to: { type: string, format: date-time }
        unit: { type: string }
        points: { type: array, items: { $ref: '#/components/schemas/TrendPoint' } }
    ScoreComponentType:
      type: string
      enum: [bmi, bloodPressure, glucose, totalChol, stress, steps, sleep]
    Deviation:
      type: string
      enum: [below, above]
    ScoreComponent:
      type: object
      required: [type, band, score, value, bodyAgeEffect]
      properties:
        type: { $ref: '#/components/schemas/ScoreComponentType' }
        band: { $ref: '#/components/schemas/Band' }
        score: { type: integer }
        value:
          description: Systolic for blood pressure, the daily mean for steps, mean minutes for sleep.
          type: number
          format: double
        diastolic: { type: number, format: double }
        deviation:
          description: The side of the normal range, for steps and sleep outside it.
          allOf: [{ $ref: '#/components/schemas/Deviation' }]
        measuredAt:
          description: Absent for steps and sleep.
          type: string
          format: date-time
        sessionId: { type: string, format: uuid }
        bodyAgeEffect:
          description: Years, including the bonus for 10,000 steps.
          type: integer
    ScoreImprovement:
      description: >-
        The component whose return to normal raises the index most, and the resulting score.
      type: object
      required: [type, index, bodyAge]
      properties:
        type: { $ref: '#/components/schemas/ScoreComponentType' }
        index: { type: integer }
        bodyAge: { type: integer }
    Score:
      type: object
      required: [index, bodyAge, realAge, components, missingComponents]
      properties:
        index: { type: integer, nullable: true }
        bodyAge: { type: integer, nullable: true }
        realAge: { type: integer }
        components: { type: array, items: { $ref: '#/components/schemas/ScoreComponent' } }
        missingComponents:
          { type: array, items: { $ref: '#/components/schemas/ScoreComponentType' } }
        improvement: { $ref: '#/components/schemas/ScoreImprovement' }
    HeartRateReading:
      type: object
      required: [bpm, measuredAt]
      properties:
        bpm: { type: integer }
        measuredAt: { type: string, format: date-time }
    SleepTotal:
      type: object
      required: [date, minutes]
      properties:
        date: { type: string, format: date }
        minutes: { type: integer }
    Home:
      type: object
      required: [date, pointsBalance, score, stepCount, lastSyncAt, missions]
      properties:
        date:
          description: Today in the time zone of the member.
          type: string
          format: date
        pointsBalance: { type: integer }
        score: { $ref: '#/components/schemas/Score' }
        stepCount: { type: integer, nullable: true }
        heartRate: { $ref: '#/components/schemas/HeartRateReading' }
        lastSleep: { $ref: '#/components/schemas/SleepTotal' }
        lastSyncAt: { type: string, format: date-time, nullable: true }
        latestSession: { $ref: '#/components/schemas/MeasurementSession' }
        missions: { $ref: '#/components/schemas/MissionList' }
    Station:
      type: object
      required: [id, name, lat, lng, address, hours, metrics]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        address: { type: string }
        hours: { type: string }
        metrics: { type: array, items: { $ref: '#/components/schemas/MeasurementType' } }
    StationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Station' } }
        nextCursor: { type: string, nullable: true }
    IdempotencyKey:
      description: |
        Generated by the client, so that a retry is applied once. A repeat returns the record as it
        is now, and a station with a new API key. A different request under a key that was already
        applied is refused with `idempotency_key_reused`.
      type: string
      format: uuid
    NewStation:
      type: object
      required: [name, lat, lng, address, hours, metrics, active]
      properties:
        idempotencyKey: { $ref: '#/components/schemas/IdempotencyKey' }
        name: { type: string, minLength: 1, maxLength: 100 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        address: { type: string, minLength: 1, maxLength: 200 }
        hours: { type: string, maxLength: 100 }
        metrics:
          {
            type: array,
            items: { $ref: '#/components/schemas/MeasurementType' },
            minItems: 1,
            maxItems: 11,
            uniqueItems: true,
          }
        active: { type: boolean }
    StationPatch:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        address: { type: string, minLength: 1, maxLength: 200 }
        hours: { type: string, maxLength: 100 }
        metrics:
          {
            type: array,
            items: { $ref: '#/components/schemas/MeasurementType' },
            minItems: 1,
            maxItems: 11,
            uniqueItems: true,
          }
        active: { type: boolean }
    OperatorStation:
      type: object
      required: [id, name, lat, lng, address, hours, metrics, active, hasKey, lastUploadAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        address: { type: string }
        hours: { type: string }
        metrics: { type: array, items: { $ref: '#/components/schemas/MeasurementType' } }
        active: { type: boolean }
        hasKey: { type: boolean }
        lastUploadAt: { type: string, format: date-time, nullable: true }
        apiKey:
          description: Only in the response that issues it.
          type: string
    OperatorStationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OperatorStation' } }
        nextCursor: { type: string, nullable: true }
    DeviceKind:
      type: string
      enum: [band, scale]
    NewDevice:
      type: object
      required: [kind, bleId, name]
      properties:
        kind: { $ref: '#/components/schemas/DeviceKind' }
        bleId: { type: string, minLength: 1, maxLength: 100 }
        name: { type: string, minLength: 1, maxLength: 100 }
    DevicePatch:
      type: object
      additionalProperties: false
      properties:
        battery: { type: integer, minimum: 0, maximum: 100 }
        lastSyncAt: { type: string, format: date-time }
    Device:
      type: object
      required: [id, kind, bleId, name, battery, lastSyncAt, pairedAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/DeviceKind' }
        bleId: { type: string }
        name: { type: string }
        battery: { type: integer, nullable: true }
        lastSyncAt: { type: string, format: date-time, nullable: true }
        pairedAt: { type: string, format: date-time }
    DeviceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Device' } }
        nextCursor: { type: string, nullable: true }
    SampleType:
      type: string
      enum: [steps, heartRate, sleepStage]
    SampleOrigin:
      type: string
      enum: [band, healthStore]
    DeviceSample:
      type: object
      required: [type, start, end, value, origin]
      properties:
        type: { $ref: '#/components/schemas/SampleType' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        value:
          description: Steps, beats per minute, or a sleep stage (0 awake, 1 light, 2 deep, 3 REM).
          type: number
          format: double
        origin: { $ref: '#/components/schemas/SampleOrigin' }
        deviceId: { type: string, format: uuid, nullable: true }
    DeviceSampleBatch:
      type: object
      required: [samples]
      properties:
        samples:
          { type: array, items: { $ref: '#/components/schemas/DeviceSample' }, maxItems: 5000 }
    RejectedSample:
      type: object
      required: [index, code, message]
      properties:
        index: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
    DeviceSampleResult:
      type: object
      required: [acceptedCount, rejected]
      properties:
        acceptedCount: { type: integer }
        rejected: { type: array, items: { $ref: '#/components/schemas/RejectedSample' } }
    SleepStage:
      type: string
      enum: [awake, light, deep, rem]
    HeartRateSummary:
      type: object
      required: [minimum, maximum, average]
      properties:
        minimum: { type: integer }
        maximum: { type: integer }
        average: { type: integer }
    SleepStageMinutes:
      type: object
      required: [awake, light, deep, rem]
      properties:
        awake: { type: integer }
        light: { type: integer }
        deep: { type: integer }
        rem: { type: integer }
    SleepSegment:
      type: object
      required: [stage, start, end]
      properties:
        stage: { $ref: '#/components/schemas/SleepStage' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
    ActivityHour:
      type: object
      required: [start, stepCount]
      properties:
        start: { type: string, format: date-time }
        stepCount: { type: integer }
        heartRate: { $ref: '#/components/schemas/HeartRateSummary' }
    ActivityDay:
      type: object
      required: [date, stepCount, sleepMinutes]
      properties:
        date: { type: string, format: date }
        stepCount:
          description: Null without step data.
          type: integer
          nullable: true
        sleepMinutes:
          description: Null without sleep data.
          type: integer
          nullable: true
        sleepBand: { $ref: '#/components/schemas/Band' }
        sleepStages: { $ref: '#/components/schemas/SleepStageMinutes' }
        heartRate: { $ref: '#/components/schemas/HeartRateSummary' }
        hours:
          description: Only when one day is requested.
          type: array
          items: { $ref: '#/components/schemas/ActivityHour' }
        sleepSegments:
          description: Only when one day is requested.
          type: array
          items: { $ref: '#/components/schemas/SleepSegment' }
    Activity:
      type: object
      required: [days, stepGoal]
      properties:
        days:
          description: Every requested date, oldest first.
          type: array
          items: { $ref: '#/components/schemas/ActivityDay' }
        stepGoal: { type: integer }
    MissionKind:
      type: string
      enum: [steps, water, custom]
    MissionPeriod:
      type: string
      enum: [daily, weekly]
    MissionStatus:
      type: string
      enum: [open, completed, claimed]
    MissionProgress:
      type: object
      required:
        [
          id,
          title,
          kind,
          period,
          target,
          points,
          periodStart,
          periodEndsAt,
          isCurrent,
          progress,
          status,
        ]
      properties:
        id:
          description: The id of the mission.
          type: string
          format: uuid
        title: { $ref: '#/components/schemas/LocalizedText' }
        kind: { $ref: '#/components/schemas/MissionKind' }
        period: { $ref: '#/components/schemas/MissionPeriod' }
        target: { type: integer }
        points: { type: integer }
        periodStart: { type: string, format: date }
        periodEndsAt: { type: string, format: date-time }
        isCurrent:
          description: False for an earlier period that can still be claimed.
          type: boolean
        progress: { type: integer }
        status: { $ref: '#/components/schemas/MissionStatus' }
    StreakDay:
      type: object
      required: [date, completed]
      properties:
        date: { type: string, format: date }
        completed: { type: boolean }
    Streak:
      type: object
      required: [dayCount, week]
      properties:
        dayCount:
          description: Consecutive days with a completed daily mission, ending today or yesterday.
          type: integer
        week:
          description: Monday to Sunday of the current week.
          type: array
          items: { $ref: '#/components/schemas/StreakDay' }
    MissionList:
      type: object
      required:
        [items, nextCursor, date, dayEndsAt, waterTapCount, waterTapLimit, countedTapIds, streak]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MissionProgress' } }
        nextCursor: { type: string, nullable: true }
        date: { type: string, format: date }
        dayEndsAt: { type: string, format: date-time }
        waterTapCount: { type: integer }
        waterTapLimit: { type: integer }
        countedTapIds:
          description: The taps and check-ins of today, so that the app does not add a queued one twice.
          type: array
          items: { type: string, format: uuid }
        streak: { $ref: '#/components/schemas/Streak' }
    Tap:
      type: object
      required: [id, tappedAt]
      properties:
        id:
          description: Generated by the client, so that a retry counts once.
          type: string
          format: uuid
        tappedAt: { type: string, format: date-time }
    MissionClaimRequest:
      type: object
      required: [periodStart]
      properties:
        periodStart: { type: string, format: date }
    PointsBalance:
      type: object
      required: [pointsBalance]
      properties:
        pointsBalance: { type: integer }
    NewMission:
      type: object
      required: [title, kind, target, points, period, active]
      properties:
        idempotencyKey: { $ref: '#/components/schemas/IdempotencyKey' }
        title: { $ref: '#/components/schemas/LocalizedText' }
        kind: { $ref: '#/components/schemas/MissionKind' }
        target: { type: integer, minimum: 1, maximum: 700000 }
        points: { type: integer, minimum: 1, maximum: 100000 }
        period: { $ref: '#/components/schemas/MissionPeriod' }
        active: { type: boolean }
    MissionPatch:
      type: object
      additionalProperties: false
      properties:
        title: { $ref: '#/components/schemas/LocalizedText' }
        target: { type: integer, minimum: 1, maximum: 700000 }
        points: { type: integer, minimum: 1, maximum: 100000 }
        active: { type: boolean }
    OperatorMission:
      type: object
      required: [id, title, kind, target, points, period, active]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/LocalizedText' }
        kind: { $ref: '#/components/schemas/MissionKind' }
        target: { type: integer }
        points: { type: integer }
        period: { $ref: '#/components/schemas/MissionPeriod' }
        active: { type: boolean }
    OperatorMissionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OperatorMission' } }
        nextCursor: { type: string, nullable: true }
    PointReason:
      type: string
      enum: [mission, redemption, refund]
    PointEntry:
      type: object
      required: [id, delta, reason, refId, title, createdAt]
      properties:
        id: { type: string, format: uuid }
        delta: { type: integer }
        reason: { $ref: '#/components/schemas/PointReason' }
        refId: { type: string, format: uuid }
        title:
          description: The title of the mission or the name of the gift.
          allOf: [{ $ref: '#/components/schemas/LocalizedText' }]
        createdAt: { type: string, format: date-time }
    PointEntryList:
      type: object
      required: [items, nextCursor, pointsBalance, earnedThisWeek]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PointEntry' } }
        nextCursor: { type: string, nullable: true }
        pointsBalance: { type: integer }
        earnedThisWeek: { type: integer }
    GiftCategory:
      type: string
      enum: [cafe, store, fitness, culture, health, other]
    Gift:
      type: object
      required: [id, name, category, cost, stock, active]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/LocalizedText' }
        category: { $ref: '#/components/schemas/GiftCategory' }
        cost: { type: integer }
        stock: { type: integer }
        active: { type: boolean }
    GiftList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Gift' } }
        nextCursor: { type: string, nullable: true }
    NewGift:
      type: object
      required: [name, category, cost, stock, active]
      properties:
        idempotencyKey: { $ref: '#/components/schemas/IdempotencyKey' }
        name: { $ref: '#/components/schemas/LocalizedText' }
        category: { $ref: '#/components/schemas/GiftCategory' }
        cost: { type: integer, minimum: 1, maximum: 10000000 }
        stock: { type: integer, minimum: 0, maximum: 1000000 }
        active: { type: boolean }
    GiftPatch:
      type: object
      additionalProperties: false
      properties:
        idempotencyKey: { $ref: '#/components/schemas/IdempotencyKey' }
        name: { $ref: '#/components/schemas/LocalizedText' }
        category: { $ref: '#/components/schemas/GiftCategory' }
        cost: { type: integer, minimum: 1, maximum: 10000000 }
        stockDelta: { type: integer, minimum: -1000000, maximum: 1000000 }
        active: { type: boolean }
    RedemptionStatus:
      type: string
      enum: [requested, fulfilled, cancelled]
    NewRedemption:
      type: object
      required: [id, giftId, expectedCost]
      properties:
        id:
          description: Generated by the client, so that a retry is charged once.
          type: string
          format: uuid
        giftId: { type: string, format: uuid }
        expectedCost: { type: integer }
    Redemption:
      type: object
      required:
        [
          id,
          giftId,
          giftName,
          giftCategory,
          cost,
          status,
          fulfillmentNote,
          createdAt,
          fulfilledAt,
          cancelledAt,
        ]
      properties:
        id: { type: string, format: uuid }
        giftId: { type: string, format: uuid }
        giftName: { $ref: '#/components/schemas/LocalizedText' }
        giftCategory: { $ref: '#/components/schemas/GiftCategory' }
        cost: { type: integer }
        status: { $ref: '#/components/schemas/RedemptionStatus' }
        fulfillmentNote: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
        fulfilledAt: { type: string, format: date-time, nullable: true }
        cancelledAt: { type: string, format: date-time, nullable: true }
    RedemptionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Redemption' } }
        nextCursor: { type: string, nullable: true }
    OperatorRedemption:
      allOf:
        - { $ref: '#/components/schemas/Redemption' }
        - type: object
          required: [memberNo]
          properties:
            memberNo: { type: string }
    OperatorRedemptionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OperatorRedemption' } }
        nextCursor: { type: string, nullable: true }
    Fulfillment:
      type: object
      required: [fulfillmentNote]
      properties:
        fulfillmentNote: { type: string, minLength: 1, maxLength: 500 }
    AuditAction:
      type: string
      enum:
        [
          station.created,
          station.updated,
          station.key_rotated,
          mission.created,
          mission.updated,
          gift.created,
          gift.updated,
          redemption.fulfilled,
          redemption.cancelled,
        ]
    AuditEntry:
      type: object
      required: [id, operatorEmail, action, targetId, targetName, createdAt]
      properties:
        id: { type: string, format: uuid }
        operatorEmail:
          description: Null once that account is deleted.
          type: string
          nullable: true
        action: { $ref: '#/components/schemas/AuditAction' }
        targetId: { type: string, format: uuid }
        targetName:
          description: The name of the station, mission or gift at the time of the write.
          allOf: [{ $ref: '#/components/schemas/LocalizedText' }]
        createdAt: { type: string, format: date-time }
    AuditEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string, nullable: true }
    NewReport:
      type: object
      required: [months]
      properties:
        months: { $ref: '#/components/schemas/MonthCount' }
    Report:
      type: object
      required: [id, url, months, createdAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        months: { $ref: '#/components/schemas/MonthCount' }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    ReportList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Report' } }
        nextCursor: { type: string, nullable: true }
    ExportFormat:
      type: string
      enum: [csv, fhir]
    NewExport:
      type: object
      required: [format]
      properties:
        format: { $ref: '#/components/schemas/ExportFormat' }
    Export:
      type: object
      required: [url, expiresAt]
      properties:
        url: { type: string }
        expiresAt: { type: string, format: date-time }
    EventType:
      type: string
      enum: [measurement_session.created, redemption.updated]
    EventSubscription:
      type: object
      required: [token]
      properties:
        token: { type: string }
        lastEventId: { type: string, format: uuid }
    Event:
      type: object
      required: [id, type, refId]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/EventType' }
        refId: { type: string, format: uuid }
