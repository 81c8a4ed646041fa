package pdf

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// maxFragmentWidth, in ems, fits the narrowest column at the largest size, so that any word can wrap.
const maxFragmentWidth = 10

// fragment is text in one font, with no break opportunity inside. Widths are in ems.
type fragment struct {
	text  string
	font  fontID
	style *textStyle
	url   string
	width float64
	// gap is the width of the space before the fragment, which is dropped at the start of a line.
	gap        float64
	startsWord bool
	// isSeparator marks a fragment that is dropped at the start of a line.
	isSeparator bool
}

type text []fragment

type measuredEntry struct {
	title, subtitle, period text
	bullets                 []text
}

type measuredSection struct {
	heading    text
	entries    []measuredEntry
	paragraphs []text
}

// measuredDocument lets auto layout try several sizes while each character is measured once.
type measuredDocument struct {
	name, headline, contacts, bullet text
	hasPhoto                         bool
	sections                         []measuredSection
}

type measurer struct {
	fonts     *fontSet
	omitted   []rune
	isOmitted map[rune]bool
}

func (m *measurer) measureDocument(document Document, template *Template) *measuredDocument {
	measured := &measuredDocument{
		name:     m.measureText(document.Name, &template.name),
		headline: m.measureText(document.Headline, &template.headline),
		contacts: m.measureContacts(document.Contacts, template),
		bullet:   m.measureText("•", &template.body),
		hasPhoto: document.Photo != nil && template.HasPhoto(),
	}
	for _, section := range document.Sections {
		heading := section.Heading
		if template.isHeadingUppercase {
			heading = strings.ToUpper(heading)
		}
		result := measuredSection{heading: m.measureText(heading, &template.heading)}
		for _, entry := range section.Entries {
			result.entries = append(result.entries, m.measureEntry(entry, template))
		}
		for _, paragraph := range section.Paragraphs {
			label := m.measureText(paragraph.Label, &template.title)
			result.paragraphs = append(result.paragraphs, append(label, m.measureText(paragraph.Text, &template.body)...))
		}
		measured.sections = append(measured.sections, result)
	}
	return measured
}

func (m *measurer) measureEntry(entry Entry, template *Template) measuredEntry {
	measured := measuredEntry{
		title:    m.measureText(entry.Title, &template.title),
		subtitle: m.measureText(entry.Subtitle, &template.subtitle),
		period:   m.measureText(entry.Period, &template.period),
	}
	if template.isSubtitleInline && len(measured.subtitle) > 0 {
		comma := m.measureText(",", &template.subtitle)[0]
		comma.gap, comma.startsWord = 0, false
		measured.title = append(append(measured.title, comma), measured.subtitle...)
		measured.subtitle = nil
	}
	for _, bullet := range entry.Bullets {
		measured.bullets = append(measured.bullets, m.measureText(bullet, &template.body))
	}
	return measured
}

// measureContacts makes each contact, with its separator, one word, so that lines break between contacts.
func (m *measurer) measureContacts(contacts []Contact, template *Template) text {
	var line text
	for _, contact := range contacts {
		fragments := m.measureText(contact.Text, &template.contact)
		if len(fragments) == 0 {
			continue
		}
		separator := m.measureText(template.contactSeparator, &template.contact)[0]
		separator.isSeparator = true
		separator.gap *= 2
		fragments[0].gap *= 2
		for index := range fragments {
			fragments[index].url, fragments[index].startsWord = contact.URL, false
		}
		line = append(append(line, separator), fragments...)
	}
	return line
}

func (m *measurer) measureText(content string, style *textStyle) text {
	words := strings.FieldsFunc(norm.NFC.String(content), isBreakingSpace)
	fragments := make(text, 0, len(words))
	_, spaceWidth, _ := m.fonts.findGlyph(' ', style.font)
	for index, word := range words {
		firstIndex := len(fragments)
		if fragments = m.appendWord(fragments, word, style); len(fragments) > firstIndex {
			fragments[firstIndex].gap = spaceWidth
			fragments[firstIndex].startsWord = index == 0 || canBreakBetween(words[index-1], word)
		}
	}
	return fragments
}

// appendWord splits word where its font changes, and records the characters that no font covers.
func (m *measurer) appendWord(fragments text, word string, style *textStyle) text {
	word = strings.Map(normalizeCharacter, word)
	current, startOffset := fragment{font: style.font, style: style}, 0
	closeFragment := func(endOffset int) {
		if current.text = word[startOffset:endOffset]; current.text != "" {
			fragments = append(fragments, current)
		}
		current.width, startOffset = 0, endOffset
	}
	for offset, character := range word {
		font, advance, isCovered := m.fonts.findGlyph(character, style.font)
		if !isCovered {
			closeFragment(offset)
			startOffset += len(string(character))
			m.recordOmission(character)
			continue
		}
		if font != current.font || current.width+advance > maxFragmentWidth {
			closeFragment(offset)
			current.font = font
		}
		current.width += advance
	}
	closeFragment(len(word))
	return fragments
}

func (m *measurer) recordOmission(character rune) {
	if m.isOmitted == nil {
		m.isOmitted = map[rune]bool{}
	}
	if !m.isOmitted[character] {
		m.isOmitted[character] = true
		m.omitted = append(m.omitted, character)
	}
}

func isBreakingSpace(character rune) bool {
	return unicode.IsSpace(character) && character != '\u00A0' && character != '\u202F'
}

// normalizeCharacter turns a no-break space into the space that parsers expect, and drops invisible characters.
func normalizeCharacter(character rune) rune {
	switch {
	case character > ' ' && character < unicode.MaxASCII:
		return character
	case unicode.IsSpace(character):
		return ' '
	case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector):
		return -1
	default:
		return character
	}
}

// canBreakBetween keeps French spaced punctuation and units with their word.
func canBreakBetween(previous, next string) bool {
	switch strings.TrimRight(next, ".,)") {
	case ":", ";", "!", "?", "»", "%", "€":
		return false
	default:
		return previous != "«"
	}
}
