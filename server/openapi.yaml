openapi: 3.0.3
info:
  title: Zonelight server
  version: 1.0.0
  description: Exchanges OAuth codes and refresh tokens with Cloudflare.
paths:
  /healthz:
    get:
      operationId: getHealth
      description: Returns 200 even during a database outage, because token exchanges
        go on.
      tags:
      - healthz
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
  /oauth/callback:
    get:
      operationId: forwardCallback
      description: Forwards the authorization response to the app. Cloudflare redirects
        only to https.
      parameters:
      - in: query
        name: code
        schema:
          type: string
          maxLength: 4096
          minLength: 1
      - in: query
        name: error
        schema:
          type: string
          maxLength: 256
          minLength: 1
      - in: query
        name: state
        schema:
          type: string
          maxLength: 1024
          pattern: ^[A-Za-z0-9_~-]+\.[A-Za-z0-9_-]+$
          minLength: 1
        description: '`<random>.<return URL as unpadded base64url>`'
        required: true
      tags:
      - oauth
      security:
      - {}
      responses:
        '302':
          description: A redirect to the return URL that `state` names.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`'
  /oauth/refresh:
    post:
      operationId: refreshTokens
      description: Exchanges a refresh token, which is valid once, for new tokens.
      tags:
      - oauth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tokens'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: the body is malformed.'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`grant_refused`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: the body is too large.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: the body is not JSON.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`, with a Retry-After header.'
        '502':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`provider_unavailable`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_misconfigured`'
  /oauth/revoke:
    post:
      operationId: revokeGrant
      description: Revokes the grant that the refresh token belongs to.
      tags:
      - oauth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RevokeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: the body is malformed.'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`grant_refused`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: the body is too large.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: the body is not JSON.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`, with a Retry-After header.'
        '502':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`provider_unavailable`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_misconfigured`'
  /oauth/token:
    post:
      operationId: exchangeCode
      description: Exchanges an authorization code that was issued for this server's
        /oauth/callback.
      tags:
      - oauth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tokens'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: the body is malformed.'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`grant_refused`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: the body is too large.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: the body is not JSON.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`, with a Retry-After header.'
        '502':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`provider_unavailable`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_misconfigured`'
components:
  schemas:
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
      required:
      - code
      - detail
    ErrorCode:
      enum:
      - grant_refused
      - provider_unavailable
      - server_misconfigured
      - invalid_request
      - rate_limited
      type: string
      description: |-
        * `grant_refused` - The code or refresh token is invalid. Sign in again.
        * `provider_unavailable` - Cloudflare gave no valid response. Retry.
        * `server_misconfigured` - This server is at fault. Retry later.
        * `invalid_request` - The request is malformed.
        * `rate_limited` - Retry after the number of seconds in Retry-After.
    Health:
      type: object
      properties:
        is_database_available:
          type: boolean
      required:
      - is_database_available
    RefreshRequest:
      type: object
      properties:
        refresh_token:
          type: string
          maxLength: 4096
      required:
      - refresh_token
    RevokeRequest:
      type: object
      properties:
        refresh_token:
          type: string
          maxLength: 4096
      required:
      - refresh_token
    TokenRequest:
      type: object
      properties:
        code:
          type: string
          maxLength: 4096
        code_verifier:
          type: string
          description: The PKCE verifier (RFC 7636).
          maxLength: 128
          minLength: 43
          pattern: ^[A-Za-z0-9._~-]+$
      required:
      - code
      - code_verifier
    Tokens:
      type: object
      properties:
        access_token:
          type: string
        expires_in:
          type: integer
          description: The access token's lifetime in seconds.
        refresh_token:
          type: string
          description: Replaces the previous refresh token.
        scope:
          type: string
          description: The granted scopes, space-separated.
      required:
      - access_token
      - expires_in
