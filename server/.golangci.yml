version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - nolintlint
    - rowserrcheck
    - unconvert
  exclusions:
    presets:
      - comments
      - std-error-handling

run:
  timeout: 15m
