-- +goose Up
CREATE TABLE accounts (
    id           uuid PRIMARY KEY,
    email        text NOT NULL UNIQUE,
    created_at   timestamptz NOT NULL,
    route_key_id text,
    -- A counter under the row's lock, because a sequence lets a later revision commit first.
    revision     bigint NOT NULL DEFAULT 0,
    record_count bigint NOT NULL DEFAULT 0,
    byte_count   bigint NOT NULL DEFAULT 0
);

CREATE TABLE auth_sessions (
    id         uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth_sessions (account_id);

CREATE TABLE code_requests (
    id                  uuid PRIMARY KEY,
    email_hmac          bytea NOT NULL,
    -- NULL once the mail is sent.
    recipient           text,
    -- NULL until the mail job generates the code.
    code_hmac           bytea,
    wrong_attempt_count integer NOT NULL,
    is_used             boolean NOT NULL,
    requested_at        timestamptz NOT NULL
);
CREATE INDEX ON code_requests (email_hmac, requested_at);

CREATE TABLE sync_records (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id         uuid NOT NULL,
    type       text NOT NULL,
    collection text NOT NULL CHECK (collection IN ('progress', 'routes')),
    revision   bigint NOT NULL,
    deleted    boolean NOT NULL,
    -- json, because jsonb rejects \u0000, which pasted text can contain.
    data       json NOT NULL,
    versions   json NOT NULL,
    -- The file that holds an encrypted record's data.
    blob_name  text,
    byte_count integer NOT NULL,
    PRIMARY KEY (id, account_id, type)
);
CREATE INDEX ON sync_records (account_id, collection, revision);

CREATE TABLE sync_cursors (
    token      text PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    collection text NOT NULL,
    revision   bigint NOT NULL,
    issued_at  timestamptz NOT NULL,
    UNIQUE (account_id, collection, revision)
);

-- +goose Down
DROP TABLE sync_cursors, sync_records, code_requests, auth_sessions, accounts;
