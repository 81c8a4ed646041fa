package speech

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"hash/crc32"
	"strings"
	"time"
)

// renderingVersion is part of every clip key. Increment it when a change to this package must replace rendered clips.
const renderingVersion = "1"

const (
	narrator   = "N"
	pauseLabel = "pause"

	introPause  = time.Second
	turnPause   = 300 * time.Millisecond
	letterPause = 200 * time.Millisecond
	optionPause = 900 * time.Millisecond
	// The real test leaves these times to answer.
	singleAnswerPause = 5 * time.Second
	groupAnswerPause  = 8 * time.Second
)

// Script describes one clip. Each line is "<speaker>: <text>" or "pause: <duration>".
type Script string

// ComputeKey returns the content hash that names the script's clip, or "" for an empty script.
func (script Script) ComputeKey() string {
	if script == "" {
		return ""
	}
	digest := sha256.Sum256([]byte(renderingVersion + "\n" + script))
	return hex.EncodeToString(digest[:12])
}

// BuildStatementScript returns the script of a Part 1 question.
func BuildStatementScript(options []string) Script {
	speaker, _ := chooseSpeakers(strings.Join(options, ""))
	return formatLine(narrator, "Look at the picture.", introPause) + formatOptions(speaker, options)
}

// BuildResponseScript returns the script of a Part 2 question.
func BuildResponseScript(stem string, options []string) Script {
	asker, responder := chooseSpeakers(stem)
	return formatLine(asker, stem, introPause) + formatOptions(responder, options)
}

// BuildGroupScript returns the script of a Part 3 or Part 4 group: the announcement, the turns, then each stem.
func BuildGroupScript(intro string, turns []Turn, stems []string) Script {
	script := formatLine(narrator, "The next questions refer to the following "+intro+".", introPause)
	for index, turn := range turns {
		pause := turnPause
		if index == len(turns)-1 {
			pause = introPause
		}
		script += formatLine(turn.Speaker, turn.Text, pause)
	}
	for _, stem := range stems {
		script += formatLine(narrator, stem, groupAnswerPause)
	}
	return script
}

func formatOptions(speaker string, options []string) Script {
	var script Script
	for index, option := range options {
		pause := optionPause
		if index == len(options)-1 {
			pause = singleAnswerPause
		}
		script += formatLine(speaker, fmt.Sprintf("%c.", 'A'+index), letterPause) + formatLine(speaker, option, pause)
	}
	return script
}

func formatLine(speaker, text string, pause time.Duration) Script {
	return Script(fmt.Sprintf("%s: %s\n%s: %s\n", speaker, strings.Join(strings.Fields(text), " "), pauseLabel, pause))
}

// chooseSpeakers returns a woman and a man, in an order that depends only on the written form of text.
func chooseSpeakers(text string) (first, second string) {
	if crc32.ChecksumIEEE([]byte(ToWrittenForm(text)))%2 == 0 {
		return "W", "M"
	}
	return "M", "W"
}
