openapi: 3.1.0
info:
  title: Motta family sharing
  version: 1.0.0
  description: >-
    Synchronizes events and supplies between the phones of one family. There are no accounts. A
    device generates a random token and registers it by creating a share or accepting an
    invitation, so both requests can be repeated after a lost response.
security:
  - deviceToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Check the server and its database
      security: []
      responses:
        '200':
          description: The database answered.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Error' }

  /v1/share:
    post:
      operationId: createShare
      summary: Create a share and register the token as its owner
      description: Idempotent for one token. Fails with `alreadySharing` for a member's token.
      requestBody: { $ref: '#/components/requestBodies/Profile' }
      responses:
        '200': { $ref: '#/components/responses/Membership' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: stopShare
      summary: Stop the share and delete its records, invitations and names (owner only)
      responses:
        '204': { description: Stopped. Every token of the share now receives `shareEnded`. }
        default: { $ref: '#/components/responses/Error' }

  /v1/invitations:
    post:
      operationId: createInvitation
      summary: Create a single-use invitation (owner only)
      responses:
        '201':
          description: The invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }

  /v1/invitations/accept:
    post:
      operationId: acceptInvitation
      summary: Register the token as a member of the invitation's share
      description: >-
        Idempotent for one token and code. Fails with `invitationNotFound`, `invitationUsed`,
        `invitationExpired`, `alreadySharing` or `shareFull`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code, displayName]
              properties:
                code:
                  type: string
                  maxLength: 64
                  description: Case, character width, hyphens and spaces are ignored.
                displayName: { $ref: '#/components/schemas/Name' }
      responses:
        '200': { $ref: '#/components/responses/Membership' }
        default: { $ref: '#/components/responses/Error' }

  /v1/members:
    get:
      operationId: listMembers
      summary: List the members in joining order
      responses:
        '200':
          description: The members, the owner first.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [members]
                properties:
                  members:
                    type: array
                    items: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Error' }

  /v1/members/{memberId}:
    delete:
      operationId: removeMember
      summary: Remove another member (owner only)
      parameters:
        - name: memberId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Uuid' }
      responses:
        '204': { description: The share has no member with this id any more. }
        default: { $ref: '#/components/responses/Error' }

  /v1/membership:
    patch:
      operationId: setDisplayName
      summary: Change the caller's display name
      requestBody: { $ref: '#/components/requestBodies/Profile' }
      responses:
        '204': { description: Changed. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: leaveShare
      summary: Leave the share (not the owner)
      responses:
        '204': { description: Left. The token now receives `shareEnded`. }
        default: { $ref: '#/components/responses/Error' }

  /v1/changes:
    get:
      operationId: pullChanges
      summary: Read one page of the records that changed after a cursor
      parameters:
        - name: since
          in: query
          description: Without it, or with a cursor of another share, the pull starts from the beginning.
          schema: { $ref: '#/components/schemas/Cursor' }
      responses:
        '200':
          description: The current versions of up to 200 records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: pushChanges
      summary: Store a batch of changes in one transaction
      description: >-
        Idempotent. The greater `updatedAt` wins, then the greater `revisionId`; an older version
        is ignored. A body that violates the schema fails with `invalidRequest` and stores nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [changes]
              properties:
                changes:
                  type: array
                  maxItems: 200
                  items: { $ref: '#/components/schemas/Change' }
      responses:
        '200':
          description: Committed, except for the changes listed in `refused`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResult' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    deviceToken:
      type: http
      scheme: bearer
      description: 64 random lowercase hexadecimal digits, generated by the device.

  requestBodies:
    Profile:
      required: true
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [displayName]
            properties:
              displayName: { $ref: '#/components/schemas/Name' }

  responses:
    Membership:
      description: The token belongs to this share.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [shareId]
            properties:
              shareId: { $ref: '#/components/schemas/Uuid' }
    Error:
      description: The request failed. A `rateLimited` response has a Retry-After header.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Uuid:
      type: string
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    Timestamp:
      description: The format of Date.prototype.toISOString, with a four-digit year.
      type: string
      format: date-time
      pattern: '^\d{4}-\d\d-\d\dT\d\d:\d\d:[0-5]\d\.\d{3}Z$'
    Cursor:
      description: Opaque.
      type: string
      pattern: '^[0-9a-f-]{36}\.\d{1,15}$'
    RecordType:
      type: string
      enum: [event, supply]
    # The app limits text in grapheme clusters, while maxLength counts code points. Each maxLength
    # is 16 times the app's limit; the longest emoji sequence has 10 code points.
    Text:
      description: Text without NUL or unpaired surrogates, which PostgreSQL cannot store.
      type: string
      pattern: '^[^\u0000\uD800-\uDFFF]*$'
    Name:
      allOf:
        - $ref: '#/components/schemas/Text'
        - { type: string, maxLength: 320 }

    EventFields:
      type: object
      additionalProperties: false
      required: [title, dueDate, time, note, childName, childColor]
      properties:
        title:
          allOf:
            - $ref: '#/components/schemas/Text'
            - { type: string, minLength: 1, maxLength: 960 }
        dueDate: { type: string, format: date }
        time: { type: [string, 'null'], pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
        note:
          allOf:
            - $ref: '#/components/schemas/Text'
            - { type: string, maxLength: 8000 }
        childName:
          anyOf: [$ref: '#/components/schemas/Name', type: 'null']
        childColor: { type: [string, 'null'], pattern: '^[#0-9A-Za-z]{1,32}$' }
    SupplyFields:
      type: object
      additionalProperties: false
      required: [eventId, label, checked, order, checkedAt]
      properties:
        eventId: { $ref: '#/components/schemas/Uuid' }
        label:
          allOf:
            - $ref: '#/components/schemas/Text'
            - { type: string, minLength: 1, maxLength: 640 }
        checked: { type: boolean }
        order: { type: integer, minimum: 0, maximum: 2147483647 }
        checkedAt:
          anyOf: [$ref: '#/components/schemas/Timestamp', type: 'null']

    Change:
      description: One version of one event or supply.
      anyOf:
        - $ref: '#/components/schemas/EventChange'
        - $ref: '#/components/schemas/SupplyChange'
        - $ref: '#/components/schemas/Tombstone'
    EventChange:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, revisionId, deletedAt, fields]
      properties:
        type: { type: string, enum: [event] }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        revisionId: { $ref: '#/components/schemas/Uuid' }
        deletedAt: { type: 'null' }
        fields: { $ref: '#/components/schemas/EventFields' }
    SupplyChange:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, revisionId, deletedAt, fields]
      properties:
        type: { type: string, enum: [supply] }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        revisionId: { $ref: '#/components/schemas/Uuid' }
        deletedAt: { type: 'null' }
        fields: { $ref: '#/components/schemas/SupplyFields' }
    Tombstone:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, revisionId, deletedAt, fields]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        revisionId: { $ref: '#/components/schemas/Uuid' }
        deletedAt: { $ref: '#/components/schemas/Timestamp' }
        fields: { type: 'null' }

    ChangePage:
      type: object
      additionalProperties: false
      required: [changes, cursor, hasMore]
      properties:
        changes:
          type: array
          items: { $ref: '#/components/schemas/Change' }
        cursor: { $ref: '#/components/schemas/Cursor' }
        hasMore: { type: boolean }
    PushResult:
      type: object
      additionalProperties: false
      required: [refused]
      properties:
        refused:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [type, id, reason]
            properties:
              type: { $ref: '#/components/schemas/RecordType' }
              id: { $ref: '#/components/schemas/Uuid' }
              reason:
                description: >-
                  `invalid`: updatedAt is over 1,000 years ahead of the server's clock.
                  `recordLimit`: the record is new and the share is at its record limit.
                type: string
                enum: [invalid, recordLimit]
    Invitation:
      type: object
      additionalProperties: false
      required: [shareId, code, expiresAt]
      properties:
        shareId: { $ref: '#/components/schemas/Uuid' }
        code: { type: string, pattern: '^[2-9A-HJKMNP-TV-Z]{8}$' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
    Member:
      type: object
      additionalProperties: false
      required: [id, displayName, role, isSelf]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        displayName: { $ref: '#/components/schemas/Name' }
        role: { type: string, enum: [owner, member] }
        isSelf: { type: boolean }
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - invalidRequest
            - unknownToken
            - forbidden
            - notFound
            - invitationNotFound
            - invitationUsed
            - invitationExpired
            - alreadySharing
            - shareFull
            - shareEnded
            - bodyTooLarge
            - rateLimited
            - internalError
            - databaseUnavailable
        message: { type: string }
