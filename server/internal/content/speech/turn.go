// Package speech turns listening scripts into MP3 clips with flite and ffmpeg.
package speech

import (
	"errors"
	"fmt"
	"strings"
)

// Turn is what one speaker says without interruption.
type Turn struct {
	// Speaker is "W", "M" or "M2".
	Speaker string
	Text    string
}

// ParseTurns splits a transcript whose lines start with "W:", "M:" or "M2:".
func ParseTurns(transcript string) ([]Turn, error) {
	var turns []Turn
	for line := range strings.Lines(transcript) {
		line = strings.TrimSpace(line)
		if line == "" {
			continue
		}
		speaker, text, _ := strings.Cut(line, ":")
		text = strings.TrimSpace(text)
		if (speaker != "W" && speaker != "M" && speaker != "M2") || text == "" {
			return nil, fmt.Errorf("line %q must be W:, M: or M2: followed by text", line)
		}
		turns = append(turns, Turn{Speaker: speaker, Text: text})
	}
	if len(turns) == 0 {
		return nil, errors.New("it has no turn")
	}
	return turns, nil
}
