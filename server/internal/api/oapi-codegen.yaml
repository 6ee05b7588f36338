package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # The destination schemas travel in a header, so no operation refers to them.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [SFTP]
  prefer-skip-optional-pointer: true
