version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - gosec
    - misspell
    - nilerr
    - noctx
    - nolintlint
    - revive
    - sloglint
    - testifylint
    - unconvert
    - usestdlibvars
  exclusions:
    presets:
      - comments
      - std-error-handling
    rules:
      - path: (_test\.go|test/)
        linters: [gosec]
      # These helpers run in other goroutines, where require must not end the test.
      - path: (apitest/client|faulttest/process_test)\.go
        text: require-error

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [jaeda]
