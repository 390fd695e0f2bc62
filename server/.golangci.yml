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
      # The test client runs in other goroutines, where require must not end the test.
      - path: apitest/client\.go
        text: require-error

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [jaeda]
