version: '2'

run:
  build-tags:
    - interop

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - errorlint
    - gocritic
    - intrange
    - nolintlint
    - sloglint
    - unconvert
    - usestdlibvars
    - usetesting
  settings:
    gocritic:
      disabled-checks:
        # Tests use untrimmed input as map keys on purpose.
        - mapKey
  exclusions:
    presets:
      # Unchecked errors of Close, Remove and printing.
      - std-error-handling

formatters:
  enable:
    - gofmt

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
