// Package migrations holds the numbered SQL files that build the schema.
package migrations

import "embed"

// Files are applied in name order, each once. A released file is never edited.
//
//go:embed *.sql
var Files embed.FS
