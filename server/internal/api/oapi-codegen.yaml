package: api
output: api.gen.go
generate:
  models: true
  echo-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # The record data schemas are referenced by name only, and the server validates against them.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  # A strict handler cannot upgrade a connection; httpapi registers this operation itself.
  exclude-operation-ids: [subscribeToSyncEvents]
